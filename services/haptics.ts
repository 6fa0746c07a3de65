import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A device that cannot vibrate loses nothing, so a failure is not reported. */
export function confirmByTouch(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
