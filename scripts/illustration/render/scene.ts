import type { Capsule } from '../solid';

/** Capsules of one colour that melt into each other, and never into another group. */
export interface Group {
  capsules: Capsule[];
  /** `#rrggbb`. */
  colour: string;
  /** The width of the fillet between capsules, in centimetres. 0 leaves creases. */
  blend: number;
  /** Chains, such as fingers, that melt into `capsules` near their first point and nowhere else. */
  branches?: Capsule[][];
  /** The group fades to nothing between these two points, as a forearm does in a close-up. */
  fade?: { from: Capsule['from']; to: Capsule['to'] };
}

/** Drawn so that it fills the picture. */
export interface Scene {
  groups: Group[];
}
