import { FLAG } from '@dustline/core/routing/ways';
import { isSet, wayPassage } from '../roads/access';
import type { Tags } from '../sources';

const PETROL = /^fuel:(octane_\d+|e5|e10|petrol|gasoline|unleaded)(_|$)/i;
/** A station that lacks only a premium or a blend may well sell the ordinary grade. */
const ORDINARY_PETROL = /^fuel:(octane_(87|95)|petrol|gasoline|unleaded)$/i;
/** Sold at pumps of their own. Diesel and LPG are not: mappers list them and leave petrol unsaid. */
const SOLD_APART =
  /^fuel:([cl]ng|biogas|biomethane|methane|hydrogen|[cl]?h2|h\d\d|electricity|avgas|jet)/i;
const SOLE_USERS = ['hgv', 'bus', 'psv', 'boat'];

/** Whether a motorcycle can fill up at an `amenity=fuel`. */
export function fuelsMotorcycles(tags: Tags): boolean {
  if (SOLE_USERS.some((key) => tags[key] === 'only')) return false;
  if (wayPassage(tags, false).flags & (FLAG.closed | FLAG.permit)) return false;
  const listed = Object.keys(tags).filter((key) => key.startsWith('fuel:'));
  const sold = listed.filter((key) => isSet(tags[key]));
  if (sold.some((key) => PETROL.test(key))) return true;
  if (listed.some((key) => ORDINARY_PETROL.test(key) || tags[key] === 'only')) return false;
  return sold.length === 0 || !sold.every((key) => SOLD_APART.test(key));
}
