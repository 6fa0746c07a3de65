import { SIDES, type LimbBone, type Side } from '../figure/bones';
import { LIMB_SLOTS } from '../figure/posing';
import { degrees, distance, dot, mix, normalise, subtract, type Vec3 } from '../vector';
import type { Body, Figure } from './body';
import { approachGoal, reachOf, touchGoals } from './contact';
import { DOWN, across, vectorOf } from './direction';
import { angleGoal, lengthGoal, turnBetween, type Goal } from './goal';
import { eachOf, forEachSide, landmarkOf, splitSide, type Landmark } from './landmark';
import type { Fact, Hinge, Segment, Spot } from './posture';

const LIMB_SEGMENTS: Record<string, [from: LimbBone, to: LimbBone]> = {
  arm: ['upperArm', 'hand'],
  'upper arm': ['upperArm', 'forearm'],
  forearm: ['forearm', 'hand'],
  leg: ['thigh', 'foot'],
  thigh: ['thigh', 'shin'],
  shin: ['shin', 'foot'],
};

function directionOf({ skeleton }: Body, segment: string, side: Side | null): Vec3 {
  const { trunk, left, right } = skeleton;
  const line = (from: Vec3, to: Vec3): Vec3 => normalise(subtract(to, from));
  if (segment === 'hip line') return trunk.pelvis.x;
  if (segment === 'shoulder line') return line(right.upperArm.origin, left.upperArm.origin);
  if (!side) return line(trunk.pelvis.origin, trunk.neck.origin);
  if (segment === 'foot') return skeleton[side].foot.z;
  if (!(segment in LIMB_SEGMENTS)) throw new Error(`There is no segment called "${segment}".`);
  const [from, to] = LIMB_SEGMENTS[segment];
  return line(skeleton[side][from].origin, skeleton[side][to].origin);
}

function forSidesOf(
  name: Segment | Hinge,
  goal: (label: string, bare: string, side: Side | null) => Goal
): Goal[] {
  if (name === 'trunk' || name.endsWith(' line')) return [goal(name, name, null)];
  const [named, bare] = splitSide(name);
  return (named ? [named] : SIDES).map((side) => goal(`${side} ${bare}`, bare, side));
}

export const bendGoals = (hinge: Hinge, angle: number): Goal[] =>
  forSidesOf(hinge, (label, bare, side) => {
    const slot = LIMB_SLOTS[side ?? 'left'][bare === 'knee' ? 'kneeBend' : 'elbowBend'];
    const wanted = `the ${label} is ${angle === 0 ? 'straight' : `bent ${angle}°`}`;
    return angleGoal(wanted, ({ angles }) => [angles[slot] - angle], 4);
  });

function stackGoal(upper: Landmark, lower: Landmark): Goal {
  const misses = (body: Body): Vec3 => {
    const [x, y, z] = subtract(upper.point(body), lower.point(body));
    return [x, Math.min(0, y), z];
  };
  return lengthGoal(`the ${upper.name} is over the ${lower.name}`, misses, 3);
}

/** A spot with no side counts as the middle of its pair, so that wide shoulders do not matter. */
function lineGoal(figure: Figure, spots: Spot[]): Goal {
  const groups = spots.map((spot) => eachOf([spot]).map((each) => landmarkOf(figure, each)));
  const misses = (body: Body): Vec3 => {
    const [first, middle, last] = groups.map(([one, other = one]) =>
      mix(one.point(body), other.point(body), 0.5)
    );
    return across(subtract(middle, first), normalise(subtract(last, first)));
  };
  return lengthGoal(`the ${spots[0]}, ${spots[1]} and ${spots[2]} are in line`, misses, 3);
}

export function factGoals(figure: Figure, fact: Fact): Goal[] {
  const about = (spots: Spot[], goals: (...landmarks: Landmark[]) => Goal | Goal[]): Goal[] =>
    forEachSide(spots).flatMap((each) => goals(...each.map((spot) => landmarkOf(figure, spot))));

  if ('bend' in fact) return bendGoals(fact.bend, fact.degrees);
  if ('stack' in fact) return about([fact.stack, fact.over], stackGoal);
  if ('inLine' in fact) return [lineGoal(figure, fact.inLine)];
  if ('touch' in fact) {
    const { from } = fact;
    return about([fact.touch, fact.to], (a, b) => [
      ...touchGoals(a, b),
      ...(from ? [approachGoal(a, b, vectorOf(from, splitSide(a.name)[0]), from)] : []),
    ]);
  }
  if ('together' in fact)
    return about([`left ${fact.together}`, `right ${fact.together}`], touchGoals);
  if ('apart' in fact) {
    return about([`left ${fact.apart}`, `right ${fact.apart}`], (left, right) =>
      lengthGoal(`the ${left.name} is ${fact.cm} cm from the right`, (body) => [
        distance(left.point(body), right.point(body)) - fact.cm,
      ])
    );
  }
  if ('lift' in fact) {
    return about([fact.lift], (lifted) =>
      lengthGoal(`the ${lifted.name} is at least ${fact.cm} cm off the mat`, (body) => [
        Math.max(0, fact.cm + reachOf(lifted, body, DOWN)),
      ])
    );
  }
  if ('place' in fact) {
    return about([fact.place, fact.of], (placed, anchor) => {
      const toward = vectorOf(fact.toward, splitSide(placed.name)[0]);
      const wanted = `the ${placed.name} is ${fact.cm} cm ${fact.toward} of the ${anchor.name}`;
      return lengthGoal(wanted, (body) => [
        dot(subtract(placed.point(body), anchor.point(body)), toward) - fact.cm,
      ]);
    });
  }
  if ('level' in fact) {
    return forSidesOf(fact.level, (label, bare, side) =>
      angleGoal(`the ${label} is level`, (body) => [degrees(directionOf(body, bare, side)[1])])
    );
  }
  if (!fact.aim) throw new Error(`${JSON.stringify(fact)} is not a fact.`);
  return forSidesOf(fact.aim, (label, bare, side) => {
    const along = vectorOf(fact.along, side);
    return angleGoal(`the ${label} points ${fact.along}`, (body) =>
      turnBetween(directionOf(body, bare, side), along)
    );
  });
}
