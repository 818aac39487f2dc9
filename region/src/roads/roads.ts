import { subtle } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { distanceM } from '@dustline/core/geo/point';
import type { Cell } from '@dustline/core/map/cells';
import { OutOfSteps } from '@dustline/core/routing/frontier';
import { graphOf, type Graph } from '@dustline/core/routing/graph';
import { HOUR_MS } from '@dustline/core/time';
import type { Caller } from '../fairQueue';
import { readRegionInfo } from '../manifest';
import type { HeightAt, RegionOptions } from '../sources';
import { startThreads } from '../threads';
import { roadAnswers, type Answer, type Input, type RoadData } from './answers';
import type { Block, BlockTasks } from './blocks';
import { readGraphFile } from './graphFile';
import { roadTasks, type LineQuestion, type RoadTasks, type Search } from './roadTasks';

// The main thread also carries every SOS, so it takes only what it can finish in milliseconds.
const MAIN_THREAD_STEPS = 30_000;
const MAIN_THREAD_CHARS = 30_000;
const MAIN_THREAD_LEG_M = 300_000;
const THREADS = 2;
const KEPT_CORRIDORS = { max: 1000, maxSize: 128e6, ttl: HOUR_MS, ttlAutopurge: true };

/** Answers the questions of the routing API, or throws a Refusal that says why it cannot. */
export interface Roads {
  graph: Graph;
  ask<Q extends Search>(question: Q, input: Input<Q>, caller?: Caller): Promise<Answer<Q>>;
  /** Takes the request's unchecked body, and answers, in JSON. */
  askAboutLine(question: LineQuestion, json: string, caller?: Caller): Promise<string>;
  /** The roads and heights of some cells, for a phone to keep. */
  block(cells: Cell[], caller?: Caller): Promise<Block>;
  blockBytes(cells: Cell[], caller?: Caller): Promise<number>;
  close(): Promise<void>;
}

/** A far leg may take few steps to find, and still be slow to draw and cue. */
const isFar = (input: Input<Search>): boolean =>
  'to' in input && distanceM(input.from, input.to) > MAIN_THREAD_LEG_M;

export async function openRoads(
  packDir: string,
  heightAt: HeightAt,
  options: RegionOptions,
): Promise<Roads> {
  const { coverage, version } = await readRegionInfo(packDir);
  const data: RoadData = { packDir, columns: await readGraphFile(packDir), coverage, version };
  const onMainThread = roadTasks(roadAnswers(data, heightAt, MAIN_THREAD_STEPS));
  const filename = require.resolve('./roads.worker');
  const plan = { filename, workerData: data, maxThreads: THREADS };
  // Apart, so that a rider who is planning never waits behind an import.
  const searches = startThreads<RoadTasks>(plan, options);
  const lines = startThreads<RoadTasks & BlockTasks>(plan, options);
  const corridors = new LRUCache<string, string>({
    ...KEPT_CORRIDORS,
    sizeCalculation: (json) => json.length,
  });
  const blocks = new LRUCache<string, Block>({
    ...KEPT_CORRIDORS,
    sizeCalculation: ({ gzipped }, key) => gzipped.length + key.length,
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
    graph: graphOf(data.columns),
    async ask<Q extends Search>(question: Q, input: Input<Q>, caller?: Caller) {
      try {
        if (question !== 'loops' && !isFar(input))
          return onMainThread.search(question, input) as Answer<Q>;
      } catch (error) {
        if (!(error instanceof OutOfSteps)) throw error;
      }
      return (await searches.for(caller).run('search', question, input)) as Answer<Q>;
    },
    async askAboutLine(question, json, caller) {
      if (question === 'graph' || question === 'graphSize' || question === 'turnOffs') {
        return askAboutCorridor(question, json, caller);
      }
      return question === 'elevation' && json.length <= MAIN_THREAD_CHARS
        ? onMainThread.askAboutLine(question, json)
        : lines.for(caller).run('askAboutLine', question, json);
    },
    async block(cells, caller) {
      const sorted = [...new Set(cells)].sort((a, b) => a - b);
      const key = sorted.join();
      const block = blocks.get(key) ?? (await lines.for(caller, key).run('block', sorted));
      blocks.set(key, block);
      return block;
    },
    blockBytes: (cells, caller) => lines.for(caller).run('blockBytes', [...new Set(cells)]),
    async close() {
      await Promise.all([searches.close(), lines.close()]);
    },
  };
}
