import type { Fix } from '../geo/fix';
import { eleSchema } from '../schemas/common';
import { journalAt, type Checkpoint } from './checkpoint';
import { Recorder, type RecorderEvent, type RecorderState } from './recorder';

const FORMAT = 1;

type Header = [format: number, id: string, startedAt: number];
type StateRow = [row: number, state: RecorderState, at: number];
type FixRow = [
  row: number,
  t: number,
  lat: number,
  lon: number,
  accuracyM: number,
  ele: number | null,
  speedKmh: number | null,
];

/** A journal is a header and then numbered rows. One that was written twice counts once. */
export type JournalRow = Header | StateRow | FixRow;

export interface Journal {
  recorder: Recorder;
  rowCount: number;
  /** How many of the track's first points are only on the disk. */
  missingPoints?: number;
}

const rounded = (value: number, digits: number): number => Number(value.toFixed(digits));

const fixRow = (
  row: number,
  { t, lat, lon, accuracyM, ele = NaN, speedKmh = NaN }: Fix,
): FixRow => [
  row,
  Math.round(t),
  rounded(lat, 7),
  rounded(lon, 7),
  rounded(accuracyM, 2),
  eleSchema.safeParse(ele).success ? rounded(ele, 1) : null,
  speedKmh >= 0 && speedKmh < 1000 ? rounded(speedKmh, 1) : null,
];

function eventOf(row: StateRow | FixRow): RecorderEvent {
  if (row.length === 3) return { state: row[1], at: row[2] };
  const [, t, lat, lon, accuracyM, ele, speedKmh] = row;
  return {
    fix: { t, lat, lon, accuracyM, ele: ele ?? undefined, speedKmh: speedKmh ?? undefined },
  };
}

const isHeader = (row: JournalRow): row is Header =>
  row.length === 3 && !['recording', 'paused', 'stopped'].includes(row[1]);

export const isOfLaterFormat = (row: JournalRow): boolean => isHeader(row) && row[0] !== FORMAT;

export const journalHeader = ({ id, startedAt }: Recorder): JournalRow => [FORMAT, id, startedAt];

/** Applies an event just as a replay will, and returns the row to append. */
export function recordEvent(journal: Journal, event: RecorderEvent): JournalRow {
  const number = ++journal.rowCount;
  const row: StateRow | FixRow =
    'fix' in event ? fixRow(number, event.fix) : [number, event.state, event.at];
  journal.recorder.apply(eventOf(row));
  return row;
}

/** Rebuilds a recording from as much of its journal as was written since the checkpoint, if any. */
export function replayJournal(rows: JournalRow[], checkpoint?: Checkpoint): Journal | undefined {
  let journal = checkpoint && journalAt(checkpoint);
  for (const row of rows) {
    if (isHeader(row)) {
      const [, id, startedAt] = row;
      journal ??= { recorder: new Recorder(id, startedAt), rowCount: 0 };
    } else if (journal && row[0] > journal.rowCount) {
      journal.rowCount = row[0];
      journal.recorder.apply(eventOf(row));
    }
  }
  return journal;
}
