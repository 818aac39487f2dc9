import { MINUTE_MS } from '../time';
import { CREW_STATUSES, needsAttention, type BoardEntry, type CrewStatus } from './board';
import { isFresh, isHeardToBeSilent } from './mateWatch';

/** A rider who hovers at a limit is spoken of once, until they have been fine for this long. */
const ALL_CLEAR_MS = 5 * MINUTE_MS;

/** The worst that the board has said of each rider, and when they last needed attention. */
export type Concerns = Readonly<Record<string, { status: CrewStatus; at: number } | undefined>>;

interface Listener {
  viewerId: string;
  linkedSince?: number;
  now: number;
}

function isCertain(
  { status, position, hasSetOff }: BoardEntry,
  { linkedSince, now }: Listener,
): boolean {
  if (!position || linkedSince === undefined) return false;
  if (status === 'silent') return isHeardToBeSilent(position.ts, linkedSince, now);
  // On their way to the start, everyone is off route. A call for help is spoken as it comes.
  if ((status === 'off-route' && !hasSetOff) || status === 'needs-help') return false;
  return isFresh(position, now);
}

/** The riders who newly need attention, or more of it than before. */
export function raiseConcerns(
  before: Concerns,
  entries: readonly BoardEntry[],
  listener: Listener,
): { concerns: Concerns; raised: BoardEntry[] } {
  const { viewerId, now } = listener;
  const concerns: Record<string, Concerns[string]> = {};
  const raised: BoardEntry[] = [];
  for (const entry of entries) {
    const { status, member } = entry;
    const known = before[member.userId];
    if (!needsAttention(entry) || member.userId === viewerId) {
      if (known && Math.abs(now - known.at) < ALL_CLEAR_MS) concerns[member.userId] = known;
      continue;
    }
    const isWorse = !known || CREW_STATUSES.indexOf(status) < CREW_STATUSES.indexOf(known.status);
    const needsTelling = isWorse && isCertain(entry, listener);
    if (needsTelling) raised.push(entry);
    concerns[member.userId] = needsTelling ? { status, at: now } : known && { ...known, at: now };
  }
  return { concerns, raised };
}
