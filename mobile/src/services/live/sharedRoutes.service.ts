import { scopesApi } from '@dustline/core/api/scopes';
import type { Route } from '@dustline/core/schemas/route';
import type { Scope } from '@dustline/core/schemas/scope';
import { phone } from '../../platform/phone';
import { useRidersStore } from '../../stores/ridersStore';
import { api } from '../api.service';
import { requireServer } from '../offline/reach.service';
import { riderPath, storedDocument } from '../storage.service';

const FOLDER = 'shared-routes';

const reads = new Map<string, Promise<Route | undefined>>();

/** Several features want a live event's route at start-up, and a long one is slow to parse. */
function readOnce(path: string): Promise<Route | undefined> {
  const read =
    reads.get(path) ??
    storedDocument<Route>(path)
      .load()
      .finally(() => reads.delete(path));
  reads.set(path, read);
  return read;
}

/** A shared route never changes, so it is fetched once and then opens with no signal. */
export async function loadSharedRoute(
  scopeId: string,
  routeId: string,
  signal?: AbortSignal,
): Promise<Route> {
  const path = riderPath(`${FOLDER}/${routeId}`);
  const known = await readOnce(path);
  if (known) return known;
  await requireServer();
  const route = await api(scopesApi.route, { params: { id: scopeId, routeId } }, { signal });
  const stored = storedDocument<Route>(path);
  await stored.save(route).catch(async (error) => {
    phone().reportError(error);
    await stored.remove();
  });
  return route;
}

const routeIdsOf = (scope: Scope): (string | null)[] =>
  scope.type === 'event' ? [scope.routeId] : scope.routes.map(({ id }) => id);

/** Fetches each event's route while there is signal, and removes the routes no longer shared. */
export async function keepSharedRoutes(signal: AbortSignal): Promise<void> {
  const { files } = phone();
  const folder = riderPath(FOLDER);
  const held = (await files.list(folder)).map(({ name }) => name);
  if (signal.aborted) return;
  const scopes = Object.values(useRidersStore.getState().scopes);
  const shared = scopes.flatMap(routeIdsOf);
  for (const id of held) if (!shared.includes(id)) await files.remove(`${folder}/${id}`);
  for (const scope of scopes) {
    if (scope.type !== 'event' || scope.state === 'ended' || !scope.routeId) continue;
    if (signal.aborted || held.includes(scope.routeId)) continue;
    await loadSharedRoute(scope.id, scope.routeId, signal);
  }
}
