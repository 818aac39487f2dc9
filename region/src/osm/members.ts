import { PbfWriter } from 'pbf';
import { readSpans, sharedNumbers, spill, type Scratch, type Span } from '../building/scratch';
import type { MemberWays, OsmWay } from '../sources';
import { readRecords, writeWay } from './elementRecords';
import { placeOf, sortedIds } from './sortedIds';

/** Where in the scratch file each way lies that a relation names. All threads fill it in. */
export interface MemberTable {
  ids: Float64Array;
  at: Float64Array;
  bytes: Float64Array;
}

export function emptyMemberTable(wayIds: Float64Array[]): MemberTable {
  const sorted = sortedIds(wayIds);
  const [ids, at, bytes] = [0, 1, 2].map(() => sharedNumbers(sorted.length));
  ids.set(sorted);
  return { ids, at, bytes };
}

export class MemberWriter {
  private readonly pbf = new PbfWriter();
  private readonly rows: number[] = [];

  constructor(private readonly table: MemberTable) {}

  /** Keeps the pieces of a way, if a relation names it. */
  offer(id: number, pieces: OsmWay[]): void {
    const { table, pbf } = this;
    const row = placeOf(table.ids, id);
    if (row < 0) return;
    this.rows.push(row);
    table.at[row] = pbf.pos;
    for (const piece of pieces) writeWay(pbf, piece);
    table.bytes[row] = pbf.pos - table.at[row];
  }

  spillTo(scratch: Scratch): void {
    const [at] = spill(scratch, this.pbf.finish());
    for (const row of this.rows) this.table.at[row] += at;
  }
}

export const memberWayFinder =
  (scratch: Scratch, { ids, at, bytes }: MemberTable): MemberWays =>
  (members) => {
    const rows = members.map(({ type, ref }) => (type === 'way' ? placeOf(ids, ref) : -1));
    const found = [...new Set(rows)].filter((row) => row >= 0 && bytes[row] > 0);
    const spans = found.map((row): Span => [at[row], bytes[row]]);
    return readRecords(readSpans(scratch, spans)).ways;
  };
