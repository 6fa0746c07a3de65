/**
 * A stateful stand-in for expo-notifications, written from its TypeScript, Swift and Kotlin source.
 * Tests drive it through `fakeNotifications`. Its state lives on `globalThis`, as the system's
 * outlives the app, so `jest.resetModules()` acts as a restart.
 */
import { Platform } from 'react-native';

type Status = 'granted' | 'denied' | 'undetermined';
type Trigger = { channelId?: string } & (
  { type: 'date'; date: Date } | { type: 'weekly'; weekday: number; hour: number; minute: number }
);
interface Request {
  identifier: string;
  content: { body?: string; data?: Record<string, unknown> };
  trigger: Trigger;
}
interface Response {
  actionIdentifier: string;
  notification: { date: number; request: Request };
}
export interface Ring {
  at: Date;
  body?: string;
  request: Request;
}

const IOS_LIMIT = 64;
const isIos = () => Platform.OS === 'ios';

const freshState = () => ({
  permission: 'undetermined' as Status,
  answer: 'granted' as Status,
  prompts: 0,
  scheduleCalls: 0,
  failsToSchedule: false,
  requests: new Map<string, Request>(),
  channels: new Set<string>(),
  lastResponse: null as Response | null,
  listeners: new Set<(response: Response) => void>(),
  handler: null as { handleNotification(): Promise<Record<string, boolean>> } | null,
});
const holder = globalThis as { fakeNotificationState?: ReturnType<typeof freshState> };
const state = (holder.fakeNotificationState ??= freshState());

function ringTimes({ trigger }: Request, from: Date, until: Date): Date[] {
  if (trigger.type === 'date') return [trigger.date].filter((at) => at > from && at <= until);
  const times = [];
  // Weekday 1 is Sunday.
  for (let date = from.getDate() + trigger.weekday - 1 - from.getDay(); ; date += 7) {
    const at = new Date(from.getFullYear(), from.getMonth(), date, trigger.hour, trigger.minute);
    if (at > until) return times;
    if (at > from) times.push(at);
  }
}

function pending(): Request[] {
  for (const { identifier, trigger } of state.requests.values()) {
    if (trigger.type === 'date' && +trigger.date <= Date.now()) state.requests.delete(identifier);
  }
  return [...state.requests.values()];
}

export const fakeNotifications = {
  /** Set `permission` as the system's settings would, and `answer` for the next prompt. */
  state,
  pending,
  reset: () => void Object.assign(state, freshState()),

  /** What would ring from now until a moment if the app stayed closed, soonest first. */
  ringsUntil(until: Date): Ring[] {
    if (state.permission !== 'granted') return [];
    return pending()
      .flatMap((request) =>
        ringTimes(request, new Date(), until).map((at) => ({ at, ...request.content, request }))
      )
      .sort((a, b) => +a.at - +b.at);
  },

  /** With the app closed, the tap only becomes the last response. */
  tap({ at, request }: Ring) {
    const notification = { date: isIos() ? +at / 1000 : +at, request };
    const response = { actionIdentifier: DEFAULT_ACTION_IDENTIFIER, notification };
    state.lastResponse = response;
    state.listeners.forEach((listener) => listener(response));
  },
};

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const SchedulableTriggerInputTypes = { DATE: 'date', WEEKLY: 'weekly' };
export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };

/** Android 13 says `denied` before it has asked, and allows a second prompt after a refusal. */
export async function getPermissionsAsync() {
  const granted = state.permission === 'granted';
  const status = isIos() || granted ? state.permission : 'denied';
  const canAskAgain = state.permission !== 'denied' || (!isIos() && state.prompts === 1);
  return { status, granted, canAskAgain, expires: 'never' };
}

export async function requestPermissionsAsync() {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain && (isIos() || state.channels.size > 0)) {
    state.prompts += 1;
    state.permission = state.answer;
  }
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id: string) {
  if (!isIos()) state.channels.add(id);
  return null;
}

export async function getNotificationChannelAsync(id: string) {
  return state.channels.has(id) ? { id } : null;
}

export async function scheduleNotificationAsync(request: Request) {
  const { identifier, trigger } = request;
  state.scheduleCalls += 1;
  if (state.failsToSchedule) throw new Error('Failed to schedule the notification');
  if (trigger.type === 'weekly') {
    const { weekday, hour, minute } = trigger;
    const isValid =
      weekday >= 1 && weekday <= 7 && hour >= 0 && hour <= 23 && minute >= 0 && minute <= 59;
    if (!isValid) throw new RangeError('A date component of the trigger is out of range');
  } else if (isIos() && +trigger.date <= Date.now()) {
    throw new Error('The time interval must be greater than 0');
  }
  // The same identifier replaces. Past its limit iOS drops a request and reports no error.
  state.requests.delete(identifier);
  if (!isIos() || pending().length < IOS_LIMIT) state.requests.set(identifier, request);
  return identifier;
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  state.requests.delete(identifier);
}

export async function getAllScheduledNotificationsAsync() {
  return pending();
}

export function setNotificationHandler(handler: typeof state.handler) {
  state.handler = handler;
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  state.listeners.add(listener);
  return { remove: () => void state.listeners.delete(listener) };
}

export function getLastNotificationResponse() {
  return state.lastResponse;
}

export function clearLastNotificationResponse() {
  state.lastResponse = null;
}
