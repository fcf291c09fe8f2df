import { createNotifications, type LocalNotification } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.requireMock('expo-notifications');
const pendingTriggers = new Map<string, unknown>();

function createGroup(idPrefix: string, triggers: Record<string, LocalNotification['trigger']>) {
  const notifications = Object.entries(triggers).map(([id, trigger]) => ({
    id,
    trigger,
    title: 'Title',
    body: 'Body',
  }));
  return { idPrefix, channelName: 'Reminders', notifications };
}

function createResponse(identifier: string) {
  return { notification: { request: { identifier } } };
}

beforeEach(() => {
  Object.values(expo)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  pendingTriggers.clear();
  expo.scheduleNotificationAsync.mockImplementation(
    async ({ identifier, trigger }: { identifier: string; trigger: unknown }) =>
      pendingTriggers.set(identifier, trigger),
  );
  expo.cancelScheduledNotificationAsync.mockImplementation(async (id: string) =>
    pendingTriggers.delete(id),
  );
  expo.cancelAllScheduledNotificationsAsync.mockImplementation(async () => pendingTriggers.clear());
  expo.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    [...pendingTriggers.keys()].map((identifier) => ({ identifier })),
  );
});

it('keeps one daily trigger when its time changes across restarts', async () => {
  for (const dailyTime of ['20:00', '21:05', '21:05']) {
    await createNotifications().replaceGroup(createGroup('daily', { daily: { dailyTime } }));
  }

  expect([...pendingTriggers]).toEqual([
    ['daily', { type: 'daily', channelId: 'reminders', hour: 21, minute: 5 }],
  ]);
});

it('schedules an instant as a date trigger', async () => {
  await createNotifications().replaceGroup(
    createGroup('session-', { 'session-a': { instant: 5000 } }),
  );

  expect(pendingTriggers.get('session-a')).toEqual({
    type: 'date',
    channelId: 'reminders',
    date: 5000,
  });
});

it('cancels only the obsolete notifications of the replaced group', async () => {
  for (const id of ['daily', 'session-a', 'session-b']) pendingTriggers.set(id, {});

  await createNotifications().replaceGroup(
    createGroup('session-', { 'session-b': { instant: 5000 } }),
  );

  expect([...pendingTriggers.keys()]).toEqual(['daily', 'session-b']);
});

it('leaves nothing pending when removeAll follows an unfinished replaceGroup', async () => {
  const notifications = createNotifications();

  await Promise.all([
    notifications.replaceGroup(createGroup('daily', { daily: { dailyTime: '20:00' } })),
    notifications.removeAll(),
  ]);

  expect(pendingTriggers.size).toBe(0);
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  expo.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(expected);
});

it('creates the channel before it requests permission', async () => {
  const calls: string[] = [];
  expo.setNotificationChannelAsync.mockImplementation((_: string, { name }: { name: string }) =>
    calls.push(name),
  );
  expo.requestPermissionsAsync.mockImplementation(() => calls.push('request'));

  await createNotifications().requestPermission('Reminders');

  expect(calls).toEqual(['Reminders', 'request']);
});

it('reports the tap that launched the app and then later taps', () => {
  const listener = jest.fn();
  expo.getLastNotificationResponse.mockReturnValue(createResponse('daily'));

  createNotifications().subscribeToTaps(listener);
  expo.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse('session-a'));

  expect(listener.mock.calls).toEqual([['daily'], ['session-a']]);
});

it('reports a launch tap to the first subscriber only', () => {
  const listener = jest.fn();
  expo.getLastNotificationResponse.mockReturnValue(createResponse('daily'));
  expo.clearLastNotificationResponse.mockImplementation(() =>
    expo.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifications = createNotifications();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
