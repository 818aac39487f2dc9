import { Refusal } from '@dustline/core/api/errors';
import type { SosCase } from '@dustline/core/live/sos';
import { sosText } from '@dustline/core/live/sosText';
import type { LiveNeeds } from '../groups/scopes.service';
import { utcOffsetMin, type Safety } from './safety.service';

/** The ways to call for help that need neither data nor Dustline's server. */
export function createOutsideHelp(needs: LiveNeeds & { safety: Safety }) {
  const { phone, runtime, rider, link, safety } = needs;
  return {
    async dial(number: string): Promise<void> {
      if (await phone.telephone.dial(number)) return;
      throw new Refusal('conflict', `No call was started. Dial ${number} on any phone.`);
    },
    async textContacts({
      heldAt,
      place,
      reason,
    }: Pick<SosCase, 'heldAt' | 'place' | 'reason'>): Promise<void> {
      const numbers = safety.store.getState().contacts.flatMap((contact) => contact.phone ?? []);
      const leadMs = link.clockLeadMs();
      const text = sosText(
        { reason, heldAt: heldAt - leadMs, place: place && { ...place, t: place.t - leadMs } },
        { name: rider().displayName, utcOffsetMin: utcOffsetMin(runtime.now()) },
      );
      // A tablet has no texts, but may have a satellite messenger's app.
      if (!(await phone.telephone.text(numbers, text))) await phone.exchange.shareText(text);
    },
  };
}
