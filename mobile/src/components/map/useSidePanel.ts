import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../config/theme';
import type { Insets } from '../../platform/mapScene';
import { useAppFrame } from '../kit/AppFrame';
import { CONTROLS_PADDING } from './cameras';

/** In landscape a map's panels stand to its left, and end this far from the screen's edge. */
export function useSidePanel(): number | undefined {
  const { width, height } = useAppFrame();
  const { left } = useSafeAreaInsets();
  return width > height ? left + space.gutter + sizes.cockpitColumn : undefined;
}

/** Keeps what a camera fits clear of the controls, whichever way the phone is held. */
export function useControlsPadding(upright = CONTROLS_PADDING): Insets {
  const side = useSidePanel();
  const { right } = useSafeAreaInsets();
  return useMemo(
    () =>
      side
        ? {
            top: space.section,
            right: right + CONTROLS_PADDING.right,
            bottom: space.section,
            left: side + space.lg,
          }
        : upright,
    [side, right, upright],
  );
}
