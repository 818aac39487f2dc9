import { Refusal } from '@dustline/core/api/errors';
import { distanceM, type LatLon } from '@dustline/core/geo/point';
import { blockedSpots } from '@dustline/core/navigation/bypasses';
import { isWayBack } from '@dustline/core/navigation/destination';
import { hasLeft } from '@dustline/core/navigation/detours';
import { REACHED_M } from '@dustline/core/navigation/journey';
import { hasLength } from '@dustline/core/planner/plannedLine';
import { distinctWays, WAY_PROFILE, wayTo, type WayTo } from '@dustline/core/planner/waysTo';
import { MAX_NAME_LENGTH } from '@dustline/core/schemas/route';
import { localDate } from '@dustline/core/text/dates';
import { shorten } from '@dustline/core/text/shorten';
import { SECOND_MS } from '@dustline/core/time';
import { createGoStore } from '../../stores/goStore';
import type { Alerts } from '../alerts/alerts.service';
import type { Basics } from '../basics';
import type { ActiveRoute } from '../library/activeRoute.service';
import type { Library } from '../library/library.service';
import type { Routes } from '../library/routes.service';
import type { Position } from '../position/position.service';
import type { Routing } from '../routing/routing.service';
import { finishInSlices } from '../runtime/inSlices';
import { createJob } from '../runtime/job.service';
import { persistStore } from '../storage/persistedStore.service';
import type { Guidance } from './guidance.service';

const REROUTE_MS = 15 * SECOND_MS;
const NOTICE_MS = 8 * SECOND_MS;

type Goal = LatLon & { name: string };

interface GoNeeds extends Basics {
  position: Position;
  alerts: Alerts;
  library: Library;
  routes: Routes;
  activeRoute: ActiveRoute;
  routing: Routing;
  guidance: Guidance;
}

/** Guidance to a place, with nothing to name or save. */
export function createGo(needs: GoNeeds) {
  const { runtime, storage, position, alerts, library, routes, activeRoute, routing, guidance } =
    needs;
  const store = createGoStore();
  const save = persistStore(runtime, store, storage.document('go', { medium: 'key' }));

  const isGoing = ({ ride } = store.getState()): boolean =>
    !!ride && ride.routeId === guidance.store.getState().routeId;

  async function findWay(
    to: Goal,
    style: WayTo['style'],
    { signal, isDetour }: { signal?: AbortSignal; isDetour?: boolean } = {},
  ): Promise<WayTo> {
    const fix = position.freshFix();
    if (!fix)
      throw new Refusal('unavailable', 'Waiting for GPS, to find the way from where you are.');
    if (distanceM(fix, to) <= REACHED_M)
      throw new Refusal('invalid_input', 'You are already here.');
    const [from, end] = [fix, to].map(({ lat, lon }) => ({ lat, lon }));
    const date = localDate(runtime.now());
    const blocked = blockedSpots(guidance.store.getState().journey);
    const { profile, avoid } = isDetour
      ? guidance.detourTerms()
      : ({ ...routing.store.getState(), profile: WAY_PROFILE } as const);
    const request = { from, to: end, quickest: style === 'quick', profile, avoid, date, blocked };
    const leg = await routing.findLeg(request, signal);
    const way = await finishInSlices(runtime.briefPauses(), wayTo(from, to, style, leg, avoid));
    if (!hasLength(way.line)) throw new Refusal('no_path', 'No road or track leads any closer.');
    return way;
  }

  function hasStrayed({ journey } = guidance.store.getState()): boolean {
    if (!isGoing() || !journey?.route || journey.arrived) return false;
    return journey.detour ? isWayBack(journey.detour.to) : hasLeft(journey.route, journey.fix);
  }

  async function reroute(signal: AbortSignal): Promise<void> {
    const { ride } = store.getState();
    if (!ride) return;
    const { line } = await findWay(ride.to, ride.style, { signal });
    const route = guidance.followedRoute();
    if (signal.aborted || route?.id !== ride.routeId || !hasStrayed()) return;
    await guidance.cancelDetour();
    await routes.putCopy({ ...route, ...line, updatedAt: library.newIdentity().updatedAt });
    alerts.raise({ kind: 'progress', title: 'New route', speech: 'New route' }, NOTICE_MS);
  }

  createJob(runtime, reroute, {
    isWanted: () => hasStrayed() && !!position.freshFix(),
    restMs: () => REROUTE_MS,
    longestRetryMs: REROUTE_MS,
  });
  // Once saved it is the rider's own plan, which a wrong turn must not replace.
  library.onChanged(({ id }) => {
    if (id === store.getState().ride?.routeId) store.setState({ ride: undefined });
  });
  runtime.add({
    // Once the ride is over, the map shows what it showed before.
    async tick() {
      const { ride } = store.getState();
      if (!ride || isGoing()) return;
      store.setState({ ride: undefined });
      if (activeRoute.store.getState().id === ride.routeId)
        await activeRoute.setActiveRoute(ride.shownBeforeId);
    },
  });

  /** Whether a prepared route is being ridden, which a place then only interrupts. */
  function isOnRoute({ journey } = guidance.store.getState()): boolean {
    return !!journey?.route && !journey.arrived && !isGoing();
  }

  return {
    isOnRoute,
    /** From the rider: the quick way, and the dirt way if there is one. */
    findWays: async (to: Goal) =>
      distinctWays(...(await Promise.all([findWay(to, 'quick'), findWay(to, 'dirt')]))),
    /** The way that guidance would take to a mate, or to a place in the midst of a route. */
    findDetour: (to: Goal) => findWay(to, 'quick', { isDetour: true }),
    /** With no way, the rider is given a bearing until one can be found. */
    async goTo(to: Goal, way?: WayTo): Promise<void> {
      await runtime.finishLoading();
      if (!way && isGoing()) return guidance.navigateInstead(to);
      if (!way || isOnRoute()) return guidance.navigateTo(to);
      const earlier = store.getState().ride;
      const shownBeforeId = earlier ? earlier.shownBeforeId : activeRoute.store.getState().id;
      const identity = library.newIdentity();
      const name = shorten(`To ${to.name}`, MAX_NAME_LENGTH);
      const color = needs.rider().defaultColor;
      await guidance.startNavigation({
        ...way.line,
        ...identity,
        kind: 'route',
        name,
        color,
        landmarks: [],
      });
      store.setState({ ride: { routeId: identity.id, to, style: way.style, shownBeforeId } });
      await save();
    },
  };
}
