import fc from 'fast-check';
import { dayFigures, joinFuel } from '../src/collection/dayFigures';
import {
  countDays,
  dayEndAt,
  overnightsAlong,
  proposeDayEnds,
  shiftedDayEnd,
} from '../src/collection/days';
import { gapBetween, joinSections, legAcross } from '../src/collection/join';
import { landmarksAlong } from '../src/collection/landmarks';
import { endToEnd, mainLine } from '../src/collection/order';
import { reverseSection } from '../src/collection/reverse';
import { measured } from '../src/collection/section';
import { cutPlace, partOf, tappedCuts, trailOf } from '../src/collection/trail';
import { toLinePoint } from '../src/geo/point';
import { plannedLineOf, planOf } from '../src/planner/plannedLine';
import { EMPTY_GUIDE } from '../src/route/guide';
import { correctHeights } from '../src/route/heights';
import { asImported, heightsDue } from '../src/route/ownHeights';
import { routeSchema } from '../src/schemas/route';
import { finish } from '../src/steps';
import { at, northward } from './support/lines';
import { routeAlong } from './support/routes';

const lineOf = (fromM, toM, stepM = 100, height: any = (m) => 1000 + m / 50) =>
  northward(
    ...Array.from({ length: (toM - fromM) / stepM + 1 }, (_, i): [number, number] => [
      fromM + i * stepM,
      height(fromM + i * stepM),
    ]),
  );
const span = (fromM, toM, surface, kmh) => ({
  fromM,
  toM,
  surface,
  durationS: ((toM - fromM) * 3.6) / kmh,
});
const asRoute = (section) =>
  routeSchema.parse({ ...routeAlong(section.geometry), ...finish(measured(section)) });
const km = (metres) => Math.round(metres / 100) / 10;

/** Imported with heights 40 m too low, then matched to a road that adds points between its own. */
const matched = (() => {
  const line = lineOf(0, 20_000);
  return correctHeights(routeAlong(line), {
    guide: {
      cues: [{ atM: 15_000, turn: 'left' }],
      surfaces: [span(0, 20_000, 'paved', 60)],
      cautions: [{ atM: 3000, kind: 'ford' }],
    },
    heights: line.map((point) => point[2]! + 40),
    between: [4050, 12_050].map((m) => [m, 1040 + m / 50]),
  });
})();

