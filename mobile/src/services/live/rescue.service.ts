import { isOpen, type SosCase } from '@dustline/core/live/sos';
import { mayHaveLeft } from '@dustline/core/navigation/destination';
import { changeCase, useSosStore } from '../../stores/sosStore';
import { navigateTo } from '../guidance/guidance.service';
import { followPeople } from '../guidance/people.service';

export async function rideToSos({ id, place, alert }: SosCase): Promise<void> {
  if (!place || !alert) return;
  changeCase(id, { aside: true, noticed: true });
  await navigateTo({ ...place, name: alert.senderName }, { purpose: 'sos', id });
}

/** Leads a rider who is on their way to an SOS to wherever its sender is, while it is open. */
export const followSosSender = (): Promise<void> =>
  followPeople('sos', (sender) => {
    const sos = useSosStore.getState().cases.find(({ id }) => id === sender.id);
    if (sos?.alert?.state === 'resolved') return { endedBecause: 'The SOS is resolved' };
    if (!sos || !isOpen(sos)) return { endedBecause: 'The SOS is no longer shown to you' };
    return sos.place
      ? { ...sos.place, lastKnown: mayHaveLeft(Date.now() - sos.place.t) }
      : { ...sender, lastKnown: true };
  });
