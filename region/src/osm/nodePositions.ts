// OpenStreetMap's own precision, at which a coordinate fits 32 bits.
const STEPS_PER_DEGREE = 1e7;
const SAMPLE_EVERY = 64;

function firstAtLeast(sorted: Float64Array, value: number, start: number, end: number): number {
  let low = start;
  for (let high = end; low < high;) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The position of every node by id, in 16 bytes each. Add them all before finding any. */
export class NodePositions {
  private ids = new Float64Array(1024);
  private steps = new Int32Array(2048);
  private count = 0;
  private sorted = true;
  private lastFound = 0;
  /** Ids at even steps, few enough to stay in the processor's cache while they are searched. */
  private samples = new Float64Array();

  add(id: number, lat: number, lon: number): void {
    if (this.count === this.ids.length) this.grow();
    const index = this.count++;
    if (index > 0 && id <= this.ids[index - 1]) this.sorted = false;
    this.ids[index] = id;
    this.steps[2 * index] = Math.round(lat * STEPS_PER_DEGREE);
    this.steps[2 * index + 1] = Math.round(lon * STEPS_PER_DEGREE);
  }

  /** Latitude and longitude of each node in turn; NaN for a node that the extract lacks. */
  coordinatesOf(nodeIds: Float64Array): Float64Array {
    if (this.samples.length === 0) this.index();
    const coordinates = new Float64Array(2 * nodeIds.length);
    for (let i = 0; i < nodeIds.length; i++) {
      const index = this.indexOf(nodeIds[i]);
      coordinates[2 * i] = index < 0 ? NaN : this.steps[2 * index] / STEPS_PER_DEGREE;
      coordinates[2 * i + 1] = index < 0 ? NaN : this.steps[2 * index + 1] / STEPS_PER_DEGREE;
    }
    return coordinates;
  }

  private indexOf(id: number): number {
    const { ids, lastFound, samples } = this;
    // The nodes of a way were mostly made together, and are no more places apart than their ids.
    const gap = id - ids[lastFound];
    const isNear = Math.abs(gap) < SAMPLE_EVERY;
    const start = isNear
      ? lastFound + Math.min(0, gap | 0)
      : (firstAtLeast(samples, id + 1, 0, samples.length) - 1) * SAMPLE_EVERY;
    const end = start + (isNear ? Math.abs(gap | 0) : SAMPLE_EVERY);
    const index = firstAtLeast(ids, id, Math.max(0, start), Math.min(this.count, end));
    return index < this.count && ids[index] === id ? (this.lastFound = index) : -1;
  }

  private index(): void {
    if (!this.sorted) this.sort();
    this.samples = new Float64Array(Math.ceil(this.count / SAMPLE_EVERY)).map(
      (_, i) => this.ids[i * SAMPLE_EVERY],
    );
  }

  private grow(): void {
    const { ids, steps } = this;
    this.ids = new Float64Array(2 * ids.length);
    this.ids.set(ids);
    this.steps = new Int32Array(2 * steps.length);
    this.steps.set(steps);
  }

  /** Editors and merging tools write nodes in any order, and some of them twice. */
  private sort(): void {
    const ids = this.ids.slice(0, this.count);
    const steps = this.steps.slice(0, 2 * this.count);
    this.count = 0;
    for (const from of Uint32Array.from(ids.keys()).sort((a, b) => ids[a] - ids[b])) {
      if (ids[from] === this.ids[this.count - 1]) continue;
      this.add(
        ids[from],
        steps[2 * from] / STEPS_PER_DEGREE,
        steps[2 * from + 1] / STEPS_PER_DEGREE,
      );
    }
  }
}
