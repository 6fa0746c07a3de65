import * as v from 'valibot';

import { TOPICS, type NewsItem } from '@/types/news';
import type { Plan } from '@/types/plan';
import { CONDITIONS } from '@/types/pose';
import type { Session } from '@/types/session';
import type { Favourite, Settings } from '@/types/userData';

import { isDay } from './days';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from './settings';

// These check shape. A plan's limits belong to its write path, so that a
// tighter limit never makes a saved plan count as damaged.

export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const SecondsSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const IdSchema = v.pipe(v.string(), v.nonEmpty());
export const ClockTimeSchema = v.pipe(v.string(), v.isoTime());
const DaySchema = v.pipe(v.string(), v.check(isDay));
const InstantSchema = v.pipe(v.string(), v.isoTimestamp());

const schedule = {
  active: v.boolean(),
  name: v.string(),
  startDate: DaySchema,
  endDate: v.nullable(DaySchema),
  weekdays: v.array(v.picklist([1, 2, 3, 4, 5, 6, 7])),
  reminderTime: ClockTimeSchema,
};

export const PlansSchema: v.GenericSchema<Plan[]> = v.pipe(
  v.array(
    v.object({
      id: IdSchema,
      ...schedule,
      reminderOn: v.boolean(),
      items: v.array(v.object({ poseId: IdSchema, order: CountSchema, holdSec: CountSchema })),
      courseId: v.optional(IdSchema),
      createdAt: InstantSchema,
      updatedAt: InstantSchema,
      notificationIds: v.array(v.string()),
      versions: v.array(v.object({ from: DaySchema, ...schedule, itemCount: CountSchema })),
    })
  ),
  v.check((plans) => new Set(plans.map(({ id }) => id)).size === plans.length)
);

export const SessionSchema: v.GenericSchema<Session> = v.pipe(
  v.object({
    id: IdSchema,
    planId: IdSchema,
    date: DaySchema,
    status: v.picklist(['pending', 'done', 'skipped']),
    completedAt: v.nullable(InstantSchema),
    name: v.string(),
    time: ClockTimeSchema,
    itemCount: CountSchema,
    durationSec: SecondsSchema,
  }),
  v.check(({ id, planId, date }) => id === `${planId}_${date}`)
);

export const FavouritesSchema: v.GenericSchema<Favourite[]> = v.array(
  v.object({ poseId: IdSchema, addedAt: InstantSchema })
);

export const SettingsSchema: v.GenericSchema<Settings> = v.object({
  notificationsOn: v.boolean(),
  unit: v.picklist(['km', 'mi']),
  radiusKm: v.pipe(CountSchema, v.minValue(MIN_RADIUS_KM), v.maxValue(MAX_RADIUS_KM)),
  theme: v.picklist(['system', 'light', 'dark']),
  voice: v.picklist(['off', 'brief', 'full']),
  conditions: v.array(v.picklist(CONDITIONS)),
  hidePosesToAvoid: v.boolean(),
});

export const NewsItemsSchema: v.GenericSchema<NewsItem[]> = v.array(
  v.object({
    id: IdSchema,
    topic: v.picklist(TOPICS),
    title: v.string(),
    link: v.string(),
    source: v.string(),
    publishedAt: InstantSchema,
    alsoIn: v.array(v.string()),
  })
);
