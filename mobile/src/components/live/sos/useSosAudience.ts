import { hearsSos, listNames } from '@dustline/core/live/scopes';
import { useConfirmedNames } from '../../../hooks/useSafety';
import { useFeature } from '../../../hooks/useSession';

/** The riders whom an SOS would reach, such as "5 riders in Dust Devils". */
export function useSosRiders(): string | undefined {
  const scopes = Object.values(useFeature('scopes', (state) => state.scopes)).filter(
    (scope) => hearsSos(scope) && scope.members.length > 1,
  );
  if (scopes.length === 0) return undefined;
  const others =
    new Set(scopes.flatMap(({ members }) => members.map(({ userId }) => userId))).size - 1;
  return `${others} ${others === 1 ? 'rider' : 'riders'} in ${listNames(scopes.map(({ name }) => name))}`;
}

/** Everyone whom it would reach. Empty if nobody. */
export function useSosAudience(): string {
  const contacts = useConfirmedNames();
  return [useSosRiders(), contacts && `${contacts} by mail`].filter(Boolean).join(', and ');
}
