import { scopesApi } from '@dustline/core/api/scopes';
import { routeCopies, successorOf } from '@dustline/core/live/sharedRoutes';
import { heightsDue } from '@dustline/core/route/ownHeights';
import type { Route } from '@dustline/core/schemas/route';
import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../../platform/phone';
import { useNetworkStore } from '../../stores/networkStore';
import { useRidersStore } from '../../stores/ridersStore';
import { api } from '../api.service';
import { matchedToMap, withCleanHeights } from '../library/enrichment.service';
import { requireServer } from '../offline/reach.service';
import { riderPath, storedDocument } from '../storage.service';

const FOLDER = 'shared-routes';
const MATCH_TIMEOUT_MS = 5 * SECOND_MS;

const reads = new Map<string, Promise<Route | undefined>>();

/** Several features want a live event's route at start-up, and a long one is slow to parse. */
function readOnce(path: string): Promise<Route | undefined> {
  const read =
    reads.get(path) ??
    storedDocument<Route>(path)
      .load()
      .then((route) => route && withCleanHeights(route))
      .finally(() => reads.delete(path));
  reads.set(path, read);
  return read;
}

async function fetchCopy(
  path: string,
  params: { id: string; routeId: string },
  signal?: AbortSignal,
): Promise<Route> {
  await requireServer();
  const route = withCleanHeights(await api(scopesApi.route, { params }, { signal }));
  const stored = storedDocument<Route>(path);
  await stored.save(route).catch(async (error) => {
    phone().reportError(error);
    await stored.remove();
  });
  return route;
}

/**
 * A shared route never changes, so it is fetched once and then opens with no signal. One that was
 * shared before its heights were corrected has them corrected here.
 */
export async function loadSharedRoute(
  scopeId: string,
  routeId: string,
  signal?: AbortSignal,
): Promise<Route> {
  const path = riderPath(`${FOLDER}/${routeId}`);
  const route = (await readOnce(path)) ?? (await fetchCopy(path, { id: scopeId, routeId }, signal));
  if (heightsDue(route) === 'nothing' || !useNetworkStore.getState().online) return route;
  const matched = await matchedToMap(route, { signal, timeoutMs: MATCH_TIMEOUT_MS }).catch(
    () => route,
  );
  if (matched !== route) await storedDocument<Route>(path).save(matched).catch(phone().reportError);
  return matched;
}

export const readKeptRoute = (routeId: string): Promise<Route | undefined> =>
  readOnce(riderPath(`${FOLDER}/${routeId}`));

const keptIds = async (folder: string): Promise<string[]> =>
  (await phone().files.list(folder)).map(({ name }) => name);

/** What the phone still has of a route whose new copy has yet to arrive. */
export async function readEarlierCopy(routeId: string): Promise<Route | undefined> {
  const earlierId = (await keptIds(riderPath(FOLDER))).find(
    (id) => successorOf(id, useRidersStore.getState())?.route.id === routeId,
  );
  return earlierId ? readKeptRoute(earlierId) : undefined;
}

/** A copy that was replaced stays until the new one is on the phone. */
async function removeUnshared(folder: string, signal: AbortSignal): Promise<void> {
  const kept = await keptIds(folder);
  if (signal.aborted) return;
  const riders = useRidersStore.getState();
  const shared = routeCopies(riders.scopes).map(({ route }) => route.id);
  for (const id of kept.filter((one) => !shared.includes(one))) {
    const next = successorOf(id, riders);
    if (!next || kept.includes(next.route.id)) await phone().files.remove(`${folder}/${id}`);
  }
}

/** Fetches the routes of groups and events while there is signal. One failure holds up no other. */
export async function keepSharedRoutes(signal: AbortSignal): Promise<void> {
  const folder = riderPath(FOLDER);
  const kept = await keptIds(folder);
  const failures: unknown[] = [];
  for (const { scope, route } of routeCopies(useRidersStore.getState().scopes)) {
    const isOver = scope.type === 'event' && scope.state === 'ended';
    if (signal.aborted || isOver || kept.includes(route.id)) continue;
    await loadSharedRoute(scope.id, route.id, signal).catch((error) => failures.push(error));
  }
  await removeUnshared(folder, signal);
  if (failures.length > 0) throw failures[0];
}
