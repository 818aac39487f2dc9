import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { outlinesOf } from '@dustline/core/map/cells';
import { colors } from '../../config/theme';
import { useFeature } from '../../hooks/useSession';
import type { SceneLine } from '../../platform/mapScene';
import { coveredCells } from '../../services/offline/packList.service';
import { outlinedLines } from '../map/sceneLines';

/** The outline of what the finished packs cover, if it is `shown` or else if the rider asked for it. */
export function useCoverageLines(shown?: boolean): SceneLine[] {
  const finished = useFeature(
    'packs',
    useShallow(({ packs, showsCoverage }) =>
      (shown ?? showsCoverage) ? packs.filter(({ complete }) => complete) : [],
    ),
  );
  return useMemo(() => {
    const parts = outlinesOf(coveredCells(finished)).map((points, i) => ({
      id: `covered-${i}`,
      points,
    }));
    return outlinedLines(parts, colors.live, 'track');
  }, [finished]);
}
