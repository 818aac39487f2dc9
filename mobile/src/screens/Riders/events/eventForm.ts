import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import type { LatLon } from '@dustline/core/geo/point';
import type { Route } from '@dustline/core/schemas/route';
import { scopeNameSchema, type RideEvent } from '@dustline/core/schemas/scope';
import { HOUR_MS } from '@dustline/core/time';
import type { Session } from '../../../hooks/useSession';

const USUAL_START_HOUR = 9;

export interface EventForm {
  name: string;
  /** Set only once the organizer picks one, since riders are told of each new copy. */
  route?: Route;
  startAt: Date;
  meeting?: LatLon;
  listed: boolean;
  /** The riders whose sweeper switch was touched, and how it stands. */
  sweeps: Record<string, boolean>;
}

export const formOf = (event?: RideEvent): EventForm => ({
  name: event?.name ?? '',
  startAt: event ? new Date(event.startAt) : setHours(addDays(startOfToday(), 1), USUAL_START_HOUR),
  meeting: event && { lat: event.meetLat, lon: event.meetLon },
  listed: event?.listed ?? true,
  sweeps: {},
});

type Problems = Partial<Record<'name' | 'route' | 'startAt', string>>;

export function problemsIn(form: EventForm, event?: RideEvent): Problems {
  const startsAt = form.startAt.getTime();
  // A ride is often set up at the meeting point, a little after it was meant to start.
  const isPast =
    startsAt < Date.now() - HOUR_MS && startsAt !== (event && Date.parse(event.startAt));
  return {
    name: scopeNameSchema.safeParse(form.name).error?.issues[0].message,
    route: form.route || event ? undefined : 'Choose the route to ride',
    startAt: isPast ? 'This time has passed' : undefined,
  };
}

/** Sends only what was edited, so that a change made on another phone meanwhile stays. */
export async function saveEdits(
  session: Session,
  { id, members }: RideEvent,
  { sweeps = {}, startAt, meeting, ...plan }: Partial<EventForm>,
): Promise<void> {
  for (const { userId } of members) {
    if (userId in sweeps) await session.scopeCalls.setSweeper(id, userId, sweeps[userId]);
  }
  await session.scopeCalls.editEvent(id, {
    ...plan,
    startAt: startAt?.toISOString(),
    meetLat: meeting?.lat,
    meetLon: meeting?.lon,
  });
}
