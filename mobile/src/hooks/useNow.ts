import { useEffect, useState } from 'react';
import { SECOND_MS } from '@dustline/core/time';

const STEP_MS = 5 * SECOND_MS;

/** The time, for ages that must grow on the screen while nothing else changes. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), STEP_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
