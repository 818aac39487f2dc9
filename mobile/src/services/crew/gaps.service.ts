import type { StoreApi } from 'zustand';
import { measureGaps, type Ways } from '@dustline/core/crew/gaps';
import { gapLine, lapseWording } from '@dustline/core/crew/gapWording';
import { isRidingIn, watchMates, type MateWatch } from '@dustline/core/crew/mateWatch';
import { trackRiders, type ProgressByRider } from '@dustline/core/crew/progress';
import { RiddenTrack } from '@dustline/core/crew/riddenTrack';
import { decodeLine, encodeLine } from '@dustline/core/geo/polyline';
import { RECENT_MS } from '@dustline/core/live/company';
import { placedRiders, type PlacedRider } from '@dustline/core/live/roster';
import { isOnDuty } from '@dustline/core/live/scopes';
import { finderOf } from '@dustline/core/navigation/passes';
import type { Group, RideEvent, Scope } from '@dustline/core/schemas/scope';
import { SECOND_MS } from '@dustline/core/time';
import { createGapStore, NO_GAPS, type GapState } from '../../stores/gapStore';
import type { LivePositions } from '../groups/livePositions.service';
import type { LiveNeeds } from '../groups/scopes.service';
import type { Guidance } from '../guidance/guidance.service';
import type { Routes } from '../library/routes.service';
import type { Sharing } from '../sharing/sharing.service';
import type { Crew } from './crew.service';

const SHOWN_MS = 12 * SECOND_MS;
const SAVE_EVERY_MS = 20 * SECOND_MS;
const WORST_FIX_M = 30;
/** The work grows with the number of riders, and so does the time between measurements. */
const REST_MS = { least: 2 * SECOND_MS, perRider: 50, most: 20 * SECOND_MS };
// At least 100 km of the rider's own, and 10 km of a mate's, which is never stored.
const TRACK_POINTS = { own: 4000, mate: 400 };

interface GapNeeds extends LiveNeeds {
  crew: Crew;
  guidance: Guidance;
  live: LivePositions;
  routes: Routes;
  sharing: Sharing;
}

interface Ride extends Pick<Ways, 'route'> {
  mates: PlacedRider[];
  order?: GapState['order'];
}

/** What a restart in mid-ride must not forget, or a mate would be told of twice, or never. */
interface SavedGaps {
  savedAt: number;
  polyline: string;
  watch: MateWatch;
}

