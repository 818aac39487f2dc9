import { distanceM, toLatLon, toLinePoint, type LinePoint } from '@dustline/core/geo/point';
import { cellsOf, shapeAlong } from '@dustline/core/offline/packShape';
import { extractCells } from '@dustline/core/routing/extract';
import { graphOf, readGraph, writeGraph } from '@dustline/core/routing/graph';
import { Router } from '@dustline/core/routing/router';
import type { RidingProfile } from '@dustline/core/schemas/route';
import { at } from '../../../core/test/support/lines';
import type { HeightAt, OsmRelation, Tags } from '../../src/sources';
import { graphOfWays } from './graphOfWays';

interface Extras {
  nodes?: Record<string, Tags>;
  /** Members as "from via… to": ways by their letters, and a via node by its letter. */
  restrictions?: Record<string, Tags>;
  heightAt?: HeightAt;
  /** Metres for each column and each row of the drawing. */
  scaleM?: number;
}

/**
 * A map drawn in text. Each letter or digit is a place, and each way is named by the places that it
 * runs through. A way is a paved lane unless its tags say otherwise.
 */
export function sketch(drawing: string, ways: Record<string, Tags>, extras: Extras = {}) {
  const { nodes = {}, restrictions = {}, heightAt = () => undefined, scaleM = 100 } = extras;
  const places = Object.fromEntries(
    drawing
      .split('\n')
      .flatMap((row, y) =>
        [...row.matchAll(/\w/g)].map((mark) => [mark[0], at(mark.index * scaleM, -y * scaleM)]),
      ),
  );
  const wayNames = Object.keys(ways);
  const member = (name: string, i: number, all: string[]): OsmRelation['members'][number] => ({
    type: name.length === 1 ? 'node' : 'way',
    ref: name.length === 1 ? name.charCodeAt(0) : wayNames.indexOf(name),
    role: i === 0 ? 'from' : i === all.length - 1 ? 'to' : 'via',
  });
  const line = (names: string): LinePoint[] => [...names].map((name) => toLinePoint(places[name]));

  const columns = graphOfWays(
    {
      nodes: Object.entries(nodes).map(([name, tags]) => ({
        id: name.charCodeAt(0),
        ...places[name],
        tags,
      })),
      ways: wayNames.map((name, id) => ({
        id,
        tags:
          ways[name].highway || ways[name].route
            ? ways[name]
            : { highway: 'unclassified', surface: 'asphalt', ...ways[name] },
        nodeIds: Float64Array.from(name, (letter) => letter.charCodeAt(0)),
        coordinates: Float64Array.from(line(name).flat() as number[]),
      })),
      relations: Object.entries(restrictions).map(([members, tags], id) => ({
        id,
        tags: { type: 'restriction', ...tags },
        members: members.split(' ').map(member),
      })),
    },
    heightAt,
  );
  const graph = graphOf(columns);
  const router = new Router(graph, { covers: ({ lat }) => lat > 42 && lat < 43 });
  const leg = (from: string, to: string, profile: RidingProfile = 'road', options = {}) =>
    router.leg({ from: places[from], to: places[to], profile, ...options });
  const spell = (geometry: LinePoint[]) =>
    geometry
      .map((point) =>
        Object.keys(places).find((name) => distanceM(places[name], toLatLon(point)) < 2),
      )
      .join('');

  return {
    bytes: writeGraph(columns),
    graph,
    router,
    /** The roads that a pack along some places would hold. */
    packed: (names: string) =>
      readGraph(extractCells(graph, [...cellsOf(shapeAlong([line(names)], false))])),
    places,
    line,
    leg,
    spell,
    /** The places that a leg passes through, in order. */
    ride: (...request: Parameters<typeof leg>) => spell(leg(...request).geometry),
  };
}
