import { Refusal } from '@dustline/core/api/errors';
import { distanceM, type LatLon } from '@dustline/core/geo/point';
import { routeInSteps } from '@dustline/core/gpx/import';
import { RIDDEN_OFF_M } from '@dustline/core/navigation/journey';
import { nextMark, type TrackMark } from '@dustline/core/navigation/ownTrack';
import { MAX_FILE_POINTS } from '@dustline/core/schemas/common';
import { SECOND_MS } from '@dustline/core/time';
import { createFreeRideStore } from '../../stores/freeRideStore';
import type { Basics } from '../basics';
import type { Library } from '../library/library.service';
import { runUnsavedMatching, type OfflineMatching } from '../library/mapMatching.service';
import type { Routes } from '../library/routes.service';
import type { Position } from '../position/position.service';
import { finishInSlices } from '../runtime/inSlices';
import { createJob } from '../runtime/job.service';
import type { Guidance } from './guidance.service';

const FUEL = { everyMs: 20 * SECOND_MS, everyM: 200 };

interface FreeRideNeeds extends Basics {
  position: Position;
  library: Library;
  routes: Routes;
  guidance: Guidance;
  offline: OfflineMatching;
}

/** A ride with no route. Guidance may come and go in its midst. */
export function createFreeRide(needs: FreeRideNeeds) {
  const { runtime, storage, position, library, guidance } = needs;
  const store = createFreeRideStore();
  const storedIsOn = storage.document<boolean>('free-ride', { medium: 'key' });
  const log = storage.log<TrackMark>('free-ride-track');
  let fuelSoughtAt: LatLon | undefined;
  let trackBackId: string | undefined;

  function show(isOn: boolean, track: TrackMark[] = []): Promise<void> {
    fuelSoughtAt = undefined;
    store.setState({ isOn, track, markCount: track.length }, true);
    return position.needTracking('free-ride', isOn);
  }

  position.onFixes(async (fixes) => {
    const { isOn, track, markCount } = store.getState();
    if (!isOn) return;
    for (const fix of fixes) {
      const mark = nextMark(track.at(-1), fix);
      if (mark) track.push(mark);
    }
    if (track.length === markCount) return;
    store.setState({ markCount: track.length });
    // A full disk costs only the part of the track that a restart would have kept.
    await log.append(track.slice(markCount)).catch(() => {});
    const { arrived, fix: arrivedAt } = guidance.store.getState().journey ?? {};
    if (arrived && arrivedAt && distanceM(arrivedAt, track[track.length - 1]) > RIDDEN_OFF_M)
      await guidance.endNavigation();
  });

  async function findFuel(): Promise<void> {
    const fix = position.freshFix();
    if (!fix) return;
    const from = (fuelSoughtAt = { lat: fix.lat, lon: fix.lon });
    const { station, leg } = (await guidance.findNearestFuel(from).catch(() => undefined)) ?? {};
    store.setState({
      hasSoughtFuel: true,
      fuel: station && {
        name: station.name,
        distanceM: leg?.distanceM ?? distanceM(from, station),
        byRoad: !!leg,
      },
    });
  }

  function isFuelStale(fix = position.freshFix()): boolean {
    const { isOn, fuel } = store.getState();
    if (!isOn || !fix || guidance.store.getState().journey) return false;
    return !fuel?.byRoad || !fuelSoughtAt || distanceM(fuelSoughtAt, fix) > FUEL.everyM;
  }

  runUnsavedMatching(needs, () => trackBackId);
  createJob(runtime, findFuel, {
    isWanted: () => isFuelStale(),
    restMs: () => (fuelSoughtAt ? FUEL.everyMs : 0),
  });
  runtime.add({ open: async () => (await storedIsOn.load()) && show(true, await log.load()) });

  return {
    store,
    async startRide(): Promise<void> {
      if (!store.getState().isOn) {
        await runtime.attempt(() => log.remove().then(() => storedIsOn.save(true)));
        await show(true);
      }
      await position.askForLocation();
    },
    async endRide(): Promise<void> {
      await show(false);
      await runtime.attempt(() => storedIsOn.remove().then(log.remove));
    },
    /** Guides the rider back the way that they came. */
    async trackBack(): Promise<void> {
      const back = store.getState().track.slice(-MAX_FILE_POINTS).reverse();
      if (back.length < 2) throw new Refusal('invalid_input', 'You have not ridden anywhere yet.');
      const line = {
        points: back.map(({ lat, lon, ele }) => ({ lat, lon, ele })),
        segmentStarts: new Set(back.flatMap(({ afterGap }, i) => (afterGap ? i + 1 : []))),
        routePoints: [],
        ownWaypoints: [],
      };
      const heading = { name: 'Back along my track', color: needs.rider().defaultColor };
      const unsaved = await finishInSlices(runtime, routeInSteps(line, heading));
      const route = { ...unsaved, ...library.newIdentity() };
      await guidance.startNavigation(route);
      // The line guides at once, and gains its turns when a map can give them.
      trackBackId = route.id;
    },
  };
}
