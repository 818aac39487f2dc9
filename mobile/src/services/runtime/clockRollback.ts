/**
 * Each call says by how much the phone's clock has gone back since the call before. Moments that
 * are held by that clock must go back with it, or they would seem more recent than they are.
 */
export function measureRollback(now: () => number): () => number {
  let readAt = 0;
  return () => {
    const before = readAt;
    readAt = now();
    return Math.max(0, before - readAt);
  };
}
