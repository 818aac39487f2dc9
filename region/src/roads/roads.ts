import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Piscina } from 'piscina';
import { Refusal } from '@dustline/core/api/errors';
import { OutOfSteps } from '@dustline/core/routing/frontier';
import { readRegionInfo } from '../manifest';
import type { HeightAt, OsmData, RegionOptions } from '../sources';
import { roadAnswers, type Answer, type Input, type Question, type RoadData } from './answers';
import { buildGraph } from './buildGraph';
import type { Reply } from './roads.worker';

const GRAPH_FILE = 'roads.graph';
// The main thread also carries every SOS, so it takes only what it can finish in milliseconds.
const MAIN_THREAD_STEPS = 30_000;
const MAIN_THREAD_POINTS = 1000;
const THREADS = 2;
const MAX_WAITING_SEARCHES = 500;
const MAX_WAITING_LINES = 32;

export interface Roads {
  /** Answers a question of the routing API, or throws a Refusal that says why it cannot. */
  ask<Q extends Question>(question: Q, input: Input<Q>): Promise<Answer<Q>>;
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

function onWorkers(workerData: RoadData, options: RegionOptions, maxWaiting: number): Roads {
  const pool = new Piscina({
    filename: require.resolve('./roads.worker'),
    name: 'reply',
    execArgv: options.workerExecArgv,
    workerData,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: Infinity,
  });
  return {
    async ask(question, input) {
      if (pool.queueSize >= maxWaiting) {
        throw new Refusal(
          'unavailable',
          'The server is busy with other routes. Try again shortly.',
        );
      }
      const reply: Reply<typeof question> = await pool.run([question, input]);
      if ('code' in reply) throw new Refusal(reply.code, reply.message);
      return reply.answer;
    },
    close: () => pool.destroy(),
  };
}

export async function openRoads(
  packDir: string,
  heightAt: HeightAt,
  options: RegionOptions,
): Promise<Roads> {
  const data = await readRoadData(packDir);
  const answers = roadAnswers(data, heightAt, MAIN_THREAD_STEPS);
  // Apart, so that a rider who is planning never waits behind another's import.
  const searches = onWorkers(data, options, MAX_WAITING_SEARCHES);
  const lines = onWorkers(data, options, MAX_WAITING_LINES);
  return {
    async ask(question, input) {
      const given: Input<Question> = input;
      const isLongWork =
        'geometry' in given &&
        (question !== 'elevation' || given.geometry.length > MAIN_THREAD_POINTS);
      if (isLongWork) return lines.ask(question, input);
      try {
        return answers[question](input);
      } catch (error) {
        if (error instanceof OutOfSteps) return searches.ask(question, input);
        throw error;
      }
    },
    async close() {
      await Promise.all([searches.close(), lines.close()]);
    },
  };
}
