import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';
import { space } from '../../config/theme';

/** Distances from the edges of the screen. */
interface NoticePlace {
  bottom: number;
  left?: number;
  right?: number;
  /** To cover a panel whole. */
  minHeight?: number;
}

export const useNoticePlaceStore = create<NoticePlace>(() => ({ bottom: space.section }));

/** Says where notices cover none of a screen's controls, for as long as it is in front. */
export function useNoticePlace({ bottom, left, right, minHeight }: NoticePlace): void {
  useFocusEffect(
    useCallback(
      () => useNoticePlaceStore.setState({ bottom, left, right, minHeight }),
      [bottom, left, right, minHeight],
    ),
  );
}
