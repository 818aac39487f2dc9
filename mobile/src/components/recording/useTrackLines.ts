import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import type { SceneLine } from '../../platform/mapScene';
import { useRecordingStore } from '../../stores/recordingStore';
import { growingTrackLines } from './trackLines';

/** The track that is being recorded. It does not grow on a screen that is covered. */
export function useTrackLines(): SceneLine[] {
  const focused = useIsFocused();
  const points = useRecordingStore(({ recording }) => recording?.points);
  const count = useRecordingStore(({ recording }) => (focused && recording?.pointCount) || 0);
  return useMemo(() => (points ? growingTrackLines(points, count) : []), [points, count]);
}
