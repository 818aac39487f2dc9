import type { Steps } from '../../steps';
import { SUM } from './network';
import { lengthError, MOST_SHARED, TOLERANCE, type Wanted } from './score';
import type { Candidate, LoopSearch } from './search';

const MOST_LOOPS = 3;
/** For each loop on offer. A large network has good loops everywhere, so needs few sketches. */
const SKETCHES = { most: 20, work: 30_000, workWhileNoneFits: [220_000, 70_000, 50_000] };
const STEPS = { eachSketch: 2, whileNoneFits: 6, bestSketch: 12 };
/** Beyond these it is a ride round the block, or there and back, and no loop. */
const WORST = { error: 0.85, repeatedShare: 0.42 };
/** A loop that misses its length by more is offered only for want of any other. */
const FAR_OFF = 0.4;

/** The first two on offer are as asked even at this much worse a score. The third need not be. */
const FIT_BONUS = 0.8;

const shareOf = ({ sums }: Candidate, sum: number): number => sums[sum] / sums[SUM.lengthM];

/** Up to three loops that differ from each other, best first. */
export function* chooseLoops(search: LoopSearch, wanted: Wanted): Steps<Candidate[]> {
  const isWorthOffering = (loop: Candidate): boolean =>
    !loop.spur &&
    lengthError(loop.sums, wanted) <= WORST.error &&
    shareOf(loop, SUM.repeatedM) <= WORST.repeatedShare &&
    shareOf(loop, SUM.sharedM) <= MOST_SHARED;
  const fits = (loop: Candidate): boolean =>
    isWorthOffering(loop) &&
    Math.max(lengthError(loop.sums, wanted), shareOf(loop, SUM.repeatedM)) <= TOLERANCE;

  let pool: Candidate[] = [];
  function* polish(first: Candidate | undefined, steps: number): Steps<void> {
    for (let loop = first, step = 0; loop && step < steps; step++) {
      yield;
      const better = search.improve(loop);
      if (better) pool.push((loop = better));
    }
  }

  const chosen: Candidate[] = [];
  function bestOfPool(): Candidate | undefined {
    const bonus = chosen.length < MOST_LOOPS - 1 ? FIT_BONUS : 0;
    const rank = (loop: Candidate): number => loop.score - (fits(loop) ? bonus : 0);
    return pool.reduce((best, loop) => (rank(loop) < rank(best) ? loop : best), pool[0]);
  }

  for (let round = 0; round < MOST_LOOPS; round++) {
    search.work = 0;
    for (let i = 0; i < SKETCHES.most; i++) {
      if (search.work > (pool.some(fits) ? SKETCHES.work : SKETCHES.workWhileNoneFits[round]))
        break;
      yield;
      const sketch = search.sketch();
      if (sketch) pool.push(sketch);
      yield* polish(sketch, pool.some(fits) ? STEPS.eachSketch : STEPS.whileNoneFits);
    }
    yield* polish(bestOfPool(), STEPS.bestSketch);
    pool = pool.filter(isWorthOffering);
    const best = bestOfPool();
    if (!best) continue;
    chosen.push(best);
    search.keepAwayFrom(best.links);
    pool = pool.map(({ links }) => search.candidateOf(links));
  }

  // A later round may have found a better loop than the first did.
  const ownScore = ({ sums }: Candidate): number =>
    search.scoreOf(sums.slice().fill(0, SUM.sharedM));
  chosen.sort((a, b) => ownScore(a) - ownScore(b));
  // Beside a loop that fits, one that does not needs far better roads to earn its place.
  const fitting = chosen.filter(fits);
  const toBeat = fitting.length > 0 ? ownScore(fitting[0]) - FIT_BONUS / 3 : Infinity;
  const others = chosen.filter((loop) => ownScore(loop) < toBeat);
  return [...fitting, ...others].filter(
    ({ sums }, i) => i === 0 || lengthError(sums, wanted) <= FAR_OFF,
  );
}
