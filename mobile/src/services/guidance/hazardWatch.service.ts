import { distanceM, type LatLon } from '@dustline/core/geo/point';
import { HAZARD_REACH_M, hazardsAhead } from '@dustline/core/navigation/hazardsAhead';
import { isUsable } from '@dustline/core/navigation/navigator';
import { SECOND_MS } from '@dustline/core/time';
import type { Alerts } from '../alerts/alerts.service';
import type { Basics } from '../basics';
import type { Landmarks } from '../library/landmarks.service';
import type { Library } from '../library/library.service';
import type { Position } from '../position/position.service';
import { callAlert } from './announcer.service';
import type { Guidance } from './guidance.service';

const SHOWN_MS = 20 * SECOND_MS;

interface HazardWatchNeeds extends Basics {
  position: Position;
  alerts: Alerts;
  library: Library;
  landmarks: Landmarks;
  guidance: Guidance;
  isRidingFree: () => boolean;
}

/** Calls hazards wherever a route does not: with none, off it, and on a detour. */
export function runHazardWatch(needs: HazardWatchNeeds): void {
  const { phone, rider, position, alerts, library, landmarks, guidance } = needs;
  let called: LatLon[] = [];

  position.onFixes(() => {
    const fix = position.freshFix();
    const { journey } = guidance.store.getState();
    const isGuided = journey?.arrived === false;
    const isWatched = isGuided
      ? !!journey.detour || journey.route?.state.status !== 'on-route'
      : needs.isRidingFree();
    if (!fix || !isUsable(fix)) return;
    called = called.filter((place) => distanceM(fix, place) <= HAZARD_REACH_M);
    if (!isWatched) return;
    const route = guidance.followedRoute();
    const known = [
      ...library.store.getState().places,
      ...(route ? landmarks.landmarksOf(route) : []),
    ];
    for (const call of hazardsAhead(known, fix, journey?.detour?.way)) {
      if (called.some((place) => distanceM(place, call.landmark) === 0)) continue;
      called.push(call.landmark);
      // The banner does not count down, so it gives no distance.
      const alert = callAlert(call, call.atM - call.inM, true, rider().units);
      alerts.raise({ ...alert, title: 'Hazard ahead' }, SHOWN_MS);
      phone.signals.haptic('warning');
    }
  });
}
