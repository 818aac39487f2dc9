import { useMemo } from 'react';
import type { SceneLine } from '../../platform/mapScene';
import { useRecordingStore } from '../../stores/recordingStore';
import { growingTrackLines } from './trackLines';

/** The track that is being recorded. */
export function useTrackLines(): SceneLine[] {
  const points = useRecordingStore(({ recording }) => recording?.points);
  const count = useRecordingStore(({ recording }) => recording?.pointCount ?? 0);
  return useMemo(() => (points ? growingTrackLines(points, count) : []), [points, count]);
}
