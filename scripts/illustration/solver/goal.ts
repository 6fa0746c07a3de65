import { degrees, scale, subtract, type Vec3 } from '../vector';
import type { Body } from './body';

/** Something that the solver works toward, and that the checks then measure. */
export interface Goal {
  /** Completes "Missed by 3 cm: …". */
  wanted: string;
  unit: 'cm' | '°';
  weight: number;
  /** A larger miss is a fault. A mere wish has none. */
  tolerance?: number;
  /** All zero when the goal is met. */
  misses: (body: Body) => readonly number[];
}

export const sizeOfMiss = (goal: Goal, body: Body): number => Math.hypot(...goal.misses(body));

/** Close to the angle in degrees between two unit vectors, as three smooth components. */
export const turnBetween = (actual: Vec3, wanted: Vec3): Vec3 =>
  scale(subtract(actual, wanted), degrees(1));

export const lengthGoal = (wanted: string, misses: Goal['misses'], tolerance = 2): Goal => ({
  wanted,
  unit: 'cm',
  weight: 4 / tolerance,
  tolerance,
  misses,
});

export const angleGoal = (wanted: string, misses: Goal['misses'], tolerance = 5): Goal => ({
  wanted,
  unit: '°',
  weight: 5 / tolerance,
  tolerance,
  misses,
});

export const wish = (weight: number, misses: Goal['misses']): Goal => ({
  wanted: 'the sketch',
  unit: '°',
  weight,
  misses,
});
