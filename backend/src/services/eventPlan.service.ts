import { parseOrRefuse, Refusal } from '@dustline/core/api/errors';
import { dayStartSchema, type EventPlan } from '@dustline/core/api/events';
import type { Packed, PackedDay } from '../bulk/bulkTasks';
import type { Queryable } from '../config/database';
import { deleteEntriesOfOtherDays } from '../models/dayEntry.model';
import { countMembers } from '../models/membership.model';
import { updateDays, updateScope, type ScopeRow, type StoredDay } from '../models/scope.model';
import { deleteRouteCopy } from '../models/sharedRoute.model';
import { keepCopy } from './sharedRoute.service';

type Edits = Packed<Partial<EventPlan>>;

/** A plan that names no days speaks of the present one, and of its first option. */
function withPresentDayEdited({ id, days, dayIndex }: ScopeRow, edits: Edits): PackedDay[] {
  const { route } = edits;
  const day = days.at(dayIndex) ?? { id, options: [{ id, name: '' }] };
  const [first, ...others] = day.options;
  const name = route && others.length === 0 ? route.summary.name : first.name;
  const edited = {
    ...parseOrRefuse(dayStartSchema, { ...day, ...edits }),
    id: day.id,
    options: [{ id: first.id, name, route }, ...others],
  };
  return [...days.slice(0, dayIndex), edited, ...days.slice(dayIndex + 1)];
}

function refuseUnsoundDays({ days: stored, dayIndex, state }: ScopeRow, days: PackedDay[]): void {
  for (const parts of [days, days.flatMap(({ options }) => options)]) {
    if (new Set(parts.map(({ id }) => id)).size < parts.length) {
      throw new Refusal('invalid_input', 'days: Give each day and option an id of its own');
    }
  }
  if (days.length === dayIndex) {
    throw new Refusal('conflict', 'Keep a day that is still to ride, or end the event.');
  }
  if (state === 'live' && days[dayIndex].id !== stored[dayIndex].id) {
    throw new Refusal('conflict', `Day ${dayIndex + 1} is being ridden, so it has to stay.`);
  }
  const early = days.findIndex(
    ({ startAt }, i) => i > dayIndex && Date.parse(startAt) <= Date.parse(days[i - 1].startAt),
  );
  if (early > 0) throw new Refusal('conflict', `Day ${early + 1} must start after day ${early}.`);
}

async function saveDays(tx: Queryable, event: ScopeRow, planned: PackedDay[]): Promise<void> {
  const past = event.days.slice(0, event.dayIndex);
  const days: PackedDay[] = [
    ...past,
    ...planned.filter((day) => !past.some(({ id }) => id === day.id)),
  ];
  refuseUnsoundDays(event, days);

  const before = event.days.flatMap(({ options }) => options);
  const stored = days.map(({ startAt, meetName = '', options, ...day }): StoredDay => ({
    ...day,
    startAt: new Date(startAt).toISOString(),
    meetName,
    options: options.map(({ id, name, route }) => {
      const routeId = route?.summary.id ?? before.find((option) => option.id === id)?.routeId;
      if (!routeId) throw new Refusal('invalid_input', 'route: Choose a route');
      return { id, name, routeId };
    }),
  }));

  const keptIds = stored.flatMap(({ options }) => options.map(({ routeId }) => routeId));
  for (const { routeId } of before) {
    if (routeId && !keptIds.includes(routeId)) await deleteRouteCopy(tx, routeId);
  }
  for (const { route } of days.flatMap(({ options }) => options)) {
    if (route) await keepCopy(tx, event.id, route);
  }
  await updateDays(tx, event.id, stored, event.dayIndex);
  await deleteEntriesOfOtherDays(
    tx,
    event.id,
    days.map(({ id }) => id),
  );
}

/** Stores what the organizer has planned or changed in a locked event. */
export async function applyPlan(tx: Queryable, event: ScopeRow, edits: Edits): Promise<void> {
  const joined = await countMembers(tx, event.id);
  if (edits.maxRiders && edits.maxRiders < joined) {
    throw new Refusal('conflict', `${joined} riders have joined, so allow at least that many.`);
  }
  await updateScope(tx, event.id, edits);
  await saveDays(tx, event, edits.days ?? withPresentDayEdited(event, edits));
}
