import { Refusal } from '@dustline/core/api/errors';
import { placeApi } from '@dustline/core/api/places';
import { joinFuel } from '@dustline/core/collection/dayFigures';
import { overnightsAlong, partColor, type DayEnd } from '@dustline/core/collection/days';
import { gapBetween, legAcross, needsLeg } from '@dustline/core/collection/join';
import { distinctLandmarks, placesNearInSteps } from '@dustline/core/collection/landmarks';
import {
  landmarkOf,
  markedOvernights,
  overnightPieces,
} from '@dustline/core/collection/overnights';
import { reverseSection } from '@dustline/core/collection/reverse';
import { measured, type TrailSection } from '@dustline/core/collection/section';
import { partOf, trailOf, type Trail } from '@dustline/core/collection/trail';
import { distancesAlong } from '@dustline/core/geo/line';
import { toLatLon } from '@dustline/core/geo/point';
import { withSuffix } from '@dustline/core/library/versions';
import { newStop } from '@dustline/core/planner/edits';
import { legsOf } from '@dustline/core/planner/plan';
import type { RoutePois } from '@dustline/core/route/corridor';
import type { Collection } from '@dustline/core/schemas/collection';
import type { Overnight } from '@dustline/core/schemas/overnight';
import {
  MAX_LANDMARKS,
  MAX_NAME_LENGTH,
  type Landmark,
  type Route,
} from '@dustline/core/schemas/route';
import type { Steps } from '@dustline/core/steps';
import { shorten } from '@dustline/core/text/shorten';
import type { Basics } from '../basics';
import type { Landmarks } from '../library/landmarks.service';
import type { Library } from '../library/library.service';
import type { Routes } from '../library/routes.service';
import type { BaseMap } from '../places/map.service';
import type { Places } from '../places/places.service';
import type { OfflinePlaces } from '../places/turnOffs.service';
import { finishInSlices, inSlices } from '../runtime/inSlices';
import type { LegFinder } from './legShapes.service';

/** Routes end to end, from which new ones are cut. They themselves never change. */
export interface Source {
  /** The first of them, whose colour and settings the new ones take. */
  route: Route;
  trail: Trail;
  landmarks: Landmark[];
  /** The gaps between them that no Smart leg was found for. */
  failedGaps: number;
}

interface DaysNeeds extends Basics {
  library: Library;
  routes: Routes;
  landmarks: Landmarks;
  map: BaseMap;
  places: Places;
  offline: OfflinePlaces;
  planner: Pick<LegFinder, 'findShape'>;
}

