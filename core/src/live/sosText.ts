import { mapLink } from '../geo/mapLink';
import { formatMoment } from '../text/moment';
import { MINUTE_MS } from '../time';
import type { SosCase } from './sos';
import { SOS_REASONS } from './sosWording';
import { formatHemispheres } from './whereabouts';

const SAME_MOMENT_MS = 2 * MINUTE_MS;

/** A text message. It may be hours on its way, so it gives times and no ages. */
export function sosText(
  { heldAt, place, reason }: Pick<SosCase, 'heldAt' | 'place' | 'reason'>,
  { name, utcOffsetMin }: { name: string; utcOffsetMin: number },
): string {
  const at = (moment: number): string => formatMoment(moment, utcOffsetMin);
  const call = `SOS from ${name}${reason ? ` (${SOS_REASONS[reason]})` : ''} at ${at(heldAt)}.`;
  if (!place) return `${call} My phone has no position.`;
  const taken = Math.abs(place.t - heldAt) < SAME_MOMENT_MS ? '' : ` at ${at(place.t)}`;
  // A degree sign is not in the GSM alphabet, and would split the text into three.
  const coordinates = formatHemispheres(place).join(', ').replaceAll('°', '');
  return `${call} Position${taken}: ${coordinates} ${mapLink(place)}`;
}
