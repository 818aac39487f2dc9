import { create } from 'zustand';
import { memberOf } from '@dustline/core/live/scopes';
import type { Standstill } from '@dustline/core/live/standstill';
import type { Scope } from '@dustline/core/schemas/scope';
import { activeScopes, useActiveScopes } from './ridersStore';
import { currentRider } from './sessionStore';

interface SharingState {
  /** Switches that the server has not heard of yet, by scope. They already hold on this phone. */
  unsent: Record<string, { sharing: boolean }>;
  /** The live events in which the rider has said yes or no. */
  answered: string[];
  standstill?: Standstill;
  /** A rider who is visible to the community has moved off, and has had no long break since. */
  onCommunityRide?: boolean;
}

export const useSharingStore = create<SharingState>(() => ({ unsent: {}, answered: [] }));

const isShared = (scope: Scope, unsent: SharingState['unsent']): boolean =>
  (unsent[scope.id] ?? memberOf(scope, currentRider().id))?.sharing ?? false;

/** The groups and events that can see the rider. */
export const sharedScopes = (): Scope[] =>
  activeScopes().filter((scope) => isShared(scope, useSharingStore.getState().unsent));

export function useSharedScopes(): Scope[] {
  const unsent = useSharingStore((state) => state.unsent);
  return useActiveScopes().filter((scope) => isShared(scope, unsent));
}

export const useIsSharing = (scopeId: string): boolean =>
  useSharedScopes().some(({ id }) => id === scopeId);

/** An event that went live, in which the rider has yet to say whether they share. */
export function useUnansweredEvent(): Scope | undefined {
  const answered = useSharingStore((state) => state.answered);
  return useActiveScopes().find(({ id, type }) => type === 'event' && !answered.includes(id));
}
