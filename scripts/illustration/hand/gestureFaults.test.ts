import fc from 'fast-check';

import { FINGERS } from './anatomy';
import { faultsOf, gestureFaults } from './gestureFaults';
import { frameOf, placeHand } from './placedHand';
import { solveGesture } from './solveGesture';
import { ARCHED, OPEN, POINTING_CLASP, RAISED } from './startingPoints';

const open = { ...RAISED, pose: { ...OPEN, thumb: [45, 10, 0, 0, 0] } };
const ring = (finger, arch = ARCHED) => ({
  right: { ...RAISED, pose: { ...OPEN, [finger]: arch } },
  contacts: [['right thumb tip', `right ${finger} tip`]],
});

/** The faults of a right hand exactly as written, with no solving. */
function writtenFaults(hand, contacts = []) {
  const right = placeHand('right', hand.pose, frameOf('right', hand), hand.wrist);
  return faultsOf({ right: hand, contacts }, { right });
}
const withPose = (pose) => ({ ...open, pose: { ...open.pose, ...pose } });
const including = (text) => expect.arrayContaining([expect.stringContaining(text)]);

test('an open hand has no faults', () => {
  expect(writtenFaults(open)).toEqual([]);
});

test('the solver brings any fingertip to the thumb from a rough start', () => {
  const angle = (around) => fc.integer({ min: around - 12, max: around + 12 });
  const arch = fc.tuple(fc.constant(0), angle(45), angle(55), angle(35));
  fc.assert(
    fc.property(fc.constantFrom(...FINGERS), arch, (finger, angles) => {
      expect(gestureFaults(ring(finger, angles))).toEqual([]);
    }),
    { seed: 7, numRuns: 12 }
  );
});

test('a contact that no hand can make is reported', () => {
  const gesture = { right: open, contacts: [['right index base', 'right little base']] };
  expect(gestureFaults(gesture)).toEqual(including('index base does not reach right little base'));
});

test('a thumb on an undeclared finger is reported', () => {
  const hands = solveGesture(ring('middle'));
  expect(faultsOf(ring('ring'), hands)).toEqual(including('should not touch right middle end'));
});

test('parts declared apart are reported when they touch', () => {
  const gesture = { ...ring('index'), apart: [['right thumb', 'right index']] };
  const hands = solveGesture(ring('index'));
  expect(faultsOf(gesture, hands)).toEqual(including('right thumb should not touch right index'));
});

test('a finger through its neighbour is reported', () => {
  const crossed = withPose({ index: [-14, 0, 0, 0], middle: [14, 0, 0, 0] });
  expect(writtenFaults(crossed)).toEqual(including('right index passes through right middle'));
});

test('a finger through the palm is reported', () => {
  const buried = withPose({ middle: [0, 125, 110, 40] });
  expect(writtenFaults(buried)).toEqual(including('right middle end passes through right palm'));
});

test('one hand through the other is reported', () => {
  const [right, left] = ['right', 'left'].map((side) =>
    placeHand(side, open.pose, frameOf(side, open))
  );
  expect(faultsOf({ right: open, left: open, contacts: [] }, { right, left })).toEqual(
    including('right palm passes through left palm')
  );
});

test.each([
  [withPose({ ring: [-9, 0, -30, 0] }), 'right ring middle is at -30°'],
  [withPose({ thumb: [90, 10, 0, 0, 0] }), 'right thumb spread is at 90°'],
  [withPose({ cup: 45 }), 'right cup is at 45°'],
  [{ ...open, wrist: { bend: 100 } }, 'right wrist bend is at 100°'],
  [{ ...open, wrist: { lean: 40 } }, 'right wrist lean is at 40°'],
])('a joint beyond human range is reported (%#)', (hand, fault) => {
  expect(writtenFaults(hand)).toEqual(including(fault));
});

test('a bent finger that is declared straight is reported', () => {
  const hand = { ...withPose({ little: ARCHED }), straight: ['index', 'little'] };
  expect(writtenFaults(hand)).toEqual(['right little is not straight']);
});

describe('interlacing', () => {
  const hands = solveGesture(POINTING_CLASP);
  const faultsWith = (interlaced) => faultsOf({ ...POINTING_CLASP, interlaced }, hands);

  test('fingers in another order are reported', () => {
    expect(faultsWith(POINTING_CLASP.interlaced)).toEqual([]);
    expect(faultsWith([...POINTING_CLASP.interlaced].reverse())).toEqual(including('out of order'));
  });

  test('a finger that stays on its own side is reported', () => {
    expect(faultsWith(['right index'])).toEqual(including('right index does not cross'));
  });

  test('one hand cannot interlace', () => {
    expect(gestureFaults({ right: open, contacts: [], interlaced: ['right ring'] })).toEqual([
      'interlacing needs two hands',
    ]);
  });
});

test('a gesture that names a missing hand is refused', () => {
  expect(() => gestureFaults({ right: open, contacts: [['right palm', 'left palm']] })).toThrow(
    '"left palm" names a hand that the gesture does not have'
  );
  expect(() => gestureFaults({ left: 'mirror', contacts: [] })).toThrow('at least one');
});
