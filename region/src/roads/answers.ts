import type { ResponseData } from '@dustline/core/api/endpoint';
import type { routingApi } from '@dustline/core/api/routing';
import { covers } from '@dustline/core/geo/coverage';
import { extractCorridor } from '@dustline/core/routing/extract';
import { graphOf, type RegionColumns } from '@dustline/core/routing/graph';
import { drapeLine, matchWithHeights } from '@dustline/core/routing/lineHeights';
import { Router } from '@dustline/core/routing/router';
import type { Coverage } from '@dustline/core/schemas/region';
import { finish } from '@dustline/core/steps';
import type { z } from 'zod';
import type { HeightAt } from '../sources';

export type Question = keyof typeof routingApi;
export type Input<Q extends Question> = z.output<(typeof routingApi)[Q]['body']>;
export type Answer<Q extends Question> = ResponseData<(typeof routingApi)[Q]>;
type Answers = { [Q in Question]: (input: Input<Q>) => Answer<Q> };

/** What each thread needs; the graph's memory is shared between them. */
export interface RoadData {
  packDir: string;
  columns: RegionColumns;
  coverage: Coverage;
  version: string;
}

/** Answers each question of the routing API on the calling thread. */
export function roadAnswers(data: RoadData, heightAt: HeightAt, maxSteps?: number): Answers {
  const graph = graphOf(data.columns);
  const router = new Router(graph, { covers: (point) => covers(data.coverage, point), maxSteps });
  return {
    leg: (request) => router.leg(request),
    loops: (request) => ({ loops: router.loops(request) }),
    tarmac: (request) => router.tarmac(request),
    nearest: (request) => router.nearest(request),
    turnOffs: (request) => router.turnOffs(request),
    elevation: ({ geometry, densify }) => ({ geometry: drapeLine(geometry, densify, heightAt) }),
    match({ geometry }) {
      const match = finish(matchWithHeights(graph, geometry, heightAt));
      return { ...match, guide: { ...match.guide, mapVersion: data.version } };
    },
    graph: ({ geometry }) => ({
      graph: Buffer.from(extractCorridor(graph, geometry)).toString('base64'),
    }),
    graphSize: ({ geometry }) => ({ bytes: extractCorridor(graph, geometry).byteLength }),
  };
}
