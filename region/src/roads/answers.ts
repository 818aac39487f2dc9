import type { ResponseData } from '@dustline/core/api/endpoint';
import type { routingApi } from '@dustline/core/api/routing';
import { covers } from '@dustline/core/geo/coverage';
import { cumulativeM } from '@dustline/core/geo/line';
import { fillHeights } from '@dustline/core/route/heights';
import { extractCorridor } from '@dustline/core/routing/extract';
import { graphOf, type RegionColumns } from '@dustline/core/routing/graph';
import { matchLine } from '@dustline/core/routing/match';
import { toTenths } from '@dustline/core/routing/path';
import { Router } from '@dustline/core/routing/router';
import type { Coverage } from '@dustline/core/schemas/region';
import type { z } from 'zod';
import type { HeightAt } from '../sources';
import { drapeLine } from './elevation';

export type Question = keyof typeof routingApi;
export type Input<Q extends Question> = z.output<(typeof routingApi)[Q]['body']>;
export type Answer<Q extends Question> = ResponseData<(typeof routingApi)[Q]>;
type Answers = { [Q in Question]: (input: Input<Q>) => Answer<Q> };

/** What each thread needs; the graph's memory is shared between them. */
export interface RoadData {
  packDir: string;
  columns: RegionColumns;
  coverage: Coverage;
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
      const { guide, heights, between } = matchLine(graph, geometry);
      const onWays = Float64Array.from(heights, (height) => height ?? NaN);
      const ground = Float64Array.from(geometry, ([lat, lon]) => heightAt(lat, lon) ?? NaN);
      const filled = fillHeights(cumulativeM(geometry), onWays, ground);
      return {
        guide,
        heights: Array.from(filled, (height) => (Number.isNaN(height) ? null : toTenths(height))),
        between,
      };
    },
    graph: ({ geometry }) => ({
      graph: Buffer.from(extractCorridor(graph, geometry)).toString('base64'),
    }),
    graphSize: ({ geometry }) => ({ bytes: extractCorridor(graph, geometry).byteLength }),
  };
}
