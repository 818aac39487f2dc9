import { useMemo } from 'react';
import { distanceM } from '@dustline/core/geo/point';
import { MAX_LANDMARKS, type Landmark } from '@dustline/core/schemas/route';
import { ask } from '../../components/kit/prompts';
import type { MarkerGroup } from '../../components/map/clusters';
import { landmarkMarkers } from '../../components/map/useLandmarkMarkers';
import { titleOf } from '../../components/places/placeKinds';
import { useLoaded } from '../../hooks/useLoaded';
import { useSession, type Session } from '../../hooks/useSession';
import type { FoundPlace } from '../../stores/placeStore';

/** A library may hold the trails of many countries. One file's worth, around the plan, is plenty. */
async function landmarksAround(session: Session): Promise<Landmark[]> {
  const all = await session.landmarkSearch.allLandmarks();
  const centre =
    session.planner.store.getState().plan.stops.at(0) ??
    session.map.store.getState().viewport?.centre;
  return all
    .map((landmark) => ({ landmark, awayM: centre ? distanceM(centre, landmark) : 0 }))
    .sort((a, b) => a.awayM - b.awayM)
    .slice(0, MAX_LANDMARKS)
    .map(({ landmark }) => landmark);
}

async function offerVisit(session: Session, place: FoundPlace): Promise<void> {
  const { lat, lon, note } = place;
  const name = titleOf(place);
  if (await ask(session, { title: name, message: note, confirmLabel: 'Add to route' }))
    session.planner.visitPlace({ lat, lon, name });
}

/** The waypoints from the rider's files, to plan through or round. */
export function usePlannerLandmarks(): MarkerGroup {
  const session = useSession();
  const landmarks = useLoaded('landmarks', () => landmarksAround(session)).value;
  return useMemo(
    () => landmarkMarkers(landmarks ?? [], (place) => void offerVisit(session, place)),
    [landmarks, session],
  );
}
