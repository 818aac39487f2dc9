import { useRef, useState } from 'react';
import { explainError, remedyFor, type Remedy } from '../utils/errors';
import { usePhone } from './useApp';

interface Outcome {
  busy: boolean;
  /** Why the last run failed, to show inline. */
  error?: string;
  remedy?: Remedy;
}

export interface Action<Input extends unknown[]> extends Outcome {
  run: (...input: Input) => Promise<void>;
  /** Drops the error, once the rider has changed what it spoke of. */
  clearError: () => void;
}

/** Runs work for a control, once at a time. */
export function useAction<Input extends unknown[]>(
  work: (...input: Input) => Promise<unknown>,
): Action<Input> {
  const [outcome, setOutcome] = useState<Outcome>({ busy: false });
  const phone = usePhone();
  const running = useRef(false);
  const run = async (...input: Input): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setOutcome({ busy: true });
    const failure = await work(...input).then(
      () => undefined,
      (error) => ({ error: explainError(error, phone), remedy: remedyFor(error) }),
    );
    running.current = false;
    setOutcome({ busy: false, ...failure });
  };
  return { run, clearError: () => setOutcome(({ busy }) => ({ busy })), ...outcome };
}
