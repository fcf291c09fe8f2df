import type { Notifications } from '@/services/device/notifications';
import { FakeNotifications } from '@/test/fakes/notifications';

/** Shows nothing. `localStorage.notifications = 'denied'` and a reload deny the permission. */
export function createPreviewNotifications(): Notifications {
  const notifications = new FakeNotifications();
  if (localStorage.getItem('notifications') === 'denied') notifications.permission = 'denied';
  return notifications;
}
