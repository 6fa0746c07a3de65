// Drawn in a box from -500 to 500. Only the right half is written; the left is its mirror image.
const BODY =
  'M-1-122C40-122 78-118 96-104C92-20 52 30 58 88C62 126 100 134 160 136C230 138 284 150 284 192C284 246 150 268-1 268Z';
const ARM = 'M70-94C128-96 134-40 152 4C168 44 214 80 268 100';
// Cut out of the lap, so that the shins read as crossed.
const SHIN_LINE = 'M-150 186C-70 186 10 214 62 274M150 186C96 186 46 198 0 222';
const PETALS = [
  { turn: 0, length: 640, opacity: 0.2 },
  { turn: 36, length: 610, opacity: 0.16 },
  { turn: 70, length: 500, opacity: 0.14 },
];

function petal({ turn, length, opacity }: (typeof PETALS)[number]): string {
  const width = length * 0.36;
  const outline = `M0 0C${width} ${-length * 0.3} ${width} ${-length * 0.7} 0 ${-length}C${-width} ${-length * 0.7} ${-width} ${-length * 0.3} 0 0Z`;
  const turns = turn === 0 ? [0] : [turn, -turn];
  return turns
    .map(
      (angle) =>
        `<path d="${outline}" opacity="${opacity}" transform="translate(0 210) rotate(${angle})"/>`
    )
    .join('');
}

/** A figure seated cross-legged, hands on knees, as SVG that takes `currentColor`. */
export function seatedFigure(): string {
  const line = 'fill="none" stroke-linecap="round"';
  const half = `<path d="${BODY}"/><path d="${ARM}" ${line} stroke="currentColor" stroke-width="46"/>`;
  return `<mask id="shins">
      <rect x="-500" y="-500" width="1000" height="1000" fill="white"/>
      <path d="${SHIN_LINE}" ${line} stroke="black" stroke-width="11"/>
    </mask>
    <ellipse cy="-202" rx="58" ry="64"/><circle cy="-286" r="27"/>
    <g mask="url(#shins)">${half}<g transform="scale(-1 1)">${half}</g></g>`;
}

/** The figure before an open lotus. */
export function figureInLotus(): string {
  return `<g transform="translate(0 40)">${PETALS.map(petal).join('')}${seatedFigure()}</g>`;
}
