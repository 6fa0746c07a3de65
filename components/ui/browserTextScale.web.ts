/** The browser's text size setting, which sizes in pixels do not follow by themselves. */
export const BROWSER_TEXT_SCALE = Math.max(
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
  1
);
