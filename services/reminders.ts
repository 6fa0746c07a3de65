import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { momentOf, weekdayOf } from '@/rules/days';
import type { Reminder, ReminderService } from '@/rules/reminders/types';

const CHANNEL_ID = 'practice-reminders';

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Practice reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toTrigger({ day, time, isWeekly }: Reminder): Notifications.NotificationTriggerInput {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (!isWeekly) return { type: DATE, date: momentOf(day, time), channelId: CHANNEL_ID };
  const [hour, minute] = time.split(':').map(Number);
  // The library's week starts with Sunday as 1.
  return { type: WEEKLY, weekday: (weekdayOf(day) % 7) + 1, hour, minute, channelId: CHANNEL_ID };
}

export const reminderService: ReminderService = {
  async readPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (Platform.OS !== 'android' || status === 'granted' || !canAskAgain) return status;
    // Android 13 says "denied" before it has asked. Asking makes the channel, so that tells.
    const hasAsked = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
    return hasAsked ? 'denied' : 'undetermined';
  },

  async askPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await ensureChannel();
    const request = { ios: { allowAlert: true, allowSound: true }, android: {} };
    return (await Notifications.requestPermissionsAsync(request)).status;
  },

  async listPending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      fingerprint: String(content.data?.fingerprint),
    }));
  },

  async schedule(reminder) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: reminder.id,
      content: { body: reminder.text, sound: true, data: { fingerprint: reminder.fingerprint } },
      trigger: toTrigger(reminder),
    });
  },

  cancel(id) {
    return Notifications.cancelScheduledNotificationAsync(id);
  },

  listen(onTap) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    let lastTap: string | undefined;
    const report = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      const { date, request } = notification;
      // A cold start can deliver one tap both ways. Next week's has the same id but a new date.
      const tap = `${request.identifier} ${date}`;
      if (tap === lastTap) return;
      lastTap = tap;
      // iOS gives seconds and Android milliseconds.
      const rangAt = new Date(Platform.OS === 'ios' ? date * 1000 : date);
      onTap({ reminderId: request.identifier, rangAt });
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) report(launchedBy);
    return () => subscription.remove();
  },

  openSettings() {
    return Linking.openSettings();
  },
};
