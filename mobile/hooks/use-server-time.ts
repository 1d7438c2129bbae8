import { SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { useEffect, useState } from 'react';

import { useAppSelector } from '@/lib/store/store-hooks';

function readClock(clockOffsetMs: number): { time: number; clockOffsetMs: number } {
  return { time: Date.now() + clockOffsetMs, clockOffsetMs };
}

/** Epoch milliseconds on the server's clock. Re-renders the caller every `intervalMs`. */
export function useServerTime(intervalMs: number = 30 * SECOND_MS): number {
  const clockOffsetMs = useAppSelector((state) => state.preferences.clockOffsetMs);
  const [reading, setReading] = useState(() => readClock(clockOffsetMs));

  useEffect(() => {
    const delayMs = reading.clockOffsetMs === clockOffsetMs ? intervalMs : 0;
    const timer = setTimeout(() => setReading(readClock(clockOffsetMs)), delayMs);
    return () => clearTimeout(timer);
  }, [reading, clockOffsetMs, intervalMs]);

  return reading.time;
}
