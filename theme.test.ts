import { palettes, tones } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(first, second) {
  const [low, high] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

const pairs = [
  ...['text', 'second', 'hint', 'accentText', 'successText', 'errorText', 'caution'].flatMap(
    (ink) => ['page', 'card'].map((ground) => [ink, ground])
  ),
  ...['fill', 'successFill', 'errorFill'].map((ground) => ['onFill', ground]),
  ...Object.values(tones).map(({ ink, ground }) => [ink, ground]),
  ['onTile', 'tile'],
];

test.each(['light', 'dark'])('text keeps a contrast of 4.5 in %s', (scheme) => {
  const colors = palettes[scheme];
  expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
