import { useEffect, useState } from 'react';
import { SECOND_MS } from '@dustline/core/time';
import { useApp } from './useApp';

const STEP_MS = 5 * SECOND_MS;

/** The time, for ages that must grow on the screen while nothing else changes. */
export function useNow(): number {
  const { phone, store } = useApp();
  const [now, setNow] = useState(phone.clock.now);
  useEffect(() => {
    const advance = (): unknown => store.getState().inFront && setNow(phone.clock.now());
    const stops = [phone.clock.every(STEP_MS, advance), store.subscribe(advance)];
    return () => stops.forEach((stop) => stop());
  }, [phone, store]);
  return now;
}