/** Follows how far by road the rider is from those whom they are out with, and speaks of a lapse. */
export function createGaps(needs: GapNeeds): { store: StoreApi<GapState> } {
  const { runtime, rider, link, position, alerts, crew, guidance, live, routes, sharing } = needs;
  const store = createGapStore();
  const stored = needs.storage.document<SavedGaps>('gaps');
  let savedAt: number | undefined;
  let ownTrack = new RiddenTrack(TRACK_POINTS.own);
  let mateTracks = new Map<string, RiddenTrack>();
  let followed: { routeId?: string; progress: ProgressByRider } = { progress: {} };
  let watch: MateWatch = {};
  let measuredAt = -Infinity;

  async function restore(): Promise<void> {
    const saved = await stored.load();
    savedAt = saved?.savedAt;
    if (!saved || Math.abs(runtime.now() - saved.savedAt) > RECENT_MS) return forget();
    ownTrack = new RiddenTrack(TRACK_POINTS.own, decodeLine(saved.polyline));
    watch = saved.watch;
  }

  async function save(now: number, hasTold: boolean): Promise<void> {
    if (!hasTold && Math.abs(now - (savedAt ?? 0)) < SAVE_EVERY_MS) return;
    savedAt = now;
    await stored.save({ savedAt, polyline: encodeLine(ownTrack.line), watch });
  }

  async function forget(): Promise<void> {
    if (savedAt === undefined) return;
    savedAt = undefined;
    await stored.remove();
  }

  function groupRide(group: Group): Ride {
    const mates = placedRiders([group], live.store.getState().positions).filter(
      ({ member }) => member.userId !== rider().id,
    );
    mateTracks = new Map(
      mates.map(({ position: seen }) => {
        const track = mateTracks.get(seen.userId) ?? new RiddenTrack(TRACK_POINTS.mate);
        track.extend(seen);
        return [seen.userId, track];
      }),
    );
    const route = routes.heldRoute(guidance.store.getState().routeId);
    if (!route) return { mates };
    const known = followed.routeId === route.id ? followed.progress : {};
    const userIds = group.members.map(({ userId }) => userId);
    const progress = trackRiders(finderOf(route.geometry), known, userIds, crew.positionsIn(group));
    followed = { routeId: route.id, progress };
    return { mates, route: { lengthM: finderOf(route.geometry).lengthM, progress } };
  }

  function eventRide(event: RideEvent, now: number): Ride {
    const { entries } = crew.readCrewBoard(event, now);
    const own = entries.find(({ member }) => member.userId === rider().id);
    const route = own?.option.route;
    mateTracks.clear();
    return {
      mates: entries
        .filter(
          (entry) => entry !== own && entry.option === own?.option && isRidingIn(entry, watch),
        )
        .flatMap(({ member, position: seen }) => (seen ? { member, position: seen } : [])),
      route: route ? { lengthM: route.distanceM, progress: crew.progressOn(route.id) } : undefined,
      order: Object.fromEntries(
        entries.map(({ member, option, atM }) => [
          member.userId,
          atM && atM / (option.route?.distanceM ?? atM),
        ]),
      ),
    };
  }

  async function tick(now: number): Promise<void> {
    const scope = sharing.currentScope();
    if (!scope || scope.members.length < 2) {
      watch = {};
      mateTracks.clear();
      store.setState(NO_GAPS, true);
      return forget();
    }
    if (
      Math.abs(now - measuredAt) < Math.min(REST_MS.most, REST_MS.perRider * scope.members.length)
    )
      return;
    measuredAt = now;
    if (scope.type === 'event') await crew.catchUp(scope);
    // The rider may have left it, or signed out, meanwhile.
    const current = sharing.currentScope();
    if (current?.id === scope.id && !runtime.signal.aborted) await measure(current, runtime.now());
  }

  async function measure(scope: Scope, now: number): Promise<void> {
    const here = position.ownSighting();
    const { id, units } = rider();
    const { mates, route, order } =
      scope.type === 'event' ? eventRide(scope, now) : groupRide(scope);
    if (!here) return store.setState({ ...NO_GAPS, order: order ?? {} });

    const gaps = measureGaps(mates, id, here, {
      route,
      tracks: new Map(mateTracks).set(id, ownTrack),
    });
    const watched = watchMates(watch, gaps, {
      type: scope.type,
      here,
      linkedSince: link.linkedSince(),
      now,
    });
    watch = watched.watch;
    const view = { here, units, linked: link.isLinked(), now };
    const aheadM = Object.fromEntries(
      gaps.map((gap) => [gap.member.userId, gap.offRoute ? undefined : gap.aheadM]),
    );
    store.setState({
      line: gapLine(gaps, watch, view),
      aheadM,
      order: order ?? { ...aheadM, [id]: 0 },
    });
    for (const found of watched.lapses) {
      // The crew hear of silence from their board.
      if (found.lapse === 'silent' && isOnDuty(scope, id)) continue;
      alerts.raise({ kind: 'message', ...lapseWording(found, view) }, SHOWN_MS);
    }
    const hasCompany = mates.some((mate) => now - mate.position.ts < RECENT_MS);
    await (hasCompany ? save(now, watched.lapses.length > 0) : forget());
  }

  position.onFixes((fixes) => {
    for (const fix of fixes) if (fix.accuracyM <= WORST_FIX_M) ownTrack.extend(fix);
  });
  runtime.add({ open: restore, everyMs: REST_MS.least, tick, stop: forget });
  return { store };
}
