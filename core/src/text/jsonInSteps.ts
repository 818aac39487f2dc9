import type { Steps } from '../steps';

const ITEMS_AT_ONCE = 2000;

const isLong = (value: unknown): boolean =>
  Array.isArray(value)
    ? value.length > ITEMS_AT_ONCE
    : typeof value === 'object' && value !== null && Object.values(value).some(isLong);

function* jsonRuns(value: unknown): Generator<string, void> {
  if (!isLong(value)) {
    yield JSON.stringify(value);
  } else if (Array.isArray(value)) {
    for (let first = 0; first < value.length; first += ITEMS_AT_ONCE) {
      const run = JSON.stringify(value.slice(first, first + ITEMS_AT_ONCE));
      yield (first === 0 ? '[' : ',') + run.slice(1, -1);
    }
    yield ']';
  } else {
    const fields = Object.entries(value as object).filter(([, field]) => field !== undefined);
    for (const [i, [name, field]] of fields.entries()) {
      yield `${i === 0 ? '{' : ','}${JSON.stringify(name)}:`;
      yield* jsonRuns(field);
    }
    yield '}';
  }
}

/** What `JSON.stringify` gives for plain data, with its long lists written a run at a time. */
export function* jsonInSteps(
  value: unknown,
  escape = (json: string): string => json,
): Steps<string> {
  const runs: string[] = [];
  for (const run of jsonRuns(value)) {
    runs.push(escape(run));
    yield;
  }
  return runs.join('');
}
