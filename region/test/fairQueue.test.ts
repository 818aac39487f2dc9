import { setImmediate as settled } from 'node:timers/promises';
import fc from 'fast-check';
import { CallerGone, FairQueue, type Caller } from '../src/fairQueue';

const ana = { network: 'hotel', riderId: 'ana' };
const ben = { network: 'hotel', riderId: 'ben' };
const cleo = { network: 'pass', riderId: 'cleo' };

/** A queue whose work runs until the test ends it. */
function watchedQueue(plan: object) {
  const queue = new FairQueue({ slots: 1, maxWaiting: 1000, ...plan });
  const running: (() => void)[] = [];
  const started: (string | undefined)[] = [];
  const refused: string[] = [];
  return {
    running,
    started,
    refused,
    async ask(caller: Caller | undefined, count = 1) {
      for (let i = 0; i < count; i++) {
        queue.enter(caller).then(
          (release) => running.push(release) && started.push(caller ? caller.riderId : 'server'),
          ({ code }) => refused.push(code),
        );
      }
      await settled();
    },
    async finishAll() {
      for (; running.length; await settled()) running.shift()!();
    },
  };
}

test('one rider gets two of ten slots, and the next rider starts at once', async () => {
  const { ask, started } = watchedQueue({ slots: 10 });
  await ask(ana, 30);
  await ask(ben);
  expect(started).toEqual(['ana', 'ana', 'ben']);
});

test('eight accounts leave room for their neighbour, and a hundred for another network', async () => {
  const { ask, started } = watchedQueue({ slots: 32, maxSlotsPerRider: 4 });
  const hog = (i: number) => ask({ network: 'hotel', riderId: `hog ${i}` }, 9);
  for (let i = 0; i < 8; i++) await hog(i);
  await ask(ben);
  for (let i = 8; i < 100; i++) await hog(i);
  await ask(cleo);
  expect(started.filter((id) => id === 'hog 0')).toHaveLength(4);
  expect(started).toEqual(expect.arrayContaining(['ben', 'cleo']));
});

test('brief work fills every slot', async () => {
  const { ask, started } = watchedQueue({ slots: 6, isBrief: true });
  await ask(ana, 30);
  expect(started).toHaveLength(6);
});

test('the server goes first, then networks take turns, and the riders on each', async () => {
  const { ask, started, finishAll } = watchedQueue({});
  for (const caller of [ana, ben, cleo]) await ask(caller, 3);
  await ask(undefined);
  await finishAll();
  expect(started.join(' ')).toBe('ana server cleo ben cleo ana cleo ben ana ben');
});

test('a rider who asks for too much is refused, and no other', async () => {
  const { ask, started, refused, finishAll } = watchedQueue({ maxWaiting: 100 });
  await ask(ana, 200);
  await ask(ben);
  await finishAll();
  expect(refused).toEqual(Array(179).fill('rate_limited'));
  expect(started[1]).toBe('ben');
});

test('a wait that is too long is refused, and takes no slot later', async () => {
  const queue = new FairQueue({ slots: 1, maxWaiting: 100, maxWaitMs: 1 });
  const release = await queue.enter(ana);
  await expect(queue.enter(ben)).rejects.toMatchObject({ code: 'unavailable' });
  release();
  expect(await queue.run(cleo, async () => 'done')).toBe('done');
});

test('whoever comes and goes, all who stay are served, within the slots, and none is lost', () => {
  const step = fc.record({
    network: fc.constantFrom('a', 'b', 'c'),
    riderId: fc.constantFrom('x', 'y', undefined),
    count: fc.integer({ min: 1, max: 6 }),
    leaves: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 12 }),
    fc.array(step),
    async (slots, steps) => {
      const { ask, running, started, refused, finishAll } = watchedQueue({ slots });
      for (const { count, leaves, ...caller } of steps) {
        const [gone, refusedBefore] = [new AbortController(), refused.length];
        await ask({ ...caller, signal: gone.signal }, count);
        expect(refused).toHaveLength(refusedBefore);
        expect(running.length).toBeLessThanOrEqual(slots);
        if (leaves) gone.abort();
        running.shift()?.();
        await settled();
      }
      await finishAll();
      expect(started.length + refused.length).toBe(steps.reduce((sum, s) => sum + s.count, 0));
      await ask(undefined, slots + 1);
      expect(running).toHaveLength(slots);
    },
  );
  return fc.assert(property, { seed: 6, numRuns: 60 });
});

describe('work asked for by one key', () => {
  const leaving = () => {
    const gone = new AbortController();
    return { ...ana, signal: gone.signal, leave: () => gone.abort() };
  };

  test('is done once for those who stay, and not at all if all have gone', async () => {
    const queue = new FairQueue({ slots: 1, maxWaiting: 100 });
    const release = await queue.enter(undefined);
    const work = jest.fn(async () => 'tile');
    const first = leaving();
    const outcomes = Promise.allSettled([
      queue.runOnce(first, 'abandoned', work),
      ...[first, ben, cleo].map((caller) => queue.runOnce(caller, 'wanted', work)),
    ]);
    first.leave();
    release();
    const [dropped, served] = [{ reason: expect.any(CallerGone) }, { value: 'tile' }];
    expect(await outcomes).toMatchObject([dropped, dropped, served, served]);
    expect(work).toHaveBeenCalledTimes(1);
  });

  test('is tried again after a failure', async () => {
    const queue = new FairQueue({ slots: 1, maxWaiting: 100 });
    const failing = queue.runOnce(ana, 'tile', () => Promise.reject(new Error('broken')));
    await expect(failing).rejects.toThrow('broken');
    expect(await queue.runOnce(ana, 'tile', async () => 'tile')).toBe('tile');
  });
});
