/** A phone enlarges text by itself, so there is nothing for the app to add. */
export const BROWSER_TEXT_SCALE: number = 1;
