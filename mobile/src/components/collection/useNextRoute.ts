import { useMemo } from 'react';
import { useFeature, useSession } from '../../hooks/useSession';
import type { NextRoute } from '../../services/guidance/onward.service';

/** The day or section that follows the one just finished. */
export function useNextRoute(): NextRoute | undefined {
  const { nextOnOffer } = useSession().onward;
  const finishedId = useFeature('onward', (state) => state.finishedId);
  const library = useFeature('library', (state) => finishedId && state);
  return useMemo(
    () => (finishedId && library ? nextOnOffer() : undefined),
    [nextOnOffer, finishedId, library],
  );
}
