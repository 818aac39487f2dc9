import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRecordingStore, type RecordingView } from '../../stores/recordingStore';

/** A part of the recording, if there is one. It stands still on a screen that is covered. */
export function useRecordingView<Part>(select: (view: RecordingView) => Part): Part | undefined {
  const focused = useIsFocused();
  const held = useMemo(() => (focused ? undefined : useRecordingStore.getState()), [focused]);
  return useRecordingStore(
    useShallow((state) => {
      const { recording } = held ?? state;
      return recording && select(recording);
    }),
  );
}
