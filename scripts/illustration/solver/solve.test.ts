import { APPEARANCES } from '../figure/appearance';
import { LIMB_SLOTS } from '../figure/posing';
import { distanceToProp } from '../render/props';
import { distance, moved, turned } from '../vector';
import { describePosture } from './describe';
import { factGoals } from './facts';
import { postureFaults } from './faults';
import { sizeOfMiss } from './goal';
import { landmarkOf } from './landmark';
import { solvePosture } from './solve';
import { PAIRED_SPOTS, TRUNK_SPOTS } from './spots';

const STANDING = { camera: { turn: 0, tilt: 0 }, legs: { upper: 'down' }, mat: ['sole'] };
const solve = (posture) => solvePosture({ ...STANDING, ...posture }, APPEARANCES[0]);
const standing = solve({});

describe('solving', () => {
  const squat = {
    pelvis: { up: 'up 30 forward', front: 'forward' },
    legs: { upper: 'down 30 forward', lower: 'down 10 back' },
    facts: [{ bend: 'knee', degrees: 80 }],
  };
  const solved = solve(squat);

  test('facts win over the sketch', () => {
    expect(postureFaults(solved)).toEqual([]);
    expect(describePosture(solved)).toMatch(/left leg: .*knee 80/);
    expect(describePosture(solved)).toMatch(/on the mat: left foot, left toes, right foot/);
  });

  test('a symmetric posture is exactly symmetric, and the same every time', () => {
    const { left, right } = solved.body.skeleton;
    const [x, y, z] = left.hand.origin;
    expect(distance([-x, y, z], right.hand.origin)).toBeCloseTo(0, 9);
    expect(solve(squat).body.angles).toEqual(solved.body.angles);
  });

  test('a chair places itself under the sitter', () => {
    const sitting = solve({
      legs: { upper: 'forward', lower: 'down' },
      props: [{ prop: 'chair', facing: 'forward', seat: ['seat'] }],
    });
    const seat = landmarkOf(sitting.figure, 'seat').point(sitting.body);
    expect(postureFaults(sitting)).toEqual([]);
    expect(Math.abs(distanceToProp(sitting.props[0], seat))).toBeLessThan(2);
  });

  test('a blanket on a bolster lies on top of it and carries the head', () => {
    const reclining = solve({
      pelvis: { up: 'back 40 up', front: 'up' },
      spine: { bend: -30 },
      arms: { upper: 'forward 35 out 25 down' },
      legs: { upper: 'forward 5 down' },
      mat: ['hips', 'heel'],
      props: [{ prop: 'bolster', under: ['upper back'], blanketUnder: 'back of head' }],
    });
    const [bolster, blanket] = reclining.props;
    const head = landmarkOf(reclining.figure, 'back of head').point(reclining.body);
    expect(postureFaults(reclining)).toEqual([]);
    expect(Math.abs(distanceToProp(bolster, blanket.at))).toBeLessThan(2);
    expect(Math.abs(distanceToProp(blanket, head))).toBeLessThan(2);
    expect(distanceToProp(bolster, head)).toBeGreaterThan(2);
  });

  test('every patch of skin starts inside the flesh and finds its surface', () => {
    const { figure } = standing;
    for (const [name, { out, core, bones }] of Object.entries({
      ...TRUNK_SPOTS,
      ...PAIRED_SPOTS,
    })) {
      if (!out) continue;
      const { trunk, left } = figure.resting.skeleton;
      const point = landmarkOf(figure, name in TRUNK_SPOTS ? name : `left ${name}`).point(
        figure.resting
      );
      const depth = distance(point, moved({ ...trunk, ...left }[bones[0]], core).origin);
      expect([name, depth > 0.5 && depth < 14]).toEqual([name, true]);
    }
  });

  test('refuses what it cannot read', () => {
    expect(() => solve({ facts: [{ straight: 'knee' }] })).toThrow('is not a fact');
    expect(() => solve({ facts: [{ level: 'spine' }] })).toThrow('no segment called "spine"');
    expect(() => solve({ mat: ['tail'] })).toThrow('no spot called "tail"');
    expect(() => solve({ pelvis: { up: 'up', front: 'down' } })).toThrow('one line');
    expect(() => solve({ props: [{ prop: 'chair', facing: 'back' }] })).toThrow('Nothing rests');
  });
});

