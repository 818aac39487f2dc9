import { useShallow } from 'zustand/react/shallow';
import { memberOf } from '@dustline/core/live/scopes';
import { isOpen, type SosCase } from '@dustline/core/live/sos';
import type { Scope } from '@dustline/core/schemas/scope';
import { activeScopes } from '../stores/scopeStore';
import { isShared } from '../stores/sharingStore';
import { useFeature, useRider } from './useSession';

export const useScope = (id: string): Scope | undefined =>
  useFeature('scopes', ({ scopes }) => scopes[id]);

export const useActiveScopes = (): Scope[] =>
  useFeature('scopes', ({ scopes }) => activeScopes(scopes));

export function useSharedScopes(): Scope[] {
  const unsent = useFeature('sharing', (state) => state.unsent);
  const { id } = useRider();
  return useActiveScopes().filter((scope) => isShared(scope, unsent, id));
}

export const useIsSharing = (scopeId: string): boolean =>
  useSharedScopes().some(({ id }) => id === scopeId);

/** An event that went live, in which the rider has yet to say whether they share. */
export function useUnansweredEvent(): Scope | undefined {
  const answered = useFeature('sharing', (state) => state.answered);
  return useActiveScopes().find(({ id, type }) => type === 'event' && !answered.includes(id));
}

const useOpenCases = (isWanted: (sos: SosCase) => unknown): SosCase[] =>
  useFeature(
    'sos',
    useShallow(({ cases }) => cases.filter(isOpen).filter(isWanted)),
  );

/** The open alerts that the rider has not put away. */
export const useShownCases = (): SosCase[] => useOpenCases(({ putAway }) => !putAway);

/** The open alerts of a group's or an event's riders. */
export const useCasesIn = (scope: Scope): SosCase[] =>
  useOpenCases(
    ({ alert }) => !alert || alert.scopeId === scope.id || memberOf(scope, alert.senderId),
  );
