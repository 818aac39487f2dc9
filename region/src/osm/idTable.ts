import { readSync } from 'node:fs';
import type { StepName } from '../building/progress';
import { readSpans, sharedNumbers, spill, type Scratch, type Span } from '../building/scratch';
import type { Builder, Workplace } from '../building/task';
import { lastAtMost, sortedIds } from './sortedIds';

// A page is its rows' ids, and then each row's precedence, latitude and longitude.
const PAGE_ROWS = 64;
const FIELDS = 3;
const PAGE_INTS = PAGE_ROWS * (2 + FIELDS);
const PAGE_FLOATS = PAGE_INTS / 2;
const PAGE_BYTES = PAGE_INTS * 4;
const CACHED_PAGES = 8192;
const PAGES_PER_MERGE = 4096;

/** Elements of one type, in any order. Of those with one id, the highest precedence is kept. */
export class IdRows {
  readonly ids: number[] = [];
  readonly fields: number[] = [];

  add(id: number, precedence: number, latSteps = 0, lonSteps = 0): void {
    this.ids.push(id);
    this.fields.push(precedence, latSteps, lonSteps);
  }
}

/** Rows in order of id, in pages that follow each other in the scratch file. */
export interface Run {
  at: number;
  pageFirstId: Float64Array;
  lastId: number;
}

/** Every node, way or relation of all the extracts, once. Only its pages' places are in memory. */
export interface IdTable {
  pageFirstId: Float64Array;
  pageAt: Float64Array;
}

export const rowCountOf = ({ pageAt }: IdTable): number => pageAt.length * PAGE_ROWS;

const fieldsAt = (page: number, place: number): number =>
  page * PAGE_INTS + 2 * PAGE_ROWS + place * FIELDS;

/** Gives one run, or none for no rows. */
export function spillRun(scratch: Scratch, { ids, fields }: IdRows): Run[] {
  if (ids.length === 0) return [];
  const sorted = sortedIds([ids]);
  const pageCount = Math.ceil(sorted.length / PAGE_ROWS);
  const ints = new Int32Array(pageCount * PAGE_INTS);
  const floats = new Float64Array(ints.buffer);
  floats.subarray((pageCount - 1) * PAGE_FLOATS).fill(Infinity, 0, PAGE_ROWS);
  for (let i = 0, row = 0; i < ids.length; i++, row++) {
    if (row === sorted.length || sorted[row] !== ids[i]) row = lastAtMost(sorted, ids[i]);
    const page = Math.floor(row / PAGE_ROWS);
    const at = fieldsAt(page, row % PAGE_ROWS);
    if (fields[i * FIELDS] < ints[at]) continue;
    floats[page * PAGE_FLOATS + (row % PAGE_ROWS)] = ids[i];
    for (let field = 0; field < FIELDS; field++) ints[at + field] = fields[i * FIELDS + field];
  }
  const [at] = spill(scratch, new Uint8Array(ints.buffer));
  const pageFirstId = new Float64Array(pageCount).map((_, page) => sorted[page * PAGE_ROWS]);
  return [{ at, pageFirstId, lastId: sorted[sorted.length - 1] }];
}

interface IdRange {
  fromId: number;
  /** Not included. */
  toId: number;
  pages: Span[];
}

export function mergeRuns({ scratch }: Workplace, { fromId, toId, pages }: IdRange): Run[] {
  const { buffer } = readSpans(scratch, pages);
  const [floats, ints] = [new Float64Array(buffer), new Int32Array(buffer)];
  const rows = new IdRows();
  for (let page = 0; page < ints.length / PAGE_INTS; page++) {
    for (let place = 0; place < PAGE_ROWS; place++) {
      const id = floats[page * PAGE_FLOATS + place];
      const at = fieldsAt(page, place);
      if (id >= fromId && id < toId) rows.add(id, ints[at], ints[at + 1], ints[at + 2]);
    }
  }
  return spillRun(scratch, rows);
}

function rangesOver(runs: Run[]): IdRange[] {
  const starts = sortedIds(runs.map(({ pageFirstId }) => pageFirstId)).filter(
    (_, i) => i % PAGES_PER_MERGE === 0,
  );
  return Array.from(starts, (fromId, i) => {
    const toId = starts[i + 1] ?? Infinity;
    const pages = runs
      .filter(({ pageFirstId, lastId }) => pageFirstId[0] < toId && lastId >= fromId)
      .map(({ at, pageFirstId }): Span => {
        const first = Math.max(0, lastAtMost(pageFirstId, fromId));
        return [at + first * PAGE_BYTES, (lastAtMost(pageFirstId, toId) + 1 - first) * PAGE_BYTES];
      });
    return { fromId, toId, pages };
  });
}

/** The runs of one sorted extract follow each other already. Those of several must be merged. */
export async function tableOf(builder: Builder, step: StepName, given: Run[]): Promise<IdTable> {
  let runs = given.toSorted((a, b) => a.pageFirstId[0] - b.pageFirstId[0]);
  const overlap = runs.some((run, i) => i > 0 && run.pageFirstId[0] <= runs[i - 1].lastId);
  const merged = await builder.run(step, mergeRuns, overlap ? rangesOver(runs) : []);
  if (overlap) runs = merged.flat();

  const pageCount = runs.reduce((sum, { pageFirstId }) => sum + pageFirstId.length, 0);
  const table = { pageFirstId: sharedNumbers(pageCount), pageAt: sharedNumbers(pageCount) };
  let page = 0;
  for (const { at, pageFirstId } of runs) {
    table.pageFirstId.set(pageFirstId, page);
    for (let i = 0; i < pageFirstId.length; i++) table.pageAt[page++] = at + i * PAGE_BYTES;
  }
  return table;
}

/** Looks ids up. A find is read from its fields, since there are hundreds of millions of them. */
export class IdFinder {
  /** Each id has its own, below the table's row count. */
  row = 0;
  precedence = 0;
  latSteps = 0;
  lonSteps = 0;
  private readonly ints = new Int32Array(CACHED_PAGES * PAGE_INTS);
  private readonly floats = new Float64Array(this.ints.buffer);
  private readonly slotPage = new Int32Array(CACHED_PAGES).fill(-1);
  private page = 0;

  constructor(
    private readonly scratch: Scratch,
    private readonly table: IdTable,
  ) {}

  find(id: number): boolean {
    const { pageFirstId, pageAt } = this.table;
    const { ints, floats } = this;
    let { page } = this;
    // The nodes of a way were mostly made together, and so are on one page.
    if (!(id >= pageFirstId[page] && page + 1 < pageAt.length && id < pageFirstId[page + 1])) {
      page = lastAtMost(pageFirstId, id);
      if (page < 0) return false;
      this.page = page;
    }
    const slot = page % CACHED_PAGES;
    if (this.slotPage[slot] !== page) {
      readSync(this.scratch.file, ints, slot * PAGE_BYTES, PAGE_BYTES, pageAt[page]);
      this.slotPage[slot] = page;
    }
    const first = slot * PAGE_FLOATS;
    const place = lastAtMost(floats, id, first, first + PAGE_ROWS) - first;
    if (floats[first + place] !== id) return false;
    const at = fieldsAt(slot, place);
    this.row = page * PAGE_ROWS + place;
    this.precedence = ints[at];
    this.latSteps = ints[at + 1];
    this.lonSteps = ints[at + 2];
    return true;
  }

  /** Whether this is the copy of an element that counts, among those of all the extracts. */
  isKept(id: number, precedence: number): boolean {
    return this.find(id) && this.precedence === precedence;
  }
}
