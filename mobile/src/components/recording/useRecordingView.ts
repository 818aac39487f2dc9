import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useFeature, useSession } from '../../hooks/useSession';
import { type RecordingView } from '../../stores/recordingStore';

/** A part of the recording, if there is one. It stands still on a screen that is covered. */
export function useRecordingView<Part>(select: (view: RecordingView) => Part): Part | undefined {
  const session = useSession();
  const focused = useIsFocused();
  const held = useMemo(
    () => (focused ? undefined : session.recording.store.getState()),
    [focused, session],
  );
  return useFeature(
    'recording',
    useShallow((state) => {
      const { recording } = held ?? state;
      return recording && select(recording);
    }),
  );
}
