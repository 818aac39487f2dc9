import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OutOfSteps } from '@dustline/core/routing/frontier';
import { readRegionInfo } from '../manifest';
import type { HeightAt, OsmData, RegionOptions } from '../sources';
import { startThreads } from '../threads';
import { roadAnswers, type Answer, type Input, type RoadData } from './answers';
import { buildGraph } from './buildGraph';
import { roadTasks, type LineQuestion, type RoadTasks, type Search } from './roadTasks';

const GRAPH_FILE = 'roads.graph';
// The main thread also carries every SOS, so it takes only what it can finish in milliseconds.
const MAIN_THREAD_STEPS = 30_000;
const MAIN_THREAD_CHARS = 30_000;
const THREADS = 2;
const MAX_WAITING_SEARCHES = 500;
const MAX_WAITING_LINES = 32;

/** Answers the questions of the routing API, or throws a Refusal that says why it cannot. */
export interface Roads {
  ask<Q extends Search>(question: Q, input: Input<Q>): Promise<Answer<Search>>;
  /** Takes the request's unchecked body, and answers, in JSON. */
  askAboutLine(question: LineQuestion, json: string): Promise<string>;
  close(): Promise<void>;
}

export async function buildRoads(osm: OsmData, heightAt: HeightAt, packDir: string): Promise<void> {
  await writeFile(join(packDir, GRAPH_FILE), new Uint8Array(buildGraph(osm, heightAt)));
}

export async function readRoadData(packDir: string): Promise<RoadData> {
  const file = await readFile(join(packDir, GRAPH_FILE));
  const graphBytes = new SharedArrayBuffer(file.length);
  file.copy(new Uint8Array(graphBytes));
  return { packDir, graphBytes, coverage: (await readRegionInfo(packDir)).coverage };
}

export async function openRoads(
  packDir: string,
  heightAt: HeightAt,
  options: RegionOptions,
): Promise<Roads> {
  const data = await readRoadData(packDir);
  const onMainThread = roadTasks(roadAnswers(data, heightAt, MAIN_THREAD_STEPS));
  const filename = require.resolve('./roads.worker');
  // Apart, so that a rider who is planning never waits behind another's import.
  const [searches, lines] = [MAX_WAITING_SEARCHES, MAX_WAITING_LINES].map((maxWaiting) =>
    startThreads<RoadTasks>(
      { filename, workerData: data, maxThreads: THREADS, maxWaiting },
      options,
    ),
  );
  return {
    async ask(question, input) {
      try {
        return onMainThread.search(question, input);
      } catch (error) {
        if (error instanceof OutOfSteps) return searches.run('search', question, input);
        throw error;
      }
    },
    askAboutLine: async (question, json) =>
      question === 'elevation' && json.length <= MAIN_THREAD_CHARS
        ? onMainThread.askAboutLine(question, json)
        : lines.run('askAboutLine', question, json),
    async close() {
      await Promise.all([searches.close(), lines.close()]);
    },
  };
}
