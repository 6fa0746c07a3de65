import type { ReminderService } from '@/rules/reminders/types';

/** A browser cannot ring while its page is closed, so the web build schedules nothing. */
export const reminderService: ReminderService = {
  readPermission: async () => 'unsupported',
  askPermission: async () => 'unsupported',
  listPending: async () => [],
  schedule: async () => {},
  cancel: async () => {},
  listen: () => () => {},
  openSettings: async () => {},
};