export function createDays(needs: DaysNeeds) {
  const { runtime, net, library, routes, map, places, planner } = needs;

  function* newRoute(
    { route, trail }: Source,
    name: string,
    fromM: number,
    toM: number,
  ): Steps<Route> {
    return {
      ...route,
      ...(yield* measured(yield* partOf(trail, fromM, toM))),
      ...library.newIdentity(),
      name: shorten(name, MAX_NAME_LENGTH),
      landmarks: [],
    };
  }

  async function saveParts(
    source: Source,
    fields: Pick<Collection, 'name' | 'landmarks' | 'days'>,
    parts: { name: string; toM: number }[],
  ): Promise<string> {
    const made: Route[] = [];
    await inSlices(runtime, parts.entries(), async ([i, { name, toM }]) => {
      const color = partColor(source.route.color, i);
      const part = newRoute(source, name, parts[i - 1]?.toM ?? 0, toM);
      made.push({ ...(await finishInSlices(runtime, part)), color });
    });
    const collection: Collection = {
      ...library.newIdentity(),
      ...fields,
      kind: 'collection',
      landmarks: distinctLandmarks(fields.landmarks).slice(0, MAX_LANDMARKS),
      routeIds: made.map(({ id }) => id),
    };
    await library.saveItems([collection, ...made]);
    return collection.id;
  }

  async function legBetween(
    before: TrailSection,
    after: TrailSection,
  ): Promise<TrailSection | undefined> {
    const gap = gapBetween(before, after);
    if (!needsLeg(gap)) return undefined;
    const stops = [gap.from, gap.to].map((point) => newStop(toLatLon(point), 'smart'));
    const [leg] = legsOf({ profile: before.profile, stops }, {});
    return legAcross(gap, await planner.findShape(leg), before.profile);
  }

  return {
    /** Reads the routes, and closes each gap between them with a Smart leg. */
    async loadSource(wanted: { id: string; reversed?: boolean }[]): Promise<Source> {
      const sections: TrailSection[] = [];
      const loaded: Route[] = [];
      const landmarks: Landmark[][] = [];
      let failedGaps = 0;
      await inSlices(runtime, wanted, async ({ id, reversed }) => {
        const route = await routes.loadRoute(id);
        if (!route) throw new Refusal('not_found', 'That route has been deleted.');
        const section = reversed ? await finishInSlices(runtime, reverseSection(route)) : route;
        const before = sections.at(-1);
        const leg = before && (await legBetween(before, section));
        if (leg?.waypoints[1].dashed) failedGaps++;
        sections.push(...(leg ? [leg] : []), section);
        const whole = await finishInSlices(runtime, needs.landmarks.withLandmarksInSteps(route));
        landmarks.push(whole.landmarks);
        loaded.push(route);
      });
      const trail = await finishInSlices(runtime, trailOf(sections));
      return {
        route: loaded[0],
        trail,
        landmarks: distinctLandmarks([...new Set(landmarks.flat())]),
        failedGaps,
      };
    },

    /** `fromRegion` is false if only the rider's marked places and packs could be looked through. */
    async findOvernights({
      trail,
      landmarks,
    }: Source): Promise<{ overnights: Required<DayEnd>[]; fromRegion: boolean }> {
      let mapped: Overnight[] = [];
      let fromRegion = true;
      try {
        await net.requireServer();
        const { coverage } = map.store.getState().region ?? (await map.refreshRegion());
        const pieces = await finishInSlices(runtime, overnightPieces(trail.line, coverage));
        for (const polyline of pieces)
          mapped.push(...(await net.api(placeApi.overnights, { query: { polyline } })));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        fromRegion = false;
        mapped = await needs.offline.overnights(trail.line.line);
      }
      // Where a trail comes back on itself, several of its pieces find the same place.
      const distinct = new Map(mapped.map((one) => [`${one.lat} ${one.lon} ${one.kind}`, one]));
      const beds = [
        ...(await finishInSlices(runtime, markedOvernights(landmarks))),
        ...distinct.values(),
      ];
      return {
        overnights: await finishInSlices(runtime, overnightsAlong(trail, beds)),
        fromRegion,
      };
    },

    /** The fuel along lines that follow one another. A line with no answer counts as unknown. */
    async findFuel(
      sections: readonly TrailSection[],
      landmarks: Landmark[],
      signal: AbortSignal,
    ): Promise<RoutePois> {
      const parts: RoutePois[] = [];
      await inSlices(runtime, sections, async ({ geometry }) => {
        const toM = distancesAlong(geometry)[geometry.length - 1];
        const unknown = { lengthM: toM, pois: [], unknown: [{ fromM: 0, toM }] };
        if (signal.aborted) return parts.push(unknown);
        const near = await finishInSlices(runtime, placesNearInSteps(geometry, landmarks));
        return parts.push(await places.poisAlong(geometry, 'fuel', near).catch(() => unknown));
      });
      return joinFuel(parts);
    },

    /** These two give the id of a new collection. */
    saveDays: (source: Source, name: string, ends: DayEnd[]) =>
      saveParts(
        source,
        {
          name: withSuffix(name, ' in days'),
          days: true,
          landmarks: [
            ...ends.flatMap(({ place }) => (place && landmarkOf(place, source.landmarks)) ?? []),
            ...source.landmarks,
          ],
        },
        [...ends, { atM: Infinity }].map(({ atM, place }: DayEnd, day) => ({
          name: `Day ${day + 1}${place?.name ? ` to ${place.name}` : ''}`,
          toM: atM,
        })),
      ),

    saveSplit: (source: Source, atM: number) =>
      saveParts(
        source,
        { name: withSuffix(source.route.name, ' in two'), landmarks: source.landmarks },
        [atM, Infinity].map((toM, i) => ({
          name: withSuffix(source.route.name, `, part ${i + 1}`),
          toM,
        })),
      ),

    /** Gives the id of a new route. */
    async savePart(source: Source, name: string, fromM = 0, toM = Infinity): Promise<string> {
      const route = await finishInSlices(runtime, newRoute(source, name, fromM, toM));
      const isWhole = fromM === 0 && toM === Infinity;
      const landmarks = isWhole
        ? source.landmarks
        : await finishInSlices(runtime, placesNearInSteps(route.geometry, source.landmarks));
      await library.saveItem({ ...route, landmarks: landmarks.slice(0, MAX_LANDMARKS) });
      return route.id;
    },
  };
}
