import type { Fix } from '../geo/fix';
import { eleSchema } from '../schemas/common';
import { Recorder, type RecorderEvent, type RecorderState } from './recorder';

const FORMAT = 1;

/**
 * A journal is a header and then numbered rows, each a JSON array on a line of its own. A line
 * begins with its line break, so one that was cut short never spoils the next, and a row that
 * was written twice counts once.
 */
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

export interface Journal {
  recorder: Recorder;
  rowCount: number;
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

function parseLine<Row>(line: string): Row | undefined {
  try {
    return JSON.parse(line) as Row;
  } catch {
    return undefined;
  }
}

export const journalHeader = ({ id, startedAt }: Recorder): string =>
  JSON.stringify([FORMAT, id, startedAt] satisfies Header);

/** Applies an event just as a replay will, and returns the text to append. */
export function recordEvent(journal: Journal, event: RecorderEvent): string {
  const number = ++journal.rowCount;
  const row: StateRow | FixRow =
    'fix' in event ? fixRow(number, event.fix) : [number, event.state, event.at];
  journal.recorder.apply(eventOf(row));
  return `\n${JSON.stringify(row)}`;
}

/** Rebuilds a recording from as much of its journal as was written. */
export function replayJournal(text: string): Journal | undefined {
  const lines = text.split('\n');
  const header = parseLine<Header>(lines[0]);
  if (!header) return undefined;
  const [format, id, startedAt] = header;
  if (format !== FORMAT) throw new Error(`Journal format ${format} needs a newer Dustline.`);
  const journal = { recorder: new Recorder(id, startedAt), rowCount: 0 };
  for (const line of lines.slice(1)) {
    const row = parseLine<StateRow | FixRow>(line);
    if (!row || row[0] <= journal.rowCount) continue;
    journal.rowCount = row[0];
    journal.recorder.apply(eventOf(row));
  }
  return journal;
}
