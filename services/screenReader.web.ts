/** A browser cannot tell whether a screen reader is on. There, the caption is a live region. */
export async function announce(): Promise<boolean> {
  return false;
}
