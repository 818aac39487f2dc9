import { useRef, useState } from 'react';
import { explainError } from '../utils/errors';

export interface Action<Input extends unknown[]> {
  run: (...input: Input) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, to show inline. */
  error?: string;
}

/** Runs work for a control, once at a time. */
export function useAction<Input extends unknown[]>(
  work: (...input: Input) => Promise<unknown>,
): Action<Input> {
  const [outcome, setOutcome] = useState<Omit<Action<Input>, 'run'>>({ busy: false });
  const running = useRef(false);
  const run = async (...input: Input): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setOutcome({ busy: true });
    const error = await work(...input).then(() => undefined, explainError);
    running.current = false;
    setOutcome({ busy: false, error });
  };
  return { run, ...outcome };
}
