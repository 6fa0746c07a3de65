import { AccessibilityInfo } from 'react-native';

/** Hands a line to the screen reader if one is on, and says whether it did. */
export async function announce(line: string): Promise<boolean> {
  const on = await AccessibilityInfo.isScreenReaderEnabled().catch(() => false);
  if (on) AccessibilityInfo.announceForAccessibilityWithOptions(line, { queue: true });
  return on;
}
