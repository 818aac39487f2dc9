import { useMemo } from 'react';
import type { CrewBoard } from '@dustline/core/crew/board';
import type { SosCase } from '@dustline/core/live/sos';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { useNow } from '../../../hooks/useNow';
import { readCrewBoard } from '../../../services/riders/crew.service';
import { useCasesIn } from '../../../stores/sosStore';

/** It changes every few seconds and not with each report, so that rows hold still under a thumb. */
export function useCrewBoard(event: RideEvent): CrewBoard & { alerts: SosCase[]; now: number } {
  const now = useNow();
  const board = useMemo(() => readCrewBoard(event, now), [event, now]);
  const alerts = useCasesIn(event);
  return { ...board, alerts, now };
}
