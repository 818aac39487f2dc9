/** What the operator is told of each step, and the milliseconds that a core takes for an MB. */
const STEPS = {
  index: ['Reading the map', 'map', 50],
  mergeNodes: ['Merging the extracts', 'map', 20],
  mergeWays: ['Merging the extracts', 'map', 1],
  mergeRelations: ['Merging the extracts', 'map', 0],
  sortWays: ['Sorting the map by place', 'map', 120],
  sortRelations: ['Sorting the map by place', 'map', 4],
  edges: ['Shaping roads and tracks', 'map', 40],
  shapes: ['Preparing the map layers', 'map', 150],
  labels: ['Placing names', 'map', 110],
  graph: ['Joining roads and tracks', 'map', 40],
  world: ['Joining coasts and borders', 'map', 20],
  countries: ['Joining coasts and borders', 'map', 0],
  places: ['Listing places', 'map', 5],
  coverage: ['Outlining the region', 'map', 10],
  terrain: ['Shaping the terrain', 'elevation', 150],
  imagery: ['Copying the imagery', 'imagery', 100],
  seal: ['Sealing the pack', 'map', 10],
} as const;

export type StepName = keyof typeof STEPS;
export type SourceBytes = Record<(typeof STEPS)[StepName][1], number>;

export interface Progress {
  step: string;
  /** From 0 to 1. */
  done: number;
  /** Absent until enough is done to judge by. */
  secondsLeft?: number;
}

const LEAST_DONE_TO_JUDGE = 0.05;

/** The share of a whole build that a step is. */
export function shareOf(step: StepName, bytes: SourceBytes): number {
  const costOf = ([, source, rate]: (typeof STEPS)[StepName]): number => bytes[source] * rate;
  const total = Object.values(STEPS).reduce((sum, each) => sum + costOf(each), 0);
  return costOf(STEPS[step]) / (total || 1);
}

/** Of the steps that run side by side, it names the one that is listed first. */
export function progressOf(running: Set<StepName>, done: number, elapsedS: number): Progress {
  const step = (Object.keys(STEPS) as StepName[]).find((name) => running.has(name)) ?? 'seal';
  const secondsLeft = done < LEAST_DONE_TO_JUDGE ? undefined : (elapsedS * (1 - done)) / done;
  return { step: STEPS[step][0], done, secondsLeft };
}

export function describeProgress({ step, done, secondsLeft }: Progress): string {
  const start = `${Math.floor(done * 100)}%`.padStart(4) + `  ${step}`;
  if (secondsLeft === undefined) return start;
  const left =
    secondsLeft < 90
      ? `${Math.ceil(secondsLeft / 5) * 5} s`
      : `${Math.round(secondsLeft / 60)} min`;
  return `${start}, about ${left} left`;
}
