import { cumulativeM, lengthM, pointAt } from '@dustline/core/geo/line';
import { distanceM, type LinePoint } from '@dustline/core/geo/point';
import { digestFields } from '@dustline/core/library/merge';
import { steepStretches } from '@dustline/core/route/grade';
import { correctHeights } from '@dustline/core/route/heights';
import { asImported } from '@dustline/core/route/ownHeights';
import { matchLine } from '@dustline/core/routing/match';
import { guideSchema } from '@dustline/core/schemas/guide';
import { finish } from '@dustline/core/steps';
import fc from 'fast-check';
import { at, ORIGIN } from '../../core/test/support/lines';
import { routeAlong } from '../../core/test/support/routes';
import { sketch } from './support/sketch';

const map = sketch(
  `
  A    1    B         C




            D    G    E`,
  {
    ABC: { name: 'Valley Road' },
    BD: { highway: 'track', surface: 'gravel', name: 'Forest Track', motor_vehicle: 'forestry' },
    DGE: { oneway: 'yes' },
  },
  { nodes: { G: { barrier: 'gate', locked: 'yes' } }, heightAt: () => 700 },
);

/** The guide of a line through some places, with a point every 20 m. */
function guideThrough(places: string) {
  const corners = map.line(places);
  const distances = cumulativeM(corners);
  const length = Math.ceil(lengthM(corners) / 20) + 1;
  return finish(
    matchLine(
      map.graph,
      Array.from({ length }, (_, i) => pointAt(corners, distances, i * 20)),
    ),
  ).guide;
}
const about = (metres: number) => expect.closeTo(metres, -2);

test('a line gets its turns, its surfaces and what is closed on it', () => {
  expect(guideThrough('ABDE')).toMatchObject({
    cues: [{ atM: about(1000), turn: 'right', road: 'Forest Track' }],
    surfaces: [
      { fromM: 0, surface: 'paved' },
      { fromM: about(1000), surface: 'gravel' },
      { fromM: about(1500), toM: about(2500), surface: 'paved' },
    ],
    cautions: [
      { kind: 'closed', atM: about(1000), lengthM: about(500) },
      { kind: 'closed', atM: about(2000) },
    ],
  });
});

test('a stretch against a one-way is reported as closed', () => {
  expect(guideThrough('GD').cautions).toEqual([
    { kind: 'closed', atM: 0, lengthM: about(500), note: 'One-way in the other direction' },
  ]);
});

test('a stretch across open ground is off the map', () => {
  expect(guideThrough('ACEG').surfaces).toMatchObject([
    { surface: 'paved' },
    { fromM: about(2000), toM: about(2500), surface: 'off-map' },
    { surface: 'paved' },
  ]);
});

test('an out-and-back turns round where the line does', () => {
  expect(guideThrough('A1A').cues).toMatchObject([{ atM: about(500), turn: 'u-turn' }]);
});

test('any line gets a valid guide whose spans run from its start to its end', () => {
  const nearby = fc
    .tuple(fc.integer({ min: 0, max: 90 }), fc.integer({ min: -25, max: 0 }))
    .map(([east, north]) => Object.values(at(25 * east, 25 * north)) as LinePoint);
  const onWay = fc.constantFrom(...map.line('A1BCDGE'));
  const faraway = fc.constantFrom<LinePoint>([90, 0], [-90, 180], [0, 179.99], [0, -179.99]);
  fc.assert(
    fc.property(fc.array(fc.oneof(nearby, onWay, onWay, faraway), { minLength: 2 }), (line) => {
      const { guide, heights } = finish(matchLine(map.graph, line));
      const { surfaces } = guideSchema.parse(guide);
      expect(heights.filter((height) => height === 700 || height === undefined)).toHaveLength(
        line.length,
      );
      surfaces.forEach((span, i) => expect(span.fromM).toBe(surfaces[i - 1]?.toM ?? 0));
      expect(surfaces.at(-1)?.toM ?? 0).toBeCloseTo(lengthM(line), 0);
    }),
  );
});

test.each([15, 120, 1000])('with a point every %i m, a line warns as its road does', (stepM) => {
  const heightAt = (_lat: number, lon: number) =>
    1000 + 0.16 * Math.min(300, Math.max(0, distanceM(ORIGIN, { ...ORIGIN, lon }) - 1300));
  const road = sketch(`A${' '.repeat(29)}B`, { AB: {} }, { heightAt });
  const planned = road.leg('A', 'B').geometry;
  const line = Array.from({ length: 3000 / stepM + 1 }, (_, i): LinePoint => {
    const [lat, lon] = pointAt(planned, cumulativeM(planned), i * stepM);
    return [lat, lon, 500 + 40 * Math.sin((i * stepM) / 200)];
  });
  const imported = correctHeights(routeAlong(line));
  const match = finish(matchLine(road.graph, line));
  const route = correctHeights(imported, { ...match, heights: match.heights as number[] });

  const [{ fromM, toM, gradePct }] = steepStretches(planned, 12);
  expect(steepStretches(route.geometry, 12)).toEqual([
    { fromM: about(fromM), toM: about(toM), gradePct: expect.closeTo(gradePct, 0) },
  ]);
  expect(route.distanceM).toBeCloseTo(imported.distanceM);
  expect(route.waypoints[1].index).toBe(route.geometry.length - 1);
  expect(asImported(route)).toMatchObject({ geometry: line, waypoints: imported.waypoints });
  expect(digestFields(route)).toEqual(digestFields(imported));
});
