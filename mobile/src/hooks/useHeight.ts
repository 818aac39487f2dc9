import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height, and the `onLayout` that measures it. */
export function useHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  // A screen that is covered by another may be laid out with no size.
  return [height, ({ nativeEvent: { layout } }) => layout.width > 0 && setHeight(layout.height)];
}
