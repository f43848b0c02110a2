import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the server-corrected time, refreshed often enough for ages shown in minutes. */
export function useCurrentTimeMs(): number {
  const { clock } = useRuntime();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const interval = setInterval(() => setTimeMs(clock.getTimeMs()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return timeMs;
}
