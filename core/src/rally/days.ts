import type { DayEntry, EventDay, Membership, RideEvent, RouteOption } from '../schemas/scope';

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