describe('the checks', () => {
  const { pelvis } = standing.body.skeleton.trunk;
  const faultsWith = (frame, changes = {}, solved = standing) => {
    const angles = solved.body.angles.slice();
    for (const [motion, change] of Object.entries(changes))
      angles[LIMB_SLOTS.left[motion]] += change;
    return postureFaults({ ...solved, body: solved.figure.pose(frame, angles) }).join('\n');
  };

  test('pass a person who stands', () => expect(faultsWith(pelvis)).toBe(''));

  test.each([
    [/Nothing rests on the mat/, moved(pelvis, [0, 10, 0]), {}],
    [/Missed by \d+\.\d cm: the left foot stays above the mat/, moved(pelvis, [0, -5, 0]), {}],
    [/left sole lies flat/, pelvis, { ankleRoll: 20 }],
    [/left knee is straight/, pelvis, { kneeBend: 15 }],
    [/left knee bend stays in the usual range/, pelvis, { kneeBend: -15 }],
    [/left hip swing stays in the usual range/, pelvis, { hipRaise: -60 }],
    [/right shin stays out of the left shin/, pelvis, { hipSpread: -18 }],
    [/centre of mass/, turned(pelvis, 'x', 20), {}],
  ])('report %s', (message, frame, changes) => {
    expect(faultsWith(frame, changes)).toMatch(message);
  });

  test('report a limb that is inside a prop', () => {
    const atWall = solve({ props: [{ prop: 'wall', at: 'back', touching: ['sacrum'] }] });
    const frame = atWall.body.skeleton.trunk.pelvis;
    expect(postureFaults(atWall)).toEqual([]);
    expect(faultsWith(frame, { kneeBend: 90 }, atWall)).toMatch(/left foot stays out of the wall/);
  });

  test('report a fact that no body can meet', () => {
    const faults = postureFaults(solve({ facts: [{ apart: 'shoulder', cm: 80 }] }));
    expect(faults.join()).toMatch(/left shoulder is 80 cm from the right/);
  });

  test.each([
    [
      { bend: 'knee', degrees: 0 },
      { bend: 'knee', degrees: 30 },
    ],
    [
      { stack: 'knee', over: 'ankle' },
      { stack: 'ankle', over: 'knee' },
    ],
    [
      { aim: 'trunk', along: 'up' },
      { aim: 'left thigh', along: 'forward' },
    ],
    [{ level: 'shoulder line' }, { level: 'shin' }],
    [
      { touch: 'left thigh', to: 'right thigh' },
      { touch: 'palm', to: 'heel' },
    ],
    [{ together: 'thigh' }, { together: 'palm' }],
    [
      { apart: 'hip', cm: 17 },
      { apart: 'hip', cm: 30 },
    ],
    [
      { place: 'hip', cm: 42, toward: 'up', of: 'knee' },
      { place: 'hip', cm: 42, toward: 'down', of: 'knee' },
    ],
    [
      { lift: 'knee', cm: 20 },
      { lift: 'heel', cm: 20 },
    ],
    [{ inLine: ['hip', 'knee', 'ankle'] }, { inLine: ['knee', 'toes', 'ankle'] }],
  ])('standing meets %j but not %j', (met, unmet) => {
    const holds = (fact) =>
      factGoals(standing.figure, fact).every(
        (goal) => sizeOfMiss(goal, standing.body) <= (goal.tolerance ?? Infinity)
      );
    expect([holds(met), holds(unmet)]).toEqual([true, false]);
  });

  test('tell which side a touch comes from', () => {
    const missFrom = (from) =>
      sizeOfMiss(
        factGoals(standing.figure, { touch: 'left hand', to: 'left thigh', from }).at(-1),
        standing.body
      );
    expect(missFrom('out')).toBeLessThan(40);
    expect(missFrom('in')).toBeGreaterThan(90);
  });
});
