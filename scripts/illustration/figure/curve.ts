const { max, min } = Math;

const STEPS = 256;

/** A smooth curve through one column of a table whose first column rises. Level past its ends. */
export function curveThrough(
  rows: readonly (readonly number[])[],
  column: number
): (at: number) => number {
  const last = rows.length - 1;
  const start = rows[0][0];
  const step = (rows[last][0] - start) / STEPS;
  const slope = (i: number): number => {
    const [before, after] = [rows[max(0, i - 1)], rows[min(last, i + 1)]];
    return (after[column] - before[column]) / (after[0] - before[0]);
  };
  const table = Float64Array.from({ length: STEPS + 2 }, (_, index) => {
    const at = start + min(index, STEPS) * step;
    const i = min(
      last - 1,
      rows.findLastIndex((row) => row[0] <= at)
    );
    const width = rows[i + 1][0] - rows[i][0];
    const t = (at - rows[i][0]) / width;
    const rise = (rows[i + 1][column] - rows[i][column]) * t * t * (3 - 2 * t);
    return rows[i][column] + rise + width * t * (1 - t) * (slope(i) * (1 - t) - slope(i + 1) * t);
  });
  return (at) => {
    const place = min(STEPS, max(0, (at - start) / step));
    const index = place | 0;
    return table[index] + (table[index + 1] - table[index]) * (place - index);
  };
}
