import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import type { z } from 'zod';
import {
  dayStartSchema,
  eventDetailsSchema,
  type DayPlan,
  type EventPlan,
} from '@dustline/core/api/events';
import { toLatLon, type LatLon } from '@dustline/core/geo/point';
import { decodeLine } from '@dustline/core/geo/polyline';
import type { Route } from '@dustline/core/schemas/route';
import { scopeNameSchema, type RideEvent, type SharedRoute } from '@dustline/core/schemas/scope';
import { HOUR_MS } from '@dustline/core/time';
import type { Session } from '../../../hooks/useSession';

const USUAL_START_HOUR = 9;

export interface OptionForm {
  id: string;
  name: string;
  summary: Pick<SharedRoute, 'name' | 'color' | 'distanceM' | 'thumbnail'> | null;
  /** Set only once the organizer picks one, since riders are told of each new copy. */
  route?: Route;
}

export interface DayForm {
  id: string;
  startAt: Date;
  meetName: string;
  /** Without one, riders meet at the start of the first option. */
  meeting?: LatLon;
  options: OptionForm[];
}

export interface EventForm {
  name: string;
  description: string;
  maxRiders: string;
  days: DayForm[];
  listed: boolean;
  /** The riders whose sweeper switch was touched, and how it stands. */
  sweeps: Record<string, boolean>;
}

export const newDay = (id: string, after?: DayForm): DayForm => ({
  id,
  startAt: addDays(after?.startAt ?? setHours(startOfToday(), USUAL_START_HOUR), 1),
  meetName: '',
  options: [],
});

export const formOf = (event: RideEvent | undefined, draftId: string): EventForm => ({
  name: event?.name ?? '',
  description: event?.description ?? '',
  maxRiders: String(event?.maxRiders ?? ''),
  days: event?.days.map(({ id, startAt, meetName, meetLat, meetLon, options }) => ({
    id,
    startAt: new Date(startAt),
    meetName,
    meeting: { lat: meetLat, lon: meetLon },
    options: options.map(({ route, ...option }) => ({ ...option, summary: route })),
  })) ?? [newDay(draftId)],
  listed: event?.listed ?? true,
  sweeps: {},
});

export const routeStartOf = ({ options: [first] }: DayForm): LatLon | undefined =>
  first?.summary ? toLatLon(decodeLine(first.summary.thumbnail)[0]) : undefined;

export const hasExtras = ({ description, maxRiders, days }: EventForm): boolean =>
  !!(description || maxRiders || days.length > 1 || days[0].meetName || days[0].options.length > 1);

const capOf = (typed: string): number | null => (typed.trim() ? Number(typed) : null);

/** By field. Those of a day or an option follow its id. */
export type Problems = Record<string, string | undefined>;

export function problemsIn(form: EventForm, event: RideEvent | undefined, now: number): Problems {
  const fault = (schema: z.ZodType, value: unknown): string | undefined =>
    schema.safeParse(value).error?.issues[0].message;
  const { shape } = eventDetailsSchema;
  const problems: Problems = {
    name: fault(shape.name, form.name),
    description: fault(shape.description, form.description),
    maxRiders: fault(shape.maxRiders, capOf(form.maxRiders)),
  };
  form.days.forEach(({ id, startAt, meetName, options }, index) => {
    const stored = event?.days.find((day) => day.id === id);
    // A ride is often set up at the meeting point, a little after it was meant to start.
    if (startAt.getTime() < now - HOUR_MS && startAt.toISOString() !== stored?.startAt)
      problems[`${id} startAt`] = 'This time has passed';
    else if (index > (event?.dayIndex ?? 0) && startAt <= form.days[index - 1].startAt)
      problems[`${id} startAt`] = `Start after day ${index}`;
    if (options.length === 0) problems[`${id} route`] = 'Choose the route to ride';
    problems[`${id} meetName`] = fault(dayStartSchema.shape.meetName, meetName);
    options.forEach((option, place) => {
      const isTaken = options
        .slice(0, place)
        .some(({ name }) => name.trim() === option.name.trim());
      problems[`${option.id} name`] =
        fault(scopeNameSchema, option.name) ??
        (isTaken ? 'Give each option its own name' : undefined);
    });
  });
  return problems;
}

async function planOfDay({ routes }: Session, day: DayForm): Promise<DayPlan> {
  const { lat, lon } = day.meeting ?? routeStartOf(day)!;
  const options = day.options.map(async ({ id, name, route }) => ({
    id,
    name,
    // A route that was just imported may have gained its heights and turns since it was picked.
    route: route && ((await routes.loadRoute(route.id)) ?? route),
  }));
  return {
    id: day.id,
    startAt: day.startAt.toISOString(),
    meetName: day.meetName,
    meetLat: lat,
    meetLon: lon,
    options: await Promise.all(options),
  };
}

const planOf = async (
  session: Session,
  { name, description, listed, maxRiders, days }: Partial<EventForm>,
): Promise<Partial<EventPlan>> => ({
  name,
  description,
  listed,
  maxRiders: maxRiders === undefined ? undefined : capOf(maxRiders),
  days: days && (await Promise.all(days.map((day) => planOfDay(session, day)))),
});

export async function saveDraft(session: Session, id: string, form: EventForm): Promise<void> {
  const { name, listed } = form;
  await session.scopeCalls.createEvent({ ...(await planOf(session, form)), id, name, listed });
}

/** Sends only what was edited, so that a change made on another phone meanwhile stays. */
export async function saveEdits(
  session: Session,
  { id, members }: RideEvent,
  edits: Partial<EventForm>,
): Promise<void> {
  const { sweeps = {} } = edits;
  for (const { userId } of members) {
    if (userId in sweeps) await session.scopeCalls.setSweeper(id, userId, sweeps[userId]);
  }
  await session.scopeCalls.editEvent(id, await planOf(session, edits));
}
