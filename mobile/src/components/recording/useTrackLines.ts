import { useEffect, useMemo } from 'react';
import { useSession } from '../../hooks/useSession';
import type { SceneLine } from '../../platform/mapScene';
import { growingTrackLines } from './trackLines';
import { useRecordingView } from './useRecordingView';

/** The track that is being recorded. */
export function useTrackLines(): SceneLine[] {
  const { recording, runtime } = useSession();
  useEffect(() => void runtime.attempt(recording.loadTrack), [recording, runtime]);
  const track = useRecordingView(({ points, pointCount }) => ({ points, pointCount }));
  return useMemo(() => (track ? growingTrackLines(track.points, track.pointCount) : []), [track]);
}
