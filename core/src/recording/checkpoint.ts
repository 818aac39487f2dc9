import type { TrackPoint } from '../schemas/trip';
import type { Journal } from './journal';
import { Recorder } from './recorder';

/** A recording as it stood after some rows, so that a restart need not replay them. */
export interface Checkpoint {
  rowCount: number;
  /** The track from its point of this index on. */
  firstPoint: number;
  points: TrackPoint[];
  /** The fields of the recorder and of each stage. Renaming one changes this format. */
  stages: object[];
}

const stagesOf = (recorder: Recorder): object[] => [
  recorder,
  recorder.outliers,
  recorder.smoother,
  recorder.stops,
  recorder.track,
];

/** It shares arrays with the recorder, so it must be stored before the next event. */
export function checkpointOf(
  { recorder, rowCount, missingPoints = 0 }: Journal,
  firstPoint: number,
): Checkpoint {
  const { points } = recorder.track;
  const apart = [points, ...stagesOf(recorder)];
  const stages = stagesOf(recorder).map((stage) =>
    Object.fromEntries(Object.entries(stage).filter(([, value]) => !apart.includes(value))),
  );
  return { rowCount, firstPoint, points: points.slice(firstPoint - missingPoints), stages };
}

/** All that it takes to carry on. */
export const withLastPoint = (checkpoint: Checkpoint): Checkpoint => ({
  ...checkpoint,
  firstPoint: checkpoint.firstPoint + Math.max(0, checkpoint.points.length - 1),
  points: checkpoint.points.slice(-1),
});

export function journalAt({ rowCount, firstPoint, points, stages }: Checkpoint): Journal {
  const recorder = new Recorder('', 0);
  stagesOf(recorder).forEach((stage, i) => Object.assign(stage, stages[i]));
  recorder.track.points = points;
  return { recorder, rowCount, missingPoints: firstPoint };
}

/** Gives a journal that began at a checkpoint the points that came before. */
export function addEarlierPoints(journal: Journal, checkpoints: Checkpoint[]): void {
  const { recorder, missingPoints = 0 } = journal;
  const known: TrackPoint[] = [];
  for (const { firstPoint, points } of checkpoints)
    points.forEach((point, i) => (known[firstPoint + i] = point));
  const earlier = known.slice(0, missingPoints).filter(Boolean);
  if (earlier.length > 0) recorder.track.points = earlier.concat(recorder.track.points);
  journal.missingPoints = missingPoints - earlier.length;
}
