import { disableNetwork, enableNetwork, onSnapshot } from 'firebase/firestore';
import { getDoc } from 'firebase/firestore/lite';
import { createStore } from 'zustand';

import { reconnectAfterOutages } from './connectivity';

jest.mock('firebase/firestore', () => ({
  doc: jest.fn(),
  onSnapshot: jest.fn(() => jest.fn()),
  disableNetwork: jest.fn(),
  enableNetwork: jest.fn(),
}));
jest.mock('firebase/firestore/lite', () => ({ doc: jest.fn(), getDoc: jest.fn() }));
jest.useFakeTimers();

function startOutage() {
  jest.clearAllMocks();
  jest.clearAllTimers();
  jest.mocked(getDoc).mockRejectedValue(new TypeError('fetch failed'));
  const deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  const unsubscribe = reconnectAfterOutages({ firebase: {}, deviceStatus, uid: 'user' });
  const [[, , observer]] = jest.mocked(onSnapshot).mock.calls;
  observer.next({ metadata: { fromCache: true } });
  return { deviceStatus, observer, unsubscribe };
}

it('reconnects within 3 seconds of the return of the server', async () => {
  startOutage();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(disableNetwork).not.toHaveBeenCalled();

  jest.mocked(getDoc).mockResolvedValue({});
  await jest.advanceTimersByTimeAsync(3000);

  expect(enableNetwork).toHaveBeenCalled();
});

it('restarts a connection that is slow to open only once', async () => {
  startOutage();
  jest.mocked(getDoc).mockResolvedValue({});

  await jest.advanceTimersByTimeAsync(60_000);

  expect(disableNetwork).toHaveBeenCalledTimes(1);
});

it.each([
  ['the SDK has reconnected', ({ observer }) => observer.next({ metadata: { fromCache: false } })],
  ['the app is backgrounded', ({ deviceStatus }) => deviceStatus.setState({ isForeground: false })],
  ['the phone is offline', ({ deviceStatus }) => deviceStatus.setState({ isOnline: false })],
  ['the account is closed', ({ unsubscribe }) => unsubscribe()],
])('sends no probe once %s', async (_title, changeState) => {
  changeState(startOutage());

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getDoc).not.toHaveBeenCalled();
});