describe('cutting and joining', () => {
  it('keeps every point and both sets of heights, wherever the cuts fall', () => {
    const trail = finish(trailOf([matched]));
    expect(matched.ownHeights!.added).toHaveLength(2);
    const cuts = fc.uniqueArray(fc.integer({ min: 1, max: 66 }), { maxLength: 5 });
    fc.assert(
      fc.property(cuts, (marks) => {
        const endsM = [...marks.sort((a, b) => a - b).map((m) => cutPlace(trail, m * 297)), 1e9];
        const parts = endsM.map((toM, i) => asRoute(finish(partOf(trail, endsM[i - 1] ?? 0, toM))));
        const points = parts.flatMap((part, i) => asImported(part).geometry.slice(i && 1));
        expect(points).toEqual(lineOf(0, 20_000));
        const joined = asRoute(finish(joinSections(parts)));
        expect(joined.geometry).toEqual(matched.geometry);
        expect(asImported(joined).geometry).toEqual(points);
        expect(joined.guide!.cues.map(({ atM }) => km(atM))).toEqual([15]);
        expect(heightsDue(joined)).toBe('nothing');
      }),
      { numRuns: 25 },
    );
  });

  it('cuts a drawn leg between its points, and shares out its bends', () => {
    const bends = [at(1000, 0), at(1000, 1000)];
    const stops = [at(0, 0), { ...at(2000, 1000), bends, name: 'Hut' }].map((stop) => ({
      ...stop,
      legMode: 'manual' as const,
    }));
    const trail = finish(trailOf([plannedLineOf({ profile: 'trail', stops }, {})]));
    const [atM] = tappedCuts(trail, at(1040, 500));
    const parts = [finish(partOf(trail, 0, atM)), finish(partOf(trail, atM, Infinity))].map(
      asRoute,
    );
    expect(parts.map(({ waypoints }) => waypoints[1].bends)).toEqual([[bends[0]], [bends[1]]]);
    expect(parts.map(({ waypoints }) => waypoints[1].name)).toEqual([undefined, 'Hut']);
    for (const part of parts) {
      const { plan, shapes } = planOf(part);
      expect(plannedLineOf(plan, shapes).geometry).toEqual(part.geometry);
      expect(km(part.distanceM)).toBe(1.5);
    }
  });

  it('offers both passes of an out-and-back', () => {
    const out = lineOf(0, 5000);
    const trail = finish(trailOf([routeAlong([...out, ...[...out].reverse().slice(1)])]));
    expect(tappedCuts(trail, at(30, 2000)).map(km)).toEqual([2, 8]);
  });

  it('closes a gap with a Smart leg, and leaves both lines as they were', () => {
    const next = correctHeights(routeAlong(lineOf(22_000, 25_000, 100, () => 1700)));
    const shape = {
      geometry: lineOf(20_100, 21_900, 100, () => 1440),
      guide: { ...EMPTY_GUIDE, cues: [{ atM: 400, turn: 'right' as const }] },
    };
    const leg = legAcross(gapBetween(matched, next), shape, 'offroad');
    const joined = asRoute(finish(joinSections([matched, leg, next])));
    expect(joined.waypoints.map(({ legMode }) => legMode).slice(1)).toEqual([
      'manual',
      'smart',
      'manual',
    ]);
    expect(joined.guide).toMatchObject({ partial: true });
    expect(joined.guide!.cues.map(({ atM }) => km(atM))).toEqual([15, 20.5]);
    expect(joined.maxGradePct).toBeLessThan(12);
    expect(asImported(joined).geometry.slice(-31)).toEqual(asImported(next).geometry);
  });

  it('makes no steep grade where two receivers disagree on a height', () => {
    const [low, high] = [lineOf(0, 3000, 30, () => 900), lineOf(3000, 6000, 30, () => 1020)];
    const joined = finish(
      joinSections([low, high].map((line) => correctHeights(routeAlong(line)))),
    );
    expect(asRoute(joined).maxGradePct).toBeLessThan(8);
  });

  it('refuses to make a route of more points than one can hold', () => {
    const long = routeAlong(lineOf(0, 60_000, 1, () => undefined));
    expect(() =>
      finish(measured(finish(joinSections([long, finish(reverseSection(long))])))),
    ).toThrow('too long');
  });

  it('reverses the points, turns, cautions and own heights', () => {
    const back = asRoute(finish(reverseSection(matched)));
    expect(asImported(back).geometry).toEqual(lineOf(0, 20_000).reverse());
    expect(back.guide!.cues.map(({ atM, turn }) => [km(atM), turn])).toEqual([[5, 'right']]);
    expect(km(back.guide!.cautions[0].atM)).toBe(17);
    expect(back.ascentM).toBe(0);
  });
});

