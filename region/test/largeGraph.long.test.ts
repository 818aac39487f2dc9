import { graphOf, REGION_LANDMARKS } from '@dustline/core/routing/graph';
import { chooseLandmarks } from '@dustline/core/routing/landmarks';
import { Router } from '@dustline/core/routing/router';
import { seededRandom } from '../../core/test/support/random';
import { graphOfWays } from './support/graphOfWays';

const SIDE = 260;
const HIGHWAYS = ['primary', 'tertiary', 'residential', 'track'];

test('landmarks of several nodes each lead to the legs that a search without any finds', () => {
  const random = seededRandom(1);
  const corners = Array.from({ length: SIDE * SIDE }, (_, id) => ({
    lat: 42 + (Math.floor(id / SIDE) + random() / 2) / 500,
    lon: 1 + ((id % SIDE) + random() / 2) / 500,
  }));
  const across = [...Array(SIDE).keys()];
  const ways = across
    .flatMap((i) => [across.map((j) => i * SIDE + j), across.map((j) => j * SIDE + i)])
    .map((ids, id) => ({
      id,
      tags: { highway: HIGHWAYS[Math.floor(random() * HIGHWAYS.length)] },
      nodeIds: new Float64Array(ids),
      coordinates: new Float64Array(ids.flatMap((corner) => Object.values(corners[corner]))),
    }));
  const graph = graphOf(graphOfWays({ nodes: [], ways, relations: [] }));
  expect(chooseLandmarks(graph, REGION_LANDMARKS).at(-1).length).toBeGreaterThan(1);

  const [guided, blind] = [graph, { ...graph, landmarkCount: 0 }].map(
    (each) => new Router(each, { covers: () => true }),
  );
  const anywhere = () => corners[Math.floor(random() * corners.length)];
  for (let i = 0; i < 16; i++) {
    const request = { from: anywhere(), to: anywhere(), profile: 'hard', quickest: i < 8 } as const;
    expect(guided.leg(request).distanceM).toBe(blind.leg(request).distanceM);
  }
}, 300_000);
