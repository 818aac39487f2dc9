import { useEffect, useMemo, useState } from 'react';
import type { CrewBoard } from '@dustline/core/crew/board';
import type { SosCase } from '@dustline/core/live/sos';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { useNow } from '../../../hooks/useNow';
import { useCasesIn } from '../../../hooks/useScopes';
import { useSession } from '../../../hooks/useSession';

/** It changes every few seconds and not with each report, so that rows hold still under a thumb. */
export function useCrewBoard(event: RideEvent): CrewBoard & { alerts: SosCase[]; now: number } {
  const { readCrewBoard, catchUp } = useSession().crew;
  const dueAt = useNow();
  const [now, setNow] = useState(dueAt);
  useEffect(() => {
    // Not cancelled by a newer event: in a busy one the board's clock would then never move.
    if (now !== dueAt) void catchUp(event).then(() => setNow(dueAt));
  }, [catchUp, event, now, dueAt]);
  const board = useMemo(() => readCrewBoard(event, now), [readCrewBoard, event, now]);
  const alerts = useCasesIn(event);
  return { ...board, alerts, now };
}
