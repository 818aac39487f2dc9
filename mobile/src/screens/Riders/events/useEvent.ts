import { useMemo } from 'react';
import { withEntryChanges } from '@dustline/core/rally/days';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { useScope } from '../../../hooks/useScopes';
import { useFeature } from '../../../hooks/useSession';

/** An event that the rider is in, with the choices and statuses that have yet to be sent. */
export function useEvent(id: string): RideEvent | undefined {
  const scope = useScope(id);
  const unsent = useFeature('dayEntries', (state) => state.unsent);
  return useMemo(
    () => (scope?.type === 'event' ? withEntryChanges(scope, unsent) : undefined),
    [scope, unsent],
  );
}
