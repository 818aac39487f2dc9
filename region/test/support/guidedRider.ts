import { distanceM, travel, type LatLon, type LinePoint } from '@dustline/core/geo/point';
import { blockedSpots, takeDueWayRound } from '@dustline/core/navigation/bypasses';
import { buildCourse, type Course } from '@dustline/core/navigation/course';
import {
  beginDetour,
  findWay,
  headForRoute,
  headForSkipped,
  needsWay,
  withWay,
} from '@dustline/core/navigation/detours';
import {
  advance,
  beginFollowing,
  NEW_JOURNEY,
  type Journey,
  type JourneyEvent,
} from '@dustline/core/navigation/journey';
import { outlookOf } from '@dustline/core/navigation/outlook';
import { joinShapes } from '@dustline/core/planner/legShape';
import { graphOf } from '@dustline/core/routing/graph';
import { Router } from '@dustline/core/routing/router';
import { andorraPack } from '@dustline/dev/region/packs';
import { along, noisy, parked, timed, type Spot } from '../../../core/test/support/navigation';
import { seededRandom } from '../../../core/test/support/random';
import { readGraphFile } from '../../src/roads/graphFile';

const places = (...pairs: number[][]) => pairs.map(([lat, lon]) => ({ lat, lon }));

export const ANDORRA_RIDES = {
  Arcalís: places([42.543, 1.517], [42.6318, 1.482], [42.5426, 1.5176]),
  'Coll d’Ordino loop': places(
    [42.5075, 1.5218],
    [42.5562, 1.5332],
    [42.556, 1.5722],
    [42.5667, 1.5996],
    [42.5075, 1.5218],
  ),
  'Port de Cabús': places([42.5075, 1.5218], [42.5465, 1.4202], [42.5075, 1.5218]),
  'La Rabassa': places([42.5063, 1.5218], [42.4638, 1.4912], [42.4362, 1.5213], [42.5063, 1.5218]),
};

export async function andorraRouter() {
  const columns = await readGraphFile(await andorraPack());
  return new Router(graphOf(columns), { covers: () => true });
}

export function plannedCourse(router: Router, stops: LatLon[]): Course {
  const legs = stops.slice(1).map((to, i) => router.leg({ from: stops[i], to, profile: 'road' }));
  const { geometry, guide, ends } = joinShapes(legs);
  return buildCourse({ geometry, guide, waypoints: [0, ...ends].map((index) => ({ index })) });
}

/** Rides real roads with a journey in hand, and does for it what the app does. */
export class GuidedRider {
  journey: Journey;
  events: JourneyEvent[] = [];
  track: LatLon[] = [];
  here!: LatLon;
  private t = 0;

  constructor(
    readonly router: Router,
    readonly course: Course,
    private readonly gps = { mps: 12, seed: 1, noiseM: 0 },
  ) {
    this.journey = { ...NEW_JOURNEY, route: beginFollowing(course) };
  }

  get state() {
    return this.journey.route!.state;
  }
  get outlook() {
    return outlookOf(this.journey);
  }
  get kinds() {
    return this.events.map(({ kind }) => kind);
  }

  private pass(spots: Spot[], until = () => false) {
    const fixes = timed(noisy(spots, this.gps.seed, this.gps.noiseM), this.t);
    for (let i = 0; i < fixes.length && !until(); i++) {
      const { journey, events } = advance(this.journey, fixes[i]);
      [this.journey, this.here, this.t] = [takeDueWayRound(journey), spots[i], fixes[i].t];
      this.track.push(spots[i]);
      this.events.push(...events);
    }
  }

  stand(place = this.here, seconds = 10) {
    this.pass(parked({ ...place, trueM: 0 }, seconds));
  }
  ride(line: readonly LinePoint[], span = {}, until?: () => boolean) {
    this.pass(along([...line], { mps: this.gps.mps, ...span }), until);
  }
  rideRoute(fromM: number, toM = Infinity) {
    this.ride(this.course.finder.line, { fromM, toM });
  }
  legTo(to: LatLon, from = this.here) {
    const blocked = blockedSpots(this.journey);
    return this.router.leg({ from, to, profile: 'road', quickest: true, blocked });
  }
  chooseFuel(at: LatLon) {
    this.journey = beginDetour(this.journey, { ...at, name: 'fuel', purpose: 'fuel' });
  }

  /** Only what the app stores outlives this. */
  restart(afterS: number) {
    const { route, detour, waiting } = this.journey;
    const state = JSON.parse(JSON.stringify(route!.state));
    this.journey = { ...NEW_JOURNEY, route: { course: this.course, state }, detour, waiting };
    this.t += afterS * 1000;
  }

