import { useNow } from '../../hooks/useNow';
import { useFeature } from '../../hooks/useSession';
import { SIGNAL_LOST_MS } from '../../stores/guidanceStore';
import type { OwnFix } from '../../stores/positionStore';

/** The rider's fix, until the signal counts as lost. */
export function useCurrentFix(): OwnFix | undefined {
  const now = useNow();
  const fix = useFeature('position', (state) => state.fix);
  return fix && now - fix.takenAt <= SIGNAL_LOST_MS ? fix : undefined;
}
