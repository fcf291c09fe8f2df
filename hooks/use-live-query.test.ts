import { act, renderHook } from '@testing-library/react-native';

import { AppError } from '@/domain/app-error';
import type { Observer } from '@/services/firebase/listeners';

import { useLiveQuery } from './use-live-query';

jest.mock('@/contexts/account-context', () => ({ useAccount: () => ({}) }));
jest.mock('@/contexts/dependencies-context', () => ({ useIsOnline: () => true }));
jest.mock('./use-server-sync', () => ({ useHasSyncStarted: () => true }));

function renderLiveQuery() {
  const observers: Observer<string>[] = [];
  const unsubscribe = jest.fn();
  const { result } = renderHook(() =>
    useLiveQuery<string>('key', (_account, observer) => {
      observers.push(observer);
      return unsubscribe;
    }),
  );
  return { result, observers, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports the data of a new listener after a retry', () => {
  const { result, observers } = renderLiveQuery();
  act(() => observers[0].onError(new AppError('forbidden')));

  act(() => void result.current.refetch());
  act(() => observers[1].onData('recovered'));

  expect(result.current).toMatchObject({ data: 'recovered', error: null });
});

it('stops the previous listener on a retry', () => {
  const { result, unsubscribe } = renderLiveQuery();

  act(() => void result.current.refetch());

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it('reports an unreachable server after 15 seconds without a snapshot', () => {
  const { result } = renderLiveQuery();

  act(() => jest.advanceTimersByTime(15_000));

  expect(result.current.error).toMatchObject({ reason: 'unreachable' });
});

it('replaces the timeout error with a late snapshot', () => {
  const { result, observers } = renderLiveQuery();
  act(() => jest.advanceTimersByTime(15_000));

  act(() => observers[0].onData('late'));

  expect(result.current).toMatchObject({ data: 'late', error: null });
});
