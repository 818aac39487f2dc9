import { withFuel } from '@dustline/core/navigation/course';
import type { Route } from '@dustline/core/schemas/route';
import { MINUTE_MS } from '@dustline/core/time';
import { useGuidanceStore } from '../../stores/guidanceStore';
import { useNetworkStore } from '../../stores/networkStore';
import { currentRider } from '../../stores/sessionStore';
import { poisAlong } from '../places/place.service';
import { steer } from './steering.service';

let asked: { route: Route; at: number } | undefined;

/** Puts the known stations on the route's course. */
export function markFuel(): void {
  const { journey, fuel } = useGuidanceStore.getState();
  if (!journey?.route || !fuel) return;
  const course = withFuel(journey.route.course, fuel, currentRider().tankRangeKm);
  steer({ ...journey, route: { ...journey.route, course } });
}

export function forgetFuel(): void {
  asked = undefined;
}

/** Finds the stations along the route, and asks again for as long as the server has not answered. */
export async function keepFuelKnown(now: number): Promise<void> {
  const { route, fuel: known } = useGuidanceStore.getState();
  if (!route) return;
  const canImprove = known?.fromCache !== false && useNetworkStore.getState().online;
  if (asked?.route === route && (!canImprove || Math.abs(now - asked.at) < MINUTE_MS)) return;
  asked = { route, at: now };
  const fuel = await poisAlong(route.geometry, 'fuel').catch(() => undefined);
  if (!fuel || useGuidanceStore.getState().route !== route) return;
  useGuidanceStore.setState({ fuel });
  markFuel();
}
