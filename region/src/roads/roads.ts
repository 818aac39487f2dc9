import { subtle } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import { OutOfSteps } from '@dustline/core/routing/frontier';
import { readGraph, type Graph } from '@dustline/core/routing/graph';
import { HOUR_MS } from '@dustline/core/time';
import type { Caller } from '../fairQueue';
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
const KEPT_CORRIDORS = { max: 1000, maxSize: 128e6, ttl: HOUR_MS, ttlAutopurge: true };

/** Answers the questions of the routing API, or throws a Refusal that says why it cannot. */
export interface Roads {
  graph: Graph;
  ask<Q extends Search>(question: Q, input: Input<Q>, caller?: Caller): Promise<Answer<Search>>;
  /** Takes the request's unchecked body, and answers, in JSON. */
  askAboutLine(question: LineQuestion, json: string, caller?: Caller): Promise<string>;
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
  const plan = { filename, workerData: data, maxThreads: THREADS };
  // Apart, so that a rider who is planning never waits behind an import.
  const searches = startThreads<RoadTasks>(plan, options);
  const lines = startThreads<RoadTasks>(plan, options);
  const corridors = new LRUCache<string, string>({
    ...KEPT_CORRIDORS,
    sizeCalculation: (json) => json.length,
  });

  // Every rider of an event asks for the same one.
  async function askAboutCorridor(
    question: LineQuestion,
    json: string,
    caller: Caller | undefined,
  ): Promise<string> {
    const digest = await subtle.digest('SHA-256', Buffer.from(json));
    const key = question + Buffer.from(digest).toString('base64');
    const answer =
      corridors.get(key) ?? (await lines.for(caller, key).run('askAboutLine', question, json));
    corridors.set(key, answer);
    return answer;
  }

  return {
    graph: readGraph(data.graphBytes),
    async ask(question, input, caller) {
      try {
        return onMainThread.search(question, input);
      } catch (error) {
        if (error instanceof OutOfSteps) return searches.for(caller).run('search', question, input);
        throw error;
      }
    },
    async askAboutLine(question, json, caller) {
      if (question === 'graph' || question === 'graphSize') {
        return askAboutCorridor(question, json, caller);
      }
      return question === 'elevation' && json.length <= MAIN_THREAD_CHARS
        ? onMainThread.askAboutLine(question, json)
        : lines.for(caller).run('askAboutLine', question, json);
    },
    async close() {
      await Promise.all([searches.close(), lines.close()]);
    },
  };
}
