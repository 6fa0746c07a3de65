/** Where a row lands when dragged by `distance`: past each neighbour whose middle it has crossed. */
export function landingIndex(heights: readonly number[], from: number, distance: number): number {
  const step = Math.sign(distance);
  let index = from;
  let left = Math.abs(distance);
  while (step !== 0 && left > (heights[index + step] ?? Infinity) / 2) {
    index += step;
    left -= heights[index];
  }
  return index;
}

/** Which way a row steps aside while another is dragged: up (-1), down (1) or not at all. */
export function stepAside(index: number, from: number, to: number): number {
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}
