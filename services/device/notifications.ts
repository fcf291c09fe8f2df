import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { TaskQueue } from '../task-queue';

export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Every day at the local `HH:mm`, or once at an instant. */
  trigger: { dailyTime: string } | { instant: number };
}

export interface NotificationGroup {
  /** Starts the id of each of `notifications`. */
  idPrefix: string;
  /** The name that Android's system settings show. */
  channelName: string;
  notifications: LocalNotification[];
}

/** Local notifications. Changes take effect in the order of the calls. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<void>;
  /** Makes `notifications` the only pending ones with `idPrefix`. */
  replaceGroup(group: NotificationGroup): Promise<void>;
  /** Removes the pending and the delivered notifications, and any tap not yet reported. */
  removeAll(): Promise<void>;
  /** Reports the id of each tapped notification once, starting with one that launched the app. */
  subscribeToTaps(listener: (id: string) => void): () => void;
}

const CHANNEL_ID = 'reminders';

function createChannel(name: string): Promise<unknown> {
  return setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
}

function toTriggerInput({ trigger }: LocalNotification): NotificationTriggerInput {
  if ('instant' in trigger) {
    return {
      type: SchedulableTriggerInputTypes.DATE,
      channelId: CHANNEL_ID,
      date: trigger.instant,
    };
  }
  const [hour = 0, minute = 0] = trigger.dailyTime.split(':').map(Number);
  return { type: SchedulableTriggerInputTypes.DAILY, channelId: CHANNEL_ID, hour, minute };
}

async function replaceGroup(group: NotificationGroup): Promise<void> {
  const { idPrefix, channelName, notifications } = group;
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    const isObsolete =
      identifier.startsWith(idPrefix) && !notifications.some(({ id }) => id === identifier);
    if (isObsolete) await cancelScheduledNotificationAsync(identifier);
  }
  if (notifications.length > 0) await createChannel(channelName);
  for (const notification of notifications) {
    // Both systems replace a pending notification that has the same identifier.
    await scheduleNotificationAsync({
      identifier: notification.id,
      content: { title: notification.title, body: notification.body, sound: true },
      trigger: toTriggerInput(notification),
    });
  }
}

export function createNotifications(): Notifications {
  const queue = new TaskQueue();
  // Without a handler, a notification that is due while the app is in front is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // Android 13 reports the status `denied` before the first request, so `canAskAgain` decides.
      const { status, canAskAgain } = await getPermissionsAsync();
      if (status === 'granted') return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission(channelName) {
      // Android shows its prompt only once a channel exists.
      await createChannel(channelName);
      await requestPermissionsAsync();
    },
    replaceGroup: (group) => queue.run(() => replaceGroup(group)),
    removeAll: () =>
      queue.run(async () => {
        clearLastNotificationResponse();
        await cancelAllScheduledNotificationsAsync();
        await dismissAllNotificationsAsync();
      }),
    subscribeToTaps(listener) {
      const reportTap = (response: NotificationResponse): void => {
        clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      };
      const subscription = addNotificationResponseReceivedListener(reportTap);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
