import { scopesApi } from '@dustline/core/api/scopes';
import type { ServerMessage } from '@dustline/core/api/socket';
import {
  isOnDuty,
  scopeNotices,
  withMember,
  withoutScope,
  type Scopes,
} from '@dustline/core/live/scopes';
import { withReplacedRoutes } from '@dustline/core/live/sharedRoutes';
import type { Scope } from '@dustline/core/schemas/scope';
import { phone } from '../../platform/phone';
import { useLiveStore } from '../../stores/liveStore';
import { useRidersStore } from '../../stores/ridersStore';
import { currentRider } from '../../stores/sessionStore';
import { api } from '../api.service';
import { createErrand, type Errand } from '../errand.service';
import { keptStore } from '../live/keptStore.service';
import { tellNews } from '../live/news.service';
import { keepSharedRoutes } from '../live/sharedRoutes.service';
import type { Feature } from '../pulse.service';
import { storedDocument } from '../storage.service';

type Change = (scopes: Scopes) => Scopes;

const kept = keptStore(useRidersStore, 'scopes', storedDocument);
let refresh: Errand | undefined;
let routes: Errand | undefined;
let isFresh = false;
/** The changes that came while a refresh was on its way, and which its answer may not hold. */
let overtaking: Change[] | undefined;

function change(apply: Change): void {
  overtaking?.push(apply);
  const { scopes: before, replacedRoutes } = useRidersStore.getState();
  const scopes = apply(before);
  useRidersStore.setState({
    scopes,
    replacedRoutes: withReplacedRoutes(before, scopes, replacedRoutes),
  });
  for (const scope of Object.values(before)) {
    const news = scopeNotices(scope, scopes[scope.id], currentRider().id);
    if (news.length > 0) tellNews({ id: scope.id, title: scope.name, body: news.join(' ') });
  }
  // From their first group or event on, an SOS may have to reach the rider in a pocket.
  if (Object.keys(scopes).some((id) => !before[id])) void phone().signals.allowNotifications();
}

async function fetchScopes(signal: AbortSignal): Promise<void> {
  isFresh = false;
  const later: Change[] = (overtaking = []);
  const { groups, events } = await api(scopesApi.mine, undefined, { signal }).finally(() => {
    if (overtaking === later) overtaking = undefined;
  });
  if (signal.aborted) return;
  const fetched: Scopes = Object.fromEntries([...groups, ...events].map((one) => [one.id, one]));
  change(() => later.reduce((scopes, apply) => apply(scopes), fetched));
  useRidersStore.setState({ loaded: true });
  isFresh = true;
  void routes?.run();
}

/** Says whether the rider's groups and events could be fetched. */
export const refreshScopes = async (): Promise<boolean> => refresh?.run() ?? false;

/** Takes a group or event that the rider is in, as the server just gave it. */
export function rememberScope(scope: Scope): void {
  change((scopes) => ({ ...scopes, [scope.id]: scope }));
  void routes?.run();
}

export function forgetScope(scopeId: string): void {
  change((scopes) => withoutScope(scopes, scopeId));
  void routes?.run();
}

export function rememberMember(
  update: Omit<Extract<ServerMessage, { type: 'member:update' }>, 'type'>,
): void {
  const { scopeId, userId, member } = update;
  const riderId = currentRider().id;
  if (!member && userId === riderId) return forgetScope(scopeId);
  change((scopes) => withMember(scopes, update));
  // Whoever has left may now be among the event's visitors.
  if (!member && isOnDuty(useRidersStore.getState().scopes[scopeId], riderId)) void refreshScopes();
}

export const ridersFeature: Feature = {
  async open() {
    await kept.open();
    isFresh = false;
    refresh = createErrand(fetchScopes);
    routes = createErrand(keepSharedRoutes);
  },
  close() {
    refresh?.stop();
    routes?.stop();
    return kept.close();
  },
  tick(now) {
    if (!isFresh || !useLiveStore.getState().linked) refresh?.tick(now);
    routes?.tick(now);
  },
};
