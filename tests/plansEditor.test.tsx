import { fireEvent, screen } from '@testing-library/react-native';

import * as catalogue from '@/services/catalogue';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import {
  choosePose,
  itemsOf,
  mondayMorning,
  openWithPlans,
  pickMoment,
  storedPlans,
  type,
} from '@/tests/support/planScreens';
import { press } from '@/tests/support/press';
import { passTime, renderApp } from '@/tests/support/renderApp';
import { ZONES } from '@/tests/support/schedule';
import { setTimeZone } from '@/tests/support/timeZone';

test('an empty form names each thing that it lacks', async () => {
  await renderApp('/plan/new', mondayMorning());
  await press('Save');
  for (const message of [
    'Give the plan a name',
    'Pick at least one day',
    'Add at least one pose',
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test.each(ZONES)(
  'picked dates and times are stored as the clock shows them in %s',
  async (zone) => {
    setTimeZone(zone);
    await openWithPlans('/plan/p0', {});
    await pickMoment('Time', new Date(2025, 0, 15, 18, 5));
    await pickMoment('Start date', new Date(2027, 1, 1, 0, 5));
    await press('Stop on a date', 'switch');
    await pickMoment('End date', new Date(2027, 0, 31, 12));
    await press('Save');
    expect(screen.getByText('The end date must be on or after the start date')).toBeOnTheScreen();

    await pickMoment('End date', new Date(2027, 1, 28, 23, 55));
    await press('Save');
    expect(storedPlans()).toMatchObject([
      { reminderTime: '18:05', startDate: '2027-02-01', endDate: '2027-02-28' },
    ]);
  }
);

test('buttons move, remove and time the items', async () => {
  await openWithPlans('/plan/p0', { items: itemsOf('cobra', 'mountain', 'tree', 'plank') });
  await press('Move Tree up');
  await press('Move Cobra down');
  await press('Remove Mountain');
  await press('Longer hold for Cobra');
  type('Hold for Tree, in seconds per side', '12');
  await press('Shorter hold for Tree');
  await press('Save');
  expect(storedPlans()[0].items).toEqual([
    { poseId: 'tree', order: 0, holdSec: 10 },
    { poseId: 'cobra', order: 1, holdSec: 35 },
    { poseId: 'plank', order: 2, holdSec: 30 },
  ]);
});

test.each(['', '9', '601', '12.5', '1e2', '-30'])('a hold of "%s" is refused', async (hold) => {
  await openWithPlans('/plan/p0', {});
  type(/^Hold for Cobra/, hold);
  await press('Save');
  expect(screen.getByText('Hold for 10 to 600 whole seconds')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Hold for Cobra/)).toHaveDisplayValue(hold);
  expect(storedPlans()[0].items[0].holdSec).toBe(30);
});

test('the picker stops at thirty items, and says so', async () => {
  await openWithPlans('/plan/p0', { items: itemsOf(...Array(29).fill('tree')) });
  await press('Add poses');
  await choosePose('Cobra');
  await choosePose('Mountain');
  expect(screen.getByText(/That fills the plan/)).toBeOnTheScreen();
  await press('Add 1 pose');
  expect(screen.getByText('Poses (30)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add poses' })).toBeNull();
});

test('the caution notice follows the items, and a pose that has left still opens', async () => {
  await openWithPlans('/plan/p0', { items: itemsOf('retired-pose', 'cobra') });
  expect(screen.getByText('This pose is no longer in the catalogue.')).toBeOnTheScreen();
  expect(screen.getByText('Some poses carry cautions')).toBeOnTheScreen();
  await press('Remove Cobra');
  await press('Save');
  expect(screen.getByText('Plan saved')).toBeOnTheScreen();
  expect(screen.queryByText('Some poses carry cautions')).toBeNull();
});

test('leaving asks first only when something has changed', async () => {
  await openWithPlans('/plans', {});
  await press(/^Edit Morning/);
  await press('Tuesday', 'checkbox');
  await press('Tuesday', 'checkbox');
  await press('Back');
  expect(screen).toHavePathname('/plans');

  await press(/^Edit Morning/);
  type('Name', 'Evening');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening');
  await press('Back');
  await press('Discard');
  expect(screen).toHavePathname('/plans');
  expect(storedPlans()[0].name).toBe('Morning');
});

test('a failed save keeps the form, and a double tap then saves once', async () => {
  await renderApp('/plan/new?poseId=tree', mondayMorning());
  type('Name', 'Morning');
  await press('Monday', 'checkbox');
  fakeStorage.failWrites();
  await press('Save');
  expect(screen.getByTestId('toast')).toHaveTextContent(/not saved|could not/i);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Morning');
  expect(storedPlans()).toEqual([]);

  fakeStorage.recover();
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await passTime();
  expect(screen).toHavePathname('/plans');
  expect(storedPlans()).toHaveLength(1);
});

test('typing a name draws no item again, and typing a hold draws only its own', async () => {
  await openWithPlans('/plan/p0', {});
  const pictureOf = jest.spyOn(catalogue, 'pictureOf');
  type('Name', 'Evening');
  expect(pictureOf).not.toHaveBeenCalled();
  type(/^Hold for Cobra/, '45');
  expect(pictureOf.mock.calls).toEqual([[catalogue.findPose('cobra')!.imageAsset, 'thumb']]);
  pictureOf.mockRestore();
});

test('an unknown plan leads back to the list', async () => {
  await renderApp('/plan/gone', mondayMorning());
  await press('See your plans');
  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
});
