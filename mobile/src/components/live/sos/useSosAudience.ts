import { listNames } from '@dustline/core/live/scopes';
import { useActiveScopes } from '../../../hooks/useScopes';

/** Who an SOS would reach, such as "5 riders in Dust Devils", or nothing if nobody. */
export function useSosAudience(): string | undefined {
  const scopes = useActiveScopes().filter(({ members }) => members.length > 1);
  if (scopes.length === 0) return undefined;
  const others =
    new Set(scopes.flatMap(({ members }) => members.map(({ userId }) => userId))).size - 1;
  return `${others} ${others === 1 ? 'rider' : 'riders'} in ${listNames(scopes.map(({ name }) => name))}`;
}
