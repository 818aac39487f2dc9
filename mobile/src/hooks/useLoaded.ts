import { useEffect, useEffectEvent, useState } from 'react';
import { explainError, remedyFor, type Remedy } from '../utils/errors';
import { usePhone } from './useApp';
import { useFeature } from './useSession';

export interface Loaded<Value> {
  /** The last value that loaded. It stays while a newer one is on its way, or fails. */
  value?: Value;
  loading: boolean;
  error?: string;
  remedy: Remedy;
  retry: () => void;
}

type Outcome<Value> = Pick<Loaded<Value>, 'value' | 'error'> & {
  request?: string;
  remedy?: Remedy;
};

/** Loads a value, and again whenever `key` changes or the rider signs in again. Long work can stop at the signal. */
export function useLoaded<Value>(
  key: string,
  load: (signal: AbortSignal) => Promise<Value>,
): Loaded<Value> {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value>>({});
  const phone = usePhone();
  const request = `${attempt} ${useFeature('net', ({ token }) => token)} ${key}`;
  const loadLatest = useEffectEvent(load);
  useEffect(() => {
    const wanted = new AbortController();
    const { signal } = wanted;
    loadLatest(signal).then(
      (value) => signal.aborted || setOutcome({ request, value }),
      (failure) => {
        const error = explainError(failure, phone);
        if (!signal.aborted)
          setOutcome(({ value }) => ({ request, value, error, remedy: remedyFor(failure) }));
      },
    );
    return () => wanted.abort();
  }, [request, phone]);
  const loading = outcome.request !== request;
  return {
    value: outcome.value,
    loading,
    error: loading ? undefined : outcome.error,
    remedy: outcome.remedy ?? 'retry',
    retry: () => setAttempt(attempt + 1),
  };
}
