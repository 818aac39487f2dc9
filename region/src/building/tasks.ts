import { coverageOfExtract } from '../osm/coverage';
import { mergeRuns } from '../osm/idTable';
import { indexBlocks } from '../osm/indexBlocks';
import { sortRelations, sortWays } from '../osm/sortElements';
import { writePlaces } from '../places/places';
import { copyImagery } from '../raster/imagery';
import { shapeRoads, writeGraphFile } from '../roads/buildRoads';
import { copyTerrain } from '../terrain/terrain';
import { shapeCells } from '../tiles/build/buildFeatures';
import { labelSquare } from '../tiles/build/labelSquares';
import { shapeCountries, shapeWorld } from '../tiles/build/world';
import type { Scratch } from './scratch';
import type { Task } from './task';

/** A function cannot be sent to a thread, so its place in this list is. */
export const TASKS: Task<never, unknown>[] = [
  indexBlocks,
  mergeRuns,
  sortWays,
  sortRelations,
  coverageOfExtract,
  copyTerrain,
  copyImagery,
  shapeRoads,
  writeGraphFile,
  shapeCells,
  shapeCountries,
  shapeWorld,
  labelSquare,
  writePlaces,
];

export const WHOLE_BUILD = 1e9;

export interface Order {
  task: number;
  input: unknown;
  scratch: Scratch;
  /** What the task adds to `done`, which all threads share, out of WHOLE_BUILD. */
  worth: number;
  done: Int32Array;
}

export default async function runOrder(order: Order): Promise<unknown> {
  let counted = 0;
  const onProgress = (fraction: number): void => {
    const count = Math.floor(fraction * order.worth);
    Atomics.add(order.done, 0, count - counted);
    counted = count;
  };
  const workplace = { scratch: order.scratch, onProgress };
  const output = await TASKS[order.task](workplace, order.input as never);
  onProgress(1);
  return output;
}
