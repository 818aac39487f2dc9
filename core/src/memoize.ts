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
