import { distanceM } from '@dustline/core/geo/point';
import { hasOutrun, type SosCase } from '@dustline/core/live/sos';
import { useGuidanceStore } from '../../stores/guidanceStore';
import { changeCase, openCases } from '../../stores/sosStore';
import { navigateTo } from '../guidance/guidance.service';
import { beginDetour } from '../guidance/detours.service';
import { ownSighting } from './ownPosition.service';

export async function rideToSos({ id, place, alert }: SosCase): Promise<void> {
  if (!place || !alert) return;
  changeCase(id, { aside: true, noticed: true, ridingTo: place });
  await navigateTo({ ...place, name: alert.senderName });
}

/** Turns a rider who is on their way to an SOS towards wherever its sender has moved. */
export async function followSosSender(): Promise<void> {
  const { detour, arrived } = useGuidanceStore.getState().journey ?? {};
  if (!detour || arrived) return;
  const sos = openCases().find(({ ridingTo }) => ridingTo && distanceM(ridingTo, detour.to) === 0);
  if (!sos?.place || !hasOutrun(sos.place, detour.to, ownSighting())) return;
  changeCase(sos.id, { ridingTo: sos.place });
  await beginDetour({ ...detour.to, lat: sos.place.lat, lon: sos.place.lon });
}