describe('days', () => {
  const surfaces = [span(0, 300_000, 'paved', 75), span(300_000, 400_000, 'rough', 25)];
  const route = routeAlong(lineOf(0, 400_000, 500), { guide: { ...EMPTY_GUIDE, surfaces } });
  const trail = finish(trailOf([route]));
  const place = (name, kind, northKm, eastM = 100) => ({ name, kind, ...at(eastM, northKm * 1e3) });
  const beds = finish(
    overnightsAlong(trail, [
      place('Early camp', 'camp', 60),
      place('Hamlet', 'village', 133),
      place('River camp', 'camp', 140),
      place('Far hotel', 'lodging', 134, 9000),
      place('Market town', 'town', 262),
    ]),
  );
  const named = (ends) => ends.map((end) => [km(end.atM), end.place?.name]);

  it('ends at a camp before a village, and at a town where there is no camp', () => {
    expect(named(proposeDayEnds(trail, { distanceM: 150_000 }, beds))).toEqual([
      [140, 'River camp'],
      [262, 'Market town'],
    ]);
  });

  it('makes shorter days on slow ground when given a time', () => {
    expect(proposeDayEnds(trail, { durationS: 7200 }, []).map(({ atM }) => km(atM))).toEqual([
      150, 300, 350,
    ]);
  });

  it('runs a little over to save a stub of a day', () => {
    const counts = [500, 390, 190, 170].map((k) => countDays(trail, { distanceM: k * 1000 }));
    expect(counts).toEqual([1, 1, 2, 3]);
  });

  it('shifts an end to the next place, or by a step, but never past its neighbours', () => {
    const ends = proposeDayEnds(trail, { distanceM: 150_000 }, beds);
    expect(named([-1, 1].map((way: any) => shiftedDayEnd(trail, ends, 0, way, beds)))).toEqual([
      [133, 'Hamlet'],
      [153.5, undefined],
    ]);
    expect(shiftedDayEnd(trail, [{ atM: 255_000 }, ends[1]], 0, 1, beds)).toBeUndefined();
    expect(dayEndAt(trail, ends, 0, [300_000], beds)).toBeUndefined();
    expect(dayEndAt(trail, ends, 0, [61_000], beds)!.place!.name).toBe('Early camp');
  });

  it('gives each day its figures, and knows that a night fills no tank', () => {
    const pump = (atM, thereM = 0) => ({ atM, thereM, backM: thereM, access: 'road' });
    const fuel = joinFuel([
      { lengthM: 200_000, pois: [pump(120_000, 2000)], unknown: [] },
      { lengthM: 200_000, pois: [pump(150_000)], unknown: [{ fromM: 0, toM: 500 }] },
    ] as any);
    expect(dayFigures(trail.guide, [200_000, 400_000], fuel)).toEqual([
      {
        distanceM: 200_000,
        durationS: 9600,
        dirtShare: 0,
        withoutFuel: { longestM: 122_000, overnightM: 232_000, uncertain: false },
      },
      {
        distanceM: 200_000,
        durationS: 19_200,
        dirtShare: 0.5,
        withoutFuel: { longestM: 150_000, overnightM: 232_000, uncertain: true },
      },
    ]);
    expect(dayFigures(EMPTY_GUIDE, [1000])[0].dirtShare).toBeUndefined();
  });
});

describe('order', () => {
  const route = (name, fromKm, toKm, lengthKm = Math.abs(toKm - fromKm)) => ({
    name,
    start: at(0, fromKm * 1000),
    end: at(0, toKm * 1000),
    distanceM: lengthKm * 1000,
  });

  it('finds the main line among links and alternatives', () => {
    const routes = [
      route('1', 0, 200, 300),
      route('1 bypass', 80, 120),
      route('ferry link', 200, 170),
      route('2', 201, 400, 300),
      route('2 by road', 200, 400),
      route('3', 400, 500),
    ];
    expect(mainLine(routes).map(({ name }) => name)).toEqual(['1', '2', '3']);
  });

  it('puts routes end to end, turning one round where it must', () => {
    const chain = endToEnd([route('b', 10, 20), route('c', 30, 21), route('a', 0, 9)]);
    expect(chain.map(({ name, reversed }) => name + (reversed ? '<' : ''))).toEqual([
      'a',
      'b',
      'c<',
    ]);
  });
});

it('gives a route its own landmarks and the others near it, each once', () => {
  const own = { ...at(50_000, 0), name: 'Own' };
  const [near, far] = [at(4000, 500), at(30_000, 500)];
  const route = { geometry: [at(0, 0), at(0, 9000)].map(toLinePoint), landmarks: [own, near] };
  expect(landmarksAlong(route, [far, near, at(0, 100)])).toEqual([own, near, at(0, 100)]);
});
