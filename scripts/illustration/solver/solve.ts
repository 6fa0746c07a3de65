import type { Appearance } from '../figure/appearance';
import { LIMB_MOTIONS, SPINE_JOINTS } from '../figure/joints';
import { ANGLE_COUNT, LIMB_SLOTS, SPINE_SLOTS } from '../figure/posing';
import type { Prop } from '../render/props';
import { turned, type Frame } from '../vector';
import { balanceGoals } from './balance';
import { figureOf, type Body, type Figure } from './body';
import { clearanceOf } from './clearance';
import { DOWN } from './direction';
import { factGoals } from './facts';
import { extentOf } from './gap';
import { sizeOfMiss, type Goal } from './goal';
import { minimise, type Residuals } from './leastSquares';
import { armOf } from './limbSketch';
import type { Posture } from './posture';
import { rangeGoals } from './ranges';
import { sketchOf, type Sketch } from './sketch';
import { supportOf } from './supports';

export interface SolvedPosture {
  posture: Posture;
  appearance: Appearance;
  figure: Figure;
  body: Body;
  props: Prop[];
  /** Everything that the posture's facts, its supports and anatomy ask of a body. */
  demandsOn: (body: Body) => Goal[];
}

interface Stage {
  firmness: number;
  steps: number;
  /** Lets flesh pass through flesh, the mat and props. */
  ghostly?: boolean;
}

/** The demands tighten by stages, so that the body leaves the sketch by the shortest way. */
const STAGES: Stage[] = [
  { firmness: 0.08, steps: 14 },
  { firmness: 0.3, steps: 18 },
  { firmness: 1, steps: 40 },
];
/** A second try, for a limb that the sketch leaves on the wrong side of another. */
const UNTANGLING: Stage[] = [{ firmness: 0.3, steps: 20, ghostly: true }, ...STAGES];

function isSymmetric({ camera: _camera, props = [], ...rest }: Posture): boolean {
  const words = JSON.stringify([rest, props.filter(({ prop }) => prop !== 'strap')]);
  return !/\b(left|right)|"(twist|side)":(?!0[,}])/.test(words);
}

/** The pelvis's height and turns, then the joint angles. A symmetric body has one set for both sides. */
function unknownsOf(figure: Figure, sketch: Sketch, symmetric: boolean) {
  const axes = symmetric ? (['x'] as const) : (['x', 'y', 'z'] as const);
  const groups = symmetric
    ? [
        ...SPINE_JOINTS.map((joint) => [SPINE_SLOTS[joint].bend]),
        ...LIMB_MOTIONS.map((motion) => [LIMB_SLOTS.left[motion], LIMB_SLOTS.right[motion]]),
      ]
    : Array.from({ length: ANGLE_COUNT }, (_, slot) => [slot]);
  const { flesh } = figure.pose(sketch.pelvis, sketch.angles);
  const height = Math.max(...flesh.map((each) => extentOf(each, DOWN)));

  const bodyAt = (values: Float64Array): Body => {
    const raised: Frame = { ...sketch.pelvis, origin: [0, values[0], 0] };
    const pelvis = [...axes].reduce(
      (frame, axis, index) => turned(frame, axis, values[1 + index]),
      raised
    );
    const angles = new Float64Array(ANGLE_COUNT);
    groups.forEach((slots, index) => {
      for (const slot of slots) angles[slot] = values[1 + axes.length + index];
    });
    return figure.pose(pelvis, angles);
  };
  const start = Float64Array.of(
    height,
    ...axes.map(() => 0),
    ...groups.map(([slot]) => sketch.angles[slot])
  );
  return { start, bodyAt };
}

/** The body nearest to the sketch that meets the facts, as far as anatomy allows. */
export function solvePosture(posture: Posture, appearance: Appearance): SolvedPosture {
  const hands = { left: armOf(posture, 'left').hand, right: armOf(posture, 'right').hand };
  const figure = figureOf(appearance, hands);
  const sketch = sketchOf(posture);
  const support = supportOf(figure, posture);
  const overlapsIn = clearanceOf(figure, support);
  const leansOnWall = posture.props?.some(({ prop }) => prop === 'wall');
  const wishes = sketch.goals.filter(({ tolerance }) => tolerance === undefined);
  const demands = [
    ...sketch.goals.filter((goal) => !wishes.includes(goal)),
    ...support.goals,
    ...(posture.facts ?? []).flatMap((fact) => factGoals(figure, fact)),
    ...rangeGoals(posture.range ?? 'usual'),
    ...(leansOnWall ? [] : balanceGoals(figure.resting, support.bearing)),
  ];
  const demandsOn = (body: Body): Goal[] => [...demands, ...overlapsIn(body)];

  const { start, bodyAt } = unknownsOf(figure, sketch, isSymmetric(posture));
  const residualsNear = (around: Float64Array, { firmness, ghostly }: Stage): Residuals => {
    const goals = [...wishes, ...(ghostly ? demands : demandsOn(bodyAt(around)))];
    return (values) => {
      const body = bodyAt(values);
      const residuals: number[] = [];
      goals.forEach(({ weight, misses }, index) => {
        const factor = index < wishes.length ? weight : weight * firmness;
        for (const miss of misses(body)) residuals.push(miss * factor);
      });
      return residuals;
    };
  };
  const attempt = (stages: Stage[]): { body: Body; excess: number } => {
    const solution = stages.reduce<Float64Array>(
      (values, stage) => minimise(values, (around) => residualsNear(around, stage), stage.steps),
      start
    );
    const body = bodyAt(solution);
    const excesses = demandsOn(body).map(
      (goal) => sizeOfMiss(goal, body) / (goal.tolerance ?? Infinity) - 1
    );
    return { body, excess: excesses.reduce((sum, each) => sum + Math.max(0, each), 0) };
  };

  const first = attempt(STAGES);
  const second = first.excess > 0 ? attempt(UNTANGLING) : first;
  const { body } = second.excess < first.excess ? second : first;
  return { posture, appearance, figure, body, props: support.place(body), demandsOn };
}
