import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { useFeature, useSession } from '../../hooks/useSession';
import type { SceneLine } from '../../platform/mapScene';
import { growingTrackLines } from './trackLines';
import { useRecordingView } from './useRecordingView';

/** The track that is being recorded, or else that of a ride with no route. */
export function useTrackLines(): SceneLine[] {
  const { recording, runtime } = useSession();
  useEffect(() => void runtime.attempt(recording.loadTrack), [recording, runtime]);
  const track = useRecordingView(({ points, pointCount }) => ({ points, pointCount }));
  const free = useFeature(
    'freeRide',
    useShallow(({ track: points, markCount }) => ({ points, pointCount: markCount })),
  );
  const shown = track ?? free;
  return useMemo(() => growingTrackLines(shown.points, shown.pointCount), [shown]);
}
