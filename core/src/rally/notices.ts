import type { EventDay, Membership, RideEvent } from '../schemas/scope';
import { entryOf, presentDay } from './days';

const routeIdsOf = ({ options }: EventDay): string => options.map(({ route }) => route?.id).join();
const meetingOf = ({ meetName, meetLat, meetLon }: EventDay): string =>
  [meetName, meetLat, meetLon].join();

/** What has changed in the days that are still to ride. */
export function planNotices(before: RideEvent, { name, days, dayIndex }: RideEvent): string[] {
  const notices = days.flatMap((day, index) => {
    const was = before.days.find(({ id }) => id === day.id);
    if (!was || index < dayIndex) return [];
    const which = days.length > 1 ? `${name}, day ${index + 1},` : name;
    return [
      routeIdsOf(was) !== routeIdsOf(day) &&
        (day.options.length > 1
          ? `The routes of ${which} have changed.`
          : `The route of ${which} has changed.`),
      was.startAt !== day.startAt && `${which} has a new start time.`,
      meetingOf(was) !== meetingOf(day) && `${which} has a new meeting point.`,
    ];
  });
  const [were, are] = [before.days, days].map((all) => all.map(({ id }) => id).join());
  return [were !== are && `The days of ${name} have changed.`, ...notices].filter(
    (notice) => notice !== false,
  );
}

const MARKS = { started: 'checked in', finished: 'finished', retired: 'retired and safe' };

/** A rider hears what the crew say of them, in case they tapped the wrong name. */
export function statusNotices(event: RideEvent, before?: Membership, after?: Membership): string[] {
  const [was, is] = [before, after].map((member) => entryOf(presentDay(event), member));
  return is?.byCrew && is.status && is.status !== was?.status
    ? [`The crew of ${event.name} marked you as ${MARKS[is.status]}.`]
    : [];
}
