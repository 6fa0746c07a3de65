import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { itemsOf, openWithPlans, storedPlans } from '@/tests/support/planScreens';
import { press } from '@/tests/support/press';
import { passTime } from '@/tests/support/renderApp';

async function pan(testId, from, to, ending = State.END) {
  const events = [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    { state: State.ACTIVE, ...to },
    { state: ending, ...to },
  ];
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await passTime(500);
}

test.each([
  [State.END, ['tree', 'cat', 'cobra']],
  [State.CANCELLED, ['cobra', 'tree', 'cat']],
])('a drag past two rows that ends in state %d gives %j', async (ending, order) => {
  await openWithPlans('/plan/p0', { items: itemsOf('cobra', 'tree', 'cat') });
  for (const row of screen.getAllByTestId('plan-item')) {
    fireEvent(row, 'layout', { nativeEvent: { layout: { height: 140 } } });
  }
  await pan('drag-0', { absoluteY: 300 }, { absoluteY: 560 }, ending);
  await press('Save');
  expect(storedPlans()[0].items.map(({ poseId }) => poseId)).toEqual(order);
});

test('only a long swipe asks about deleting', async () => {
  await openWithPlans('/plans', {});
  await pan('swipe', {}, { translationX: -30 });
  expect(screen.queryByText('Delete Morning?')).toBeNull();
  await pan('swipe', {}, { translationX: -120 });
  expect(screen.getByText('Delete Morning?')).toBeOnTheScreen();
  expect(storedPlans()).toHaveLength(1);
});
