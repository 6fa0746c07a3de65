import type { ReminderService, SystemPermission } from '@/rules/reminders/types';

const UNSUPPORTED: SystemPermission = { status: 'unsupported', canAsk: false };

/** A browser cannot ring while its page is closed, so the web build schedules nothing. */
export const reminderService: ReminderService = {
  readPermission: async () => UNSUPPORTED,
  askPermission: async () => UNSUPPORTED,
  listPending: async () => [],
  schedule: async () => {},
  cancel: async () => {},
  listen: () => () => {},
  openSettings: async () => {},
};
