import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { eventsApi, type EventPlan } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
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

export type PackedPlan = Omit<EventPlan, 'route'> & { route: PackedRoute };
export type Sharer = Pick<SharedRoute, 'ownerId' | 'sharedAt'>;

const ITEM_SCHEMAS = Object.fromEntries(
  ITEM_KINDS.map((kind) => [kind, z.compile(rulesOf(kind).schema)]),
);

function pack(source: Route, { ownerId, sharedAt }: Sharer): PackedRoute {
  const copy = { ...source, id: randomUUID(), ownerId };
  const summary = sharedRouteSchema.parse({ ...routeSummary(copy), sharedAt });
  return { sourceId: source.id, summary, json: JSON.stringify(copy) };
}

/** Each reads JSON that may be long, and returns only what is cheap to pass between threads. */
export const bulkTasks = {
  sharedRoute: (json: string, sharer: Sharer): PackedRoute =>
    pack(readJson(groupsApi.shareRoute.body, json).route, sharer),
  eventPlan(json: string, sharer: Sharer): PackedPlan {
    const plan = readJson(eventsApi.create.body, json);
    return { ...plan, route: pack(plan.route, sharer) };
  },
  eventEdits(json: string, sharer: Sharer): Partial<PackedPlan> {
    const edits = readJson(eventsApi.edit.body, json);
    return { ...edits, route: edits.route && pack(edits.route, sharer) };
  },
  isLibraryItem(json: string, { id, kind }: Version): boolean {
    try {
      const item = parseJson(json);
      return z.validate(ITEM_SCHEMAS[kind], item) && item.id === id;
    } catch {
      return false;
    }
  },
};
