import {
  BLANKET_SIZE,
  BLOCK_SIZES,
  BOLSTER_SIZE,
  CHAIR,
  DRAPED_BLANKET_SIZE,
  STRAP_RADIUS,
  type Prop,
} from '../render/props';
import { add, degrees, scale, type Vec3 } from '../vector';
import type { Body, Figure } from './body';
import { reachOf, restGoals, type Surface } from './contact';
import { DOWN, vectorOf } from './direction';
import type { Goal } from './goal';
import { eachOf, landmarkOf, restingLandmarks, type Landmark } from './landmark';
import type { Posture, PropSketch, Spot } from './posture';

/** The mat or a prop: what the body must do to meet it, and where that leaves it. */
export interface Support {
  goals: Goal[];
  /** The places that carry weight. */
  bearing: Landmark[];
  place: (body: Body) => Prop[];
}

type Sketch<Kind> = Extract<PropSketch, { prop: Kind }>;

/** How far a body sinks into a soft prop. */
export const SQUASH = { blanket: 0.5, bolster: 3.5 };

/** How far a blanket with weight on it sinks into a bolster. */
const BLANKET_SINK = 1;

/** A sitter's weight is this far in front of the middle of the seat. */
const SITTING_FORWARD = 6;

const mean = (values: number[]): number =>
  values.reduce((sum, each) => sum + each, 0) / values.length;
const turnToward = ([x, , z]: Vec3): number => degrees(Math.atan2(x, z));
const level = (name: string, height: number): Surface => ({
  name,
  toward: DOWN,
  reach: () => -height,
});

function floorUnder(landmarks: Landmark[], body: Body, shift?: Sketch<'block'>['shift']): Vec3 {
  const points = landmarks.map((landmark) => landmark.point(body));
  const middle: Vec3 = [mean(points.map(([x]) => x)), 0, mean(points.map(([, , z]) => z))];
  return shift ? add(middle, scale(vectorOf(shift.toward), shift.cm)) : middle;
}

function resting(figure: Figure, spots: Spot[], surface: Surface): Omit<Support, 'place'> {
  const bearing = restingLandmarks(figure, spots);
  return { bearing, goals: bearing.flatMap((landmark) => restGoals(landmark, surface)) };
}

function blocks(
  figure: Figure,
  { under, height = 'high', across, shift }: Sketch<'block'>
): Support[] {
  return eachOf([under]).map((spot) => {
    const rests = resting(figure, [spot], level('block', BLOCK_SIZES[height][1]));
    const turn = across ? 90 : 0;
    const place = (body: Body): Prop[] => [
      { kind: 'block', height, turn, at: floorUnder(rests.bearing, body, shift) },
    ];
    return { ...rests, place };
  });
}

/** It also reaches under `stacked`, which rests on another prop on top of it. */
function padding(
  figure: Figure,
  sketch: Sketch<'blanket' | 'bolster'>,
  stacked: Landmark[] = []
): Support {
  const { prop: kind, layers = 1 } = sketch;
  const thickness = (kind === 'blanket' ? BLANKET_SIZE : BOLSTER_SIZE)[1];
  const rests = resting(figure, sketch.under, level(kind, thickness * layers - SQUASH[kind]));
  const place = (body: Body): Prop[] => {
    const [x, , z] = floorUnder([...rests.bearing, ...stacked], body, sketch.shift);
    const turn = sketch.across ? 90 : 0;
    return Array.from({ length: layers }, (_, layer) => ({
      kind,
      turn,
      at: [x, layer * thickness, z],
    }));
  };
  return { ...rests, place };
}

function bolster(figure: Figure, sketch: Sketch<'bolster'>): Support[] {
  const { blanketUnder, layers = 1, across } = sketch;
  if (!blanketUnder) return [padding(figure, sketch)];
  const top = BOLSTER_SIZE[1] * layers - BLANKET_SINK;
  const height = top + DRAPED_BLANKET_SIZE[1] - SQUASH.blanket;
  const rests = resting(figure, [blanketUnder], level('blanket', height));
  const place = (body: Body): Prop[] => {
    const [x, , z] = floorUnder(rests.bearing, body);
    return [{ kind: 'blanket', draped: true, turn: across ? 90 : 0, at: [x, top, z] }];
  };
  return [padding(figure, sketch, rests.bearing), { ...rests, place }];
}

function chair(
  figure: Figure,
  { seat = [], backrest = [], facing, shift }: Sketch<'chair'>
): Support {
  if (seat.length + backrest.length === 0) throw new Error('Nothing rests on the chair.');
  const onSeat = resting(figure, seat, level('chair seat', CHAIR.seatHeight));
  const onBack = resting(figure, backrest, level('chair back', CHAIR.backHeight));
  const front = vectorOf(facing);
  const sitter = onSeat.bearing.filter(({ name }) => name === 'seat');
  const [anchors, ahead]: [Landmark[], number] =
    sitter.length > 0
      ? [sitter, -SITTING_FORWARD]
      : seat.length > 0
        ? [onSeat.bearing, 0]
        : [onBack.bearing, CHAIR.seatWidth / 2 - 1.5];
  return {
    goals: [...onSeat.goals, ...onBack.goals],
    bearing: [...onSeat.bearing, ...onBack.bearing],
    place: (body) => [
      {
        kind: 'chair',
        turn: turnToward(front),
        at: add(floorUnder(anchors, body, shift), scale(front, ahead)),
      },
    ],
  };
}

function wall(figure: Figure, { at, touching }: Sketch<'wall'>): Support {
  const toward = vectorOf(at);
  const landmarks = restingLandmarks(figure, touching);
  const reach = (body: Body): number => mean(landmarks.map((each) => reachOf(each, body, toward)));
  return {
    ...resting(figure, touching, { name: 'wall', toward, reach }),
    place: (body) => [
      { kind: 'wall', turn: turnToward(scale(toward, -1)), at: scale(toward, reach(body)) },
    ],
  };
}

function strap(figure: Figure, { through }: Sketch<'strap'>): Support {
  const landmarks = eachOf(through).map((spot) => landmarkOf(figure, spot));
  const pointOn = ({ point, normal }: Landmark, body: Body): Vec3 =>
    normal ? add(point(body), scale(normal(body), STRAP_RADIUS)) : point(body);
  return {
    goals: [],
    bearing: [],
    place: (body) => [{ kind: 'strap', through: landmarks.map((each) => pointOn(each, body)) }],
  };
}

function propSupports(figure: Figure, sketch: PropSketch): Support | Support[] {
  switch (sketch.prop) {
    case 'block':
      return blocks(figure, sketch);
    case 'blanket':
      return padding(figure, sketch);
    case 'bolster':
      return bolster(figure, sketch);
    case 'chair':
      return chair(figure, sketch);
    case 'wall':
      return wall(figure, sketch);
    case 'strap':
      return strap(figure, sketch);
  }
}

export function supportOf(figure: Figure, { mat = [], props = [] }: Posture): Support {
  const placed = props.flatMap((sketch) => propSupports(figure, sketch));
  const all = [resting(figure, mat, level('mat', 0)), ...placed];
  return {
    goals: all.flatMap(({ goals }) => goals),
    bearing: all.flatMap(({ bearing }) => bearing),
    place: (body) => placed.flatMap(({ place }) => place(body)),
  };
}
