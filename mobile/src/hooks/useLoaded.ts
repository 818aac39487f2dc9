import { useEffect, useEffectEvent, useState } from 'react';
import { explainError } from '../utils/errors';

export interface Loaded<Value> {
  /** The last value that loaded. It stays while a newer one is on its way, or fails. */
  value?: Value;
  loading: boolean;
  error?: string;
  retry: () => void;
}

/** Loads a value, and again whenever `key` changes. */
export function useLoaded<Value>(key: string, load: () => Promise<Value>): Loaded<Value> {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ request?: string; value?: Value; error?: string }>({});
  const request = `${attempt} ${key}`;
  const loadLatest = useEffectEvent(load);
  useEffect(() => {
    let current = true;
    loadLatest().then(
      (value) => current && setOutcome({ request, value }),
      (failure) => {
        const error = explainError(failure);
        if (current) setOutcome(({ value }) => ({ request, value, error }));
      },
    );
    return () => {
      current = false;
    };
  }, [request]);
  const loading = outcome.request !== request;
  return {
    value: outcome.value,
    loading,
    error: loading ? undefined : outcome.error,
    retry: () => setAttempt(attempt + 1),
  };
}
