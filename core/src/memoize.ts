import { finish, type Steps } from './steps';

/** Works a result out once for each object, which must not change, and keeps it no longer. */
export function memoize<Input extends object, Result>(
  work: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    if (!results.has(input)) results.set(input, work(input));
    return results.get(input) as Result;
  };
}

interface MemoizedSteps<Input, Result> {
  (input: Input): Result;
  inSteps(input: Input): Steps<Result>;
}

/** The same for long work. Once it has been done `inSteps`, a plain call costs nothing. */
export function memoizeSteps<Input extends object, Result extends object | string>(
  work: (input: Input) => Steps<Result>,
): MemoizedSteps<Input, Result> {
  const results = new WeakMap<Input, Result>();
  function* inSteps(input: Input): Steps<Result> {
    const result = results.get(input) ?? (yield* work(input));
    // Another caller may have finished meanwhile, and both must hold the same object.
    if (!results.has(input)) results.set(input, result);
    return results.get(input) as Result;
  }
  return Object.assign((input: Input) => results.get(input) ?? finish(inSteps(input)), { inSteps });
}