  async routeDetour() {
    if (!needsWay(this.journey)) return;
    const { journey, here } = this;
    const { to, leg } = await findWay(journey, journey.detour!.to, here, async (end) =>
      this.legTo(end),
    );
    this.journey = withWay(journey, to, buildCourse(leg));
  }

  /** Does as told until the present detour is over. */
  async rideDetour() {
    await this.routeDetour();
    const { to, way } = this.journey.detour!;
    const isOver = () => this.journey.detour?.to !== to || this.journey.arrived;
    this.ride(way!.course.finder.line, {}, isOver);
    this.pass(parked({ ...to, trueM: 0 }, 10), isOver);
    expect(isOver()).toBe(true);
  }

  async getBack() {
    if (!this.journey.detour && this.state.status === 'off-route')
      this.journey = headForRoute(this.journey, this.here);
    while (this.journey.detour) await this.rideDetour();
  }
}

/**
 * Rides a course with a mishap every few kilometres. After each, the rider is within the ride
 * that they made of where they were, or has been told of a skip and taken back.
 */
export async function rideWithMishaps(router: Router, course: Course, seed: number) {
  const random = seededRandom(seed * 7919);
  const between = (least: number, most: number) => least + random() * (most - least);
  const rider = new GuidedRider(router, course, {
    mps: between(9, 18),
    seed,
    noiseM: between(0, 8),
  });
  const { lengthM } = course.finder;
  const report = { mishaps: 0, skipsTold: 0, faults: [] as string[] };

  function legToNearby() {
    for (;;) {
      try {
        const leg = rider.legTo(travel(rider.here, between(0, 360), between(100, 600)));
        // Any further, and it may be a turn for home.
        if (leg.distanceM < 1400) return leg;
      } catch {
        // No road lies that way.
      }
    }
  }
  /** Each gives how far it took the rider. */
  const mishaps = {
    'wrong exit'() {
      const leg = legToNearby();
      rider.ride(leg.geometry);
      return leg.distanceM;
    },
    async 'fuel stop'() {
      const { geometry, distanceM: legM } = legToNearby();
      const [lat, lon] = geometry.at(-1)!;
      rider.chooseFuel({ lat, lon });
      await rider.rideDetour();
      if (random() < 0.5) rider.restart(300);
      rider.stand();
      return legM;
    },
    'U-turn'(atM: number) {
      // Close to where the route itself turns round, this cannot be told from following it.
      if (course.signs.waypoint.some((sign) => Math.abs(sign.atM - atM) < 400)) return 0;
      const backM = Math.max(400, atM - between(100, 3000));
      rider.rideRoute(atM, backM);
      rider.rideRoute(backM, atM);
      return 0;
    },
    restart() {
      rider.restart(between(5, 3600));
      rider.stand();
      return 0;
    },
  };

  let fromM = 0;
  for (let atM; (atM = fromM + between(1000, 4000)) < lengthM - 2500 && report.mishaps < 60;) {
    rider.rideRoute(fromM, atM);
    const fault = (what: string) =>
      report.faults.push(
        `seed ${seed}, at ${Math.round(atM)} m: ${what} ${Math.round(rider.state.progressM)} m`,
      );
    if (Math.abs(rider.state.progressM - atM) > 150) fault('riding on is placed at');
    const [name, mishap] = Object.entries(mishaps)[Math.floor(between(0, 4))];
    rider.events = [];
    const awayM = await mishap(atM);
    await rider.getBack();
    report.mishaps++;
    if (rider.state.skip && rider.kinds.includes('skipped')) {
      const { fromM: leftM, toM } = rider.state.skip;
      // A short cut may skip a few bends, but nothing here justifies another pass.
      const crowM = distanceM(course.finder.pointAt(leftM), course.finder.pointAt(toM));
      if (toM - leftM > Math.max(awayM, 3 * crowM) + 1000) fault(`${name} skips to`);
      report.skipsTold++;
      rider.journey = headForSkipped(rider.journey);
      await rider.getBack();
    }
    if (Math.abs(rider.state.progressM - atM) > awayM + (awayM ? 1500 : 150))
      fault(`${name} ends at`);
    fromM = rider.state.progressM;
  }
  rider.rideRoute(fromM);
  rider.stand();
  if (!rider.journey.arrived) report.faults.push(`seed ${seed}: never arrives`);
  return report;
}
