import type { DayEntry, EventDay, Membership, RideEvent, RouteOption } from '../schemas/scope';
import { HOUR_MS } from '../time';

const CHECK_IN_OPENS_MS = 12 * HOUR_MS;

type Entrant = Pick<Membership, 'entries'> | undefined;

/** The day being ridden, or else the next. */
export const presentDay = ({ days, dayIndex }: RideEvent): EventDay => days[dayIndex];

export const isBetweenDays = ({
  state,
  dayIndex,
}: Pick<RideEvent, 'state' | 'dayIndex'>): boolean => state === 'scheduled' && dayIndex > 0;

export const isLastDay = ({ days, dayIndex }: { days: unknown[]; dayIndex: number }): boolean =>
  dayIndex === days.length - 1;

export const entryOf = (day: EventDay, rider: Entrant): DayEntry | undefined =>
  rider?.entries?.find(({ dayId }) => dayId === day.id);

export const chosenOption = (day: EventDay, rider: Entrant): RouteOption | undefined =>
  day.options.find(({ id }) => id === entryOf(day, rider)?.optionId);

/** The route on which a rider is judged. */
export const optionOf = (day: EventDay, rider: Entrant): RouteOption =>
  chosenOption(day, rider) ?? day.options[0];

export const isCheckInOpen = ({ state, startAt }: RideEvent, now: number): boolean =>
  state === 'live' || (state === 'scheduled' && now >= Date.parse(startAt) - CHECK_IN_OPENS_MS);

/** The option that a rider is on today. */
export const presentOption = (event: RideEvent, riderId: string): RouteOption =>
  optionOf(
    presentDay(event),
    event.members.find(({ userId }) => userId === riderId),
  );

/** A choice or a status that the server has yet to hear of. */
export interface EntryChange {
  eventId: string;
  dayId: string;
  userId: string;
  fields: { optionId: string } | (Pick<DayEntry, 'status' | 'byCrew'> & { statusAt: string });
}

const NO_ENTRY = { optionId: null, status: null, statusAt: null, byCrew: false };

function withChange(member: Membership, { dayId, userId, fields }: EntryChange): Membership {
  if (member.userId !== userId) return member;
  const entries = member.entries ?? [];
  const before = entries.find((entry) => entry.dayId === dayId);
  const others = entries.filter((entry) => entry !== before);
  return { ...member, entries: [...others, { dayId, ...NO_ENTRY, ...before, ...fields }] };
}

export function withEntryChanges(event: RideEvent, changes: readonly EntryChange[]): RideEvent {
  const own = changes.filter(({ eventId }) => eventId === event.id);
  if (own.length === 0) return event;
  return { ...event, members: event.members.map((member) => own.reduce(withChange, member)) };
}
