import type { NewsItem } from './news';
import type { Plan } from './plan';
import type { Condition } from './pose';
import type { Session } from './session';

export interface Favourite {
  poseId: string;
  addedAt: string;
}

export interface Settings {
  notificationsOn: boolean;
  unit: 'km' | 'mi';
  radiusKm: number;
  theme: 'system' | 'light' | 'dark';
  voice: 'off' | 'brief' | 'full';
  conditions: Condition[];
  hidePosesToAvoid: boolean;
}

/** Stored sessions by month (`YYYY-MM`), then by session id. */
export type History = Record<string, Record<string, Session>>;

/** Everything that belongs to the user. Treated as immutable. */
export interface UserData {
  plans: Plan[];
  history: History;
  favourites: Favourite[];
  savedStories: NewsItem[];
  settings: Settings;
}
