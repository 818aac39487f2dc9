import type { StoreApi } from 'zustand';
import { isPassing } from '@dustline/core/api/errors';
import { isOwnGroup, OWN_GROUP_NAME } from '@dustline/core/live/ownGroup';
import type { SafetyState } from '../../stores/safetyStore';
import type { ScopeCalls } from '../groups/scopeCalls.service';
import type { LiveNeeds } from '../groups/scopes.service';

/** What it returns gives the id of the rider's own group, which it founds if there is none. */
export function createOwnGroup(
  { runtime, scopes, scopeCalls }: LiveNeeds & { scopeCalls: ScopeCalls },
  store: StoreApi<SafetyState>,
): () => Promise<string> {
  const forgetId = (): void => store.setState({ newGroupId: undefined });

  async function found(): Promise<{ id: string }> {
    const { newGroupId = runtime.newId() } = store.getState();
    store.setState({ newGroupId });
    return scopeCalls.createGroup(newGroupId, OWN_GROUP_NAME).catch((error: unknown) => {
      if (!isPassing(error)) forgetId();
      throw error;
    });
  }

  return async () => {
    const { id } = scopes.active().find(isOwnGroup) ?? (await found());
    forgetId();
    return id;
  };
}
