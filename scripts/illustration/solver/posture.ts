import type { Side } from '../figure/bones';
import type { JointRange } from '../figure/joints';
import type { HandShapeName } from '../hand/shapes';
import type { Camera } from '../picture';
import type { PairedSpot, TrunkSpot } from './spots';

/*
 * A posture is a rough sketch plus the facts that must hold exactly. docs/adding-a-pose.md is the
 * manual. Angles are degrees and lengths centimetres.
 */

/**
 * A direction in the room: up, down, forward, back, left, right and, for limbs, out and in.
 * Words add up ('down forward'); a number tips toward the next word ('down 20 forward').
 */
export type Direction = string;

/** A paired name without a side means both sides. */
export type Sided<Name extends string> = Name | `${Side} ${Name}`;
export type Spot = TrunkSpot | Sided<PairedSpot>;
export type Hinge = Sided<'knee' | 'elbow'>;
export type Segment =
  | 'trunk'
  | 'hip line'
  | 'shoulder line'
  | Sided<'arm' | 'upper arm' | 'forearm' | 'leg' | 'thigh' | 'shin' | 'foot'>;

/** Positive is forward for `bend`, and toward the figure's left for `twist` and `side`. */
export interface Curve {
  bend?: number;
  twist?: number;
  side?: number;
}

export interface ArmSketch {
  /** Shoulder to elbow. */
  upper?: Direction;
  /** Elbow to wrist. Without it the arm is straight. */
  lower?: Direction;
  palm?: Direction;
  fingers?: Direction;
  hand?: HandShapeName;
  /** Lifts the shoulder toward the ear, or lowers it if negative. */
  shrug?: number;
  /** Draws the shoulder forward, or back if negative. */
  reach?: number;
}

export interface LegSketch {
  /** Hip to knee. */
  upper?: Direction;
  /** Knee to ankle. Without it the leg is straight. */
  lower?: Direction;
  kneecap?: Direction;
  sole?: Direction;
  /** Heel to toes. */
  toes?: Direction;
  /** Positive points the foot, negative flexes it. */
  point?: number;
}

export type Fact =
  | { bend: Hinge; degrees: number }
  | { stack: Spot; over: Spot }
  | { aim: Segment; along: Direction }
  | { level: Segment }
  | { touch: Spot; to: Spot; from?: Direction }
  | { together: PairedSpot }
  | { apart: PairedSpot; cm: number }
  | { place: Spot; cm: number; toward: Direction; of: Spot }
  | { lift: Spot; cm: number }
  | { inLine: [Spot, Spot, Spot] };

export type Heading = 'forward' | 'back' | 'left' | 'right';

/** Slides a prop from where it places itself. */
interface Shifted {
  shift?: { cm: number; toward: Heading };
}

interface Padding extends Shifted {
  under: Spot[];
  across?: boolean;
  layers?: number;
}

export type PropSketch =
  | (Shifted & { prop: 'block'; under: Spot; height?: 'low' | 'medium' | 'high'; across?: boolean })
  | (Padding & { prop: 'blanket' })
  /** `blanketUnder` rests on a small folded blanket that lies on the bolster. */
  | (Padding & { prop: 'bolster'; blanketUnder?: Spot })
  | (Shifted & { prop: 'chair'; facing: Heading; seat?: Spot[]; backrest?: Spot[] })
  | { prop: 'wall'; at: Heading; touching: Spot[] }
  | { prop: 'strap'; through: Spot[] };

export interface Posture {
  camera: Camera;
  range?: JointRange;
  /** Where the pelvis's top and front point. Upright and facing forward if left out. */
  pelvis?: { up: Direction; front: Direction };
  /** The whole spine's curve; a named segment's values replace its share. */
  spine?: Curve & { lowerBack?: Curve; midBack?: Curve; chest?: Curve };
  head?: Curve & { gaze?: Direction };
  arms?: ArmSketch;
  leftArm?: ArmSketch;
  rightArm?: ArmSketch;
  legs?: LegSketch;
  leftLeg?: LegSketch;
  rightLeg?: LegSketch;
  /** What rests on the mat. */
  mat?: Spot[];
  facts?: Fact[];
  props?: PropSketch[];
}
