import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { eventsApi, type DayPlan, type EventPlan } from '@dustline/core/api/events';
import { groupsApi, type CollectionShare } from '@dustline/core/api/groups';
import { parseJson, readJson } from '@dustline/core/api/json';
import { rulesOf } from '@dustline/core/library/kinds';
import { routeSummary } from '@dustline/core/library/summary';
import { ITEM_KINDS, type Version } from '@dustline/core/schemas/library';
import type { Route } from '@dustline/core/schemas/route';
import { sharedRouteSchema, type SharedRoute } from '@dustline/core/schemas/scope';

/** A scope's own copy of a rider's route, ready to be stored. */
export interface PackedRoute {
  sourceId: string;
  summary: SharedRoute;
  json: string;
}

export interface PackedDay extends Omit<DayPlan, 'options'> {
  options: { id: string; name: string; route?: PackedRoute }[];
}

export type Packed<Plan> = Omit<Plan, 'route' | 'days'> & {
  route?: PackedRoute;
  days?: PackedDay[];
};
export type Sharer = Pick<SharedRoute, 'ownerId' | 'sharedAt'>;

const ITEM_SCHEMAS = Object.fromEntries(
  ITEM_KINDS.map((kind) => [kind, z.compile(rulesOf(kind).schema)]),
);

function pack(source: Route, { ownerId, sharedAt }: Sharer): PackedRoute {
  const copy = { ...source, id: randomUUID(), ownerId };
  const summary = sharedRouteSchema.parse({ ...routeSummary(copy), sharedAt });
  return { sourceId: source.id, summary, json: JSON.stringify(copy) };
}

function packPlan<Plan extends Partial<EventPlan>>(plan: Plan, sharer: Sharer): Packed<Plan> {
  const packed = (route?: Route): PackedRoute | undefined => route && pack(route, sharer);
  const days = plan.days?.map((day) => ({
    ...day,
    options: day.options.map((option) => ({ ...option, route: packed(option.route) })),
  }));
  return { ...plan, route: packed(plan.route), days };
}

/** Each reads JSON that may be long, and returns only what is cheap to pass between threads. */
export const bulkTasks = {
  sharedRoute(json: string, sharer: Sharer): { route: PackedRoute; collection?: CollectionShare } {
    const { route, collection } = readJson(groupsApi.shareRoute.body, json);
    return { route: pack(route, sharer), collection };
  },
  eventPlan: (json: string, sharer: Sharer): Packed<EventPlan> =>
    packPlan(readJson(eventsApi.create.body, json), sharer),
  eventEdits: (json: string, sharer: Sharer): Packed<Partial<EventPlan>> =>
    packPlan(readJson(eventsApi.edit.body, json), sharer),
  isLibraryItem(json: string, { id, kind }: Version): boolean {
    try {
      const item = parseJson(json);
      return z.validate(ITEM_SCHEMAS[kind], item) && item.id === id;
    } catch {
      return false;
    }
  },
};
