import { useEffect, useEffectEvent, useState } from 'react';
import { useSessionStore } from '../stores/sessionStore';
import { explainError, remedyFor, type Remedy } from '../utils/errors';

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

/** Loads a value, and again whenever `key` changes or the rider signs in again. */
export function useLoaded<Value>(key: string, load: () => Promise<Value>): Loaded<Value> {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value>>({});
  const request = `${attempt} ${key}`;
  const loadLatest = useEffectEvent(load);
  useEffect(() => {
    let current = true;
    loadLatest().then(
      (value) => current && setOutcome({ request, value }),
      (failure) => {
        const error = explainError(failure);
        if (current)
          setOutcome(({ value }) => ({ request, value, error, remedy: remedyFor(failure) }));
      },
    );
    return () => {
      current = false;
    };
  }, [request]);
  useEffect(
    () =>
      useSessionStore.subscribe(({ token }, before) => {
        if (token && token !== before.token) setAttempt((last) => last + 1);
      }),
    [],
  );
  const loading = outcome.request !== request;
  return {
    value: outcome.value,
    loading,
    error: loading ? undefined : outcome.error,
    remedy: outcome.remedy ?? 'retry',
    retry: () => setAttempt(attempt + 1),
  };
}
