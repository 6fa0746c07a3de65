export type Residuals = (values: Float64Array) => number[];

const NUDGE = 1e-3;
/** Longer steps would carry a limb through the body before the overlap is seen. */
const LONGEST_STEP = 12;

function product(a: number[], b: number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
  return sum;
}

/** Solves (matrix + damping·I) x = target by Cholesky. Only the lower triangle is read. */
function solveDamped(matrix: number[][], damping: number, target: number[]): number[] {
  const lower = matrix.map((row) => [...row]);
  const x = [...target];
  for (let row = 0; row < x.length; row++) {
    for (let column = 0; column <= row; column++) {
      let sum = lower[row][column];
      for (let k = 0; k < column; k++) sum -= lower[row][k] * lower[column][k];
      lower[row][column] = row === column ? Math.sqrt(sum + damping) : sum / lower[column][column];
    }
    for (let k = 0; k < row; k++) x[row] -= lower[row][k] * x[k];
    x[row] /= lower[row][row];
  }
  for (let row = x.length - 1; row >= 0; row--) {
    for (let k = row + 1; k < x.length; k++) x[row] -= lower[k][row] * x[k];
    x[row] /= lower[row][row];
  }
  return x;
}

/**
 * Levenberg–Marquardt. `near` gives the residuals that matter around a point, so that overlaps
 * can come and go between steps while each step sees a fixed list.
 */
export function minimise(
  start: Float64Array,
  near: (values: Float64Array) => Residuals,
  steps: number
): Float64Array {
  const visit = (values: Float64Array) => {
    const residuals = near(values);
    const misses = residuals(values);
    return { values, residuals, misses, cost: product(misses, misses) };
  };
  let best = visit(start);
  let damping = 0.05;
  let stalls = 0;

  for (let step = 0; step < steps && stalls < 3; step++) {
    const { values, residuals, misses, cost } = best;
    const slopes = Array.from(values, (value, index) => {
      const nudged = values.slice();
      nudged[index] = value + NUDGE;
      return residuals(nudged).map((miss, row) => (miss - misses[row]) / NUDGE);
    });
    const normal = slopes.map((a, row) => slopes.slice(0, row + 1).map((b) => product(a, b)));
    const downhill = slopes.map((slope) => -product(slope, misses));

    while (best.values === values) {
      if (damping > 1e5) return values;
      const move = solveDamped(normal, damping, downhill);
      const share = Math.min(1, LONGEST_STEP / Math.max(...move.map(Math.abs)));
      const trial = visit(values.map((value, index) => value + move[index] * share));
      if (trial.cost < cost) best = trial;
      damping = trial.cost < cost ? Math.max(1e-4, damping / 4) : damping * 4;
    }
    stalls = cost - best.cost < 5e-4 * cost + 1e-4 ? stalls + 1 : 0;
  }
  return best.values;
}
