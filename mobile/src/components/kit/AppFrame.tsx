import {
  createContext,
  createRef,
  use,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';

interface Frame {
  width: number;
  height: number;
  /** What a place on the screen is measured from. */
  view: RefObject<View | null>;
}

const wholeWindow = (): Frame => ({ ...Dimensions.get('window'), view: createRef() });
const FrameContext = createContext(wholeWindow());

/** The app's own box. Use it in place of the window, which the app need not fill. */
export const useAppFrame = (): Frame => use(FrameContext);

export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const [frame, setFrame] = useState(wholeWindow);
  const { view } = frame;
  return (
    <View
      ref={view}
      collapsable={false}
      onLayout={({ nativeEvent: { layout } }) => setFrame({ ...layout, view })}
      style={styles.frame}
    >
      <FrameContext value={frame}>{children}</FrameContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
