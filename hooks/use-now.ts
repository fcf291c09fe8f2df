import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';

/** Returns the clock's time, updated every `intervalMs` and on returning to the foreground. */
export function useNow(intervalMs: number = 30_000): number {
  const { clock, deviceStatus } = useDependencies();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = deviceStatus.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, deviceStatus, intervalMs]);

  return now;
}
