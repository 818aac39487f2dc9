import { isOpen, type SosCase } from '@dustline/core/live/sos';
import { mayHaveLeft } from '@dustline/core/navigation/destination';
import type { Basics } from '../basics';
import type { Guidance } from '../guidance/guidance.service';
import type { Sos } from './sos.service';

/** Leads a rider who is on their way to an SOS to wherever its sender is, while it is open. */
export function createRescue({
  runtime,
  sos,
  guidance,
}: Basics & { sos: Sos; guidance: Guidance }) {
  guidance.followPeople('sos', (sender) => {
    const found = sos.store.getState().cases.find(({ id }) => id === sender.id);
    if (found?.alert?.state === 'resolved') return { endedBecause: 'The SOS is resolved' };
    if (!found || !isOpen(found)) return { endedBecause: 'The SOS is no longer shown to you' };
    return found.place
      ? { ...found.place, lastKnown: mayHaveLeft(runtime.now() - found.place.t) }
      : { ...sender, lastKnown: true };
  });

  return {
    async rideToSos({ id, place, alert }: SosCase): Promise<void> {
      if (!place || !alert) return;
      sos.putSosAside(id);
      await guidance.navigateTo({ ...place, name: alert.senderName }, { purpose: 'sos', id });
    },
  };
}
