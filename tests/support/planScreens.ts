import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { savePlan } from '@/stores/plans';
import { useUserData } from '@/stores/userData';
import type { PlanDraft } from '@/types/plan';

import { press } from './press';
import { passTime, renderApp, restartApp } from './renderApp';
import { aDraft } from './schedule';

/** Monday 4 January 2027, an hour before the default time of a plan. */
export const mondayMorning = () => ({ now: new Date(2027, 0, 4, 6) });

export const storedPlans = () => useUserData.getState().data.plans;

export const itemsOf = (...poseIds: string[]) => poseIds.map((poseId) => ({ poseId, holdSec: 30 }));

/** Launches at `url` with the plans `p0`, `p1`… already stored. */
export async function openWithPlans(url: string, ...plans: Partial<PlanDraft>[]) {
  await renderApp('/plans', mondayMorning());
  plans.forEach((plan, index) => {
    void savePlan(`p${index}`, aDraft({ items: itemsOf('cobra', 'tree'), ...plan }));
  });
  await restartApp(url);
}

export function type(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function choosePose(name: string) {
  type('Search poses and mudras', name);
  await passTime();
  await press(new RegExp(`^${name},`), 'checkbox');
}

/** Answers the platform's date or time picker. */
export async function pickMoment(label: string, moment: Date) {
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText(label), 'valueChange', {}, moment);
  await press(label);
  const [picker] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  act(() => picker.onValueChange!({ nativeEvent: { timestamp: +moment, utcOffset: 0 } }, moment));
}
