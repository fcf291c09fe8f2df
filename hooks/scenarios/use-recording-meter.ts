import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';

const SAMPLE_INTERVAL_MS = 100;

interface MeterReading {
  level: number;
  durationMs: number;
}

const IDLE_READING: MeterReading = { level: 0, durationMs: 0 };

/** Samples the recording that began at `startedAt`, which is null while nothing is recorded. */
export function useRecordingMeter(startedAt: number | null): MeterReading {
  const { voiceRecorder, clock } = useDependencies();
  const [reading, setReading] = useState(IDLE_READING);

  useEffect(() => {
    if (startedAt === null) return;
    const timer = setInterval(
      () => setReading({ level: voiceRecorder.getLevel(), durationMs: clock.now() - startedAt }),
      SAMPLE_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      setReading(IDLE_READING);
    };
  }, [clock, startedAt, voiceRecorder]);

  return reading;
}
