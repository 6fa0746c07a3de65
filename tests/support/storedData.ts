import { EMPTY_USER_DATA } from '@/rules/storedData';
import type { Plan } from '@/types/plan';
import type { Session } from '@/types/session';
import type { UserData } from '@/types/userData';

/** A fresh copy of the store over the same storage, as after a restart or in a second tab. */
export function freshStore(): typeof import('@/stores/userData') {
  jest.resetModules();
  return jest.requireActual('@/stores/userData');
}

export async function stateAfterRestart() {
  const store = freshStore();
  await store.loadUserData();
  return store.useUserData.getState();
}

export function storedPlan(id: string): Plan {
  const schedule = {
    active: true,
    name: 'Morning stretch 🌅',
    startDate: '2026-01-01',
    endDate: null,
    weekdays: [1, 3, 5] as Plan['weekdays'],
    reminderTime: '07:00',
  };
  return {
    id,
    ...schedule,
    reminderOn: true,
    items: [{ poseId: 'cobra', order: 0, holdSec: 30 }],
    createdAt: '2026-01-01T06:00:00.000Z',
    updatedAt: '2026-01-01T06:00:00.000Z',
    notificationIds: [],
    versions: [{ from: '2026-01-01', ...schedule, itemCount: 1 }],
  };
}

export function doneSession(planId: string, date: string): Session {
  return {
    id: `${planId}_${date}`,
    planId,
    date,
    status: 'done',
    completedAt: `${date}T07:12:34.567Z`,
    name: 'Morning stretch 🌅',
    time: '07:00',
    itemCount: 1,
    durationSec: 600,
  };
}

export function withSession(data: UserData, session: Session): UserData {
  const month = session.date.slice(0, 7);
  const sessions = { ...data.history[month], [session.id]: session };
  return { ...data, history: { ...data.history, [month]: sessions } };
}

/** Two plans, two months of history, a favourite, a saved story and a changed setting. */
export const SAMPLE_DATA: UserData = [
  doneSession('a', '2026-01-05'),
  doneSession('a', '2026-02-02'),
  doneSession('b', '2026-02-04'),
].reduce(withSession, {
  plans: [storedPlan('a'), storedPlan('b')],
  history: {},
  savedStories: [
    {
      id: 'a1',
      topic: 'yoga',
      title: 'Stretch',
      link: 'https://example.com/a',
      source: 'Example Post',
      publishedAt: '2026-01-02T10:00:00.000Z',
      alsoIn: [],
    },
  ],
  favourites: [{ poseId: 'cobra', addedAt: '2026-01-02T10:00:00.000Z' }],
  settings: { ...EMPTY_USER_DATA.settings, unit: 'mi', conditions: ['knee'] },
});
