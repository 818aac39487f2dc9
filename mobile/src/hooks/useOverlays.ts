import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { LayoutRectangle } from 'react-native';
import { create } from 'zustand';

/** What the screen in front asks of everything that opens over it. */
interface ScreenNeeds {
  /** The touch lock is on: dialogs wait, and a control takes a hold in place of a tap. */
  locked: boolean;
  /** Overlays start this far from the screen's edges, and so leave the next turn in sight. */
  top: number;
  left: number;
}

type OverlayKind = 'dialogs' | 'sheets' | 'sosPages';

interface OverlayState extends ScreenNeeds, Record<OverlayKind, number> {
  /** Where the screen in front has its SOS button, if it has one. */
  sosFrame?: LayoutRectangle;
}

const NO_NEEDS: ScreenNeeds = { locked: false, top: 0, left: 0 };

export const useOverlayStore = create<OverlayState>(() => ({
  ...NO_NEEDS,
  dialogs: 0,
  sheets: 0,
  sosPages: 0,
}));

export function useScreenNeeds({ locked, top, left }: ScreenNeeds): void {
  useFocusEffect(
    useCallback(() => {
      useOverlayStore.setState({ locked, top, left });
      return () => useOverlayStore.setState(NO_NEEDS);
    }, [locked, top, left]),
  );
}

/** Counts an overlay as open for as long as it is mounted. */
export function useOpenOverlay(kind: OverlayKind): void {
  useEffect(() => {
    const count = (by: number): void =>
      useOverlayStore.setState((state) => ({ [kind]: state[kind] + by }));
    count(1);
    return () => count(-1);
  }, [kind]);
}
