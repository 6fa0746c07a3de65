import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { CONDITION_NAMES } from '@/rules/conditions';
import { TOO_MANY_PLANS } from '@/rules/plans/limits';
import { ownCautionLevel } from '@/rules/poses/ownCautions';
import { findPose } from '@/services/catalogue';
import { toggleCondition } from '@/stores/settings';
import { itemsOf, openWithPlans, storedPlans, type } from '@/tests/support/planScreens';
import { press } from '@/tests/support/press';

const hasBadKnee = () => act(() => toggleCondition('knee'));
const totalMinutes = () =>
  Number(/(\d+) min/.exec(screen.getByTestId('plan-total').props.children)?.[1]);

test('the total counts both sides, and has no figure while a hold is wrong', async () => {
  await openWithPlans('/plan/p0', {});
  const before = totalMinutes();
  type(/^Hold for Tree/, '90');
  expect(screen.getByText(`2 poses · about ${before + 2} min`)).toBeOnTheScreen();
  type(/^Hold for Tree/, '');
  expect(screen.getByTestId('plan-total')).toHaveTextContent('2 poses');
});

test('a duplicate is stored on Save, and leaves the original alone', async () => {
  await openWithPlans('/plans', {});
  const [original] = storedPlans();
  await press('Duplicate Morning');
  expect(storedPlans()).toHaveLength(1);
  await press('Save');
  expect(storedPlans()).toEqual([
    original,
    expect.objectContaining({ name: 'Morning copy', items: original.items, weekdays: [1, 3, 5] }),
  ]);
});

test('there is no duplicate beyond twenty plans', async () => {
  await openWithPlans('/plans', ...Array.from({ length: 20 }, (_, n) => ({ name: `Plan ${n}` })));
  await press('Duplicate Plan 0');
  expect(screen.getByText(TOO_MANY_PLANS)).toBeOnTheScreen();
  expect(screen).toHavePathname('/plans');
});

test("the notice names each pose with a caution once, the user's own first", async () => {
  await openWithPlans('/plan/p0', { items: itemsOf('cobra', 'mountain', 'tree', 'hero', 'tree') });
  expect(screen.getByText(/^For some conditions: Cobra, Tree, Hero Each/)).toBeOnTheScreen();
  await hasBadKnee();
  expect(
    screen.getByText(
      /^For you to avoid: Hero For you to take care in: Tree For other conditions: Cobra Each/
    )
  ).toBeOnTheScreen();
});

test('a pose that concerns the user is swapped in its place, and the swap can be undone', async () => {
  await openWithPlans('/plan/p0', {
    items: [{ poseId: 'hero', holdSec: 55 }, ...itemsOf('cobra')],
  });
  expect(screen.queryByText(/^Swap for/)).toBeNull();
  await hasBadKnee();
  await press(/^Swap for/);
  await press('Undo');
  expect(screen.getByLabelText(/^Hold for Hero/)).toHaveDisplayValue('55');

  await press(/^Swap for/);
  await press('Save');
  const [swapped, kept] = storedPlans()[0].items;
  const pose = findPose(swapped.poseId)!;
  expect(ownCautionLevel(pose, ['knee'])).toBeUndefined();
  expect([swapped.holdSec, kept.poseId]).toEqual([pose.defaultHoldSec, 'cobra']);
  expect(screen.queryByText(/concerns? you/)).toBeNull();
});

test('a long hold is questioned, can be fixed in a tap, and can still be saved', async () => {
  await openWithPlans('/plan/p0', {});
  type(/^Hold for Cobra/, '46');
  await press('Use 45 seconds');
  expect(screen.getByLabelText(/^Hold for Cobra/)).toHaveDisplayValue('45');
  expect(screen.queryByText('Hold Cobra this long?')).toBeNull();

  type(/^Hold for Cobra/, '120');
  expect(screen.getByText('Hold Cobra this long?')).toBeOnTheScreen();
  await press('Save');
  expect(storedPlans()[0].items[0].holdSec).toBe(120);
});

test('My conditions lists the plans it touches as the ticks change, and the list flags them', async () => {
  await openWithPlans('/conditions', {}, { name: 'Still', items: itemsOf('mountain') });
  await press(CONDITION_NAMES.knee, 'checkbox');
  expect(screen.getByText('This affects 1 plan')).toBeOnTheScreen();
  await press(CONDITION_NAMES.knee, 'checkbox');
  expect(screen.queryByRole('link', { name: /^Review/ })).toBeNull();

  await press(CONDITION_NAMES.knee, 'checkbox');
  await press('Review Morning. For you to take care in: Tree', 'link');
  await press('Save');
  const flags = screen
    .getAllByTestId('plan-row')
    .map((row) => within(row).queryAllByText('1 pose concerns you').length);
  expect(flags).toEqual([1, 0]);
});

describe('a course', () => {
  const course = { courseId: 'beginner' };

  test('keeps its poses through an edit, and is neither flagged nor duplicated', async () => {
    await openWithPlans('/plan/p0', course);
    const [{ items }] = storedPlans();
    await hasBadKnee();
    expect(screen.getByText("The course sets each day's poses")).toBeOnTheScreen();
    expect(screen.queryByTestId('plan-item')).toBeNull();
    type('Name', 'Mine');
    await press('Save');
    expect(storedPlans()).toMatchObject([{ ...course, name: 'Mine', items }]);
    expect(screen.queryByText(/concerns? you/)).toBeNull();
    expect(screen.queryByLabelText(/^Duplicate/)).toBeNull();
  });

  test('is not offered by "Add to plan"', async () => {
    await openWithPlans('/pose/cobra', course, { name: 'Evening' });
    await press(/^Add to plan/);
    expect(screen.getByLabelText(/^Add to Evening/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Add to Morning/)).toBeNull();
  });
});

test.each([[[]], [[{}]]])('the plan list leads to the routines (plans: %j)', async (plans) => {
  await openWithPlans('/plans', ...plans);
  await press('Start from a routine');
  expect(screen).toHavePathname('/routines');
  expect(screen.queryByText('There is no such page')).toBeNull();
});

test('two swaps never bring in the same pose', async () => {
  await openWithPlans('/plan/p0', { items: itemsOf('childs-pose', 'childs-pose') });
  await hasBadKnee();
  for (let swap = 0; swap < 2; swap++) fireEvent.press(screen.getAllByLabelText(/^Swap for/)[0]);
  await press('Save');
  const ids = storedPlans()[0].items.map(({ poseId }) => poseId);
  expect(new Set([...ids, 'childs-pose']).size).toBe(3);
});
