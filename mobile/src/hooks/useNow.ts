import { useEffect, useState } from 'react';
import { SECOND_MS } from '@dustline/core/time';
import { useDisplayStore } from '../stores/displayStore';

const STEP_MS = 5 * SECOND_MS;

/** The time, for ages that must grow on the screen while nothing else changes. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const advance = (): void => {
      if (useDisplayStore.getState().inFront) setNow(Date.now());
    };
    const timer = setInterval(advance, STEP_MS);
    const unsubscribe = useDisplayStore.subscribe(advance);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
