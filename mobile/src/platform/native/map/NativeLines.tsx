import { memo, useMemo, useState, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { SceneLine } from '../../mapScene';

interface NativeLineProps {
  line: SceneLine;
  zIndex: number;
}

const NativeLine = memo(function NativeLine({ line, zIndex }: NativeLineProps): ReactElement {
  // Android measures dashes in pixels, and draws them as dots under a round cap.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  const coordinates = useMemo(
    () => line.points.map((point) => ({ latitude: point[0], longitude: point[1] })),
    [line],
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap={line.dash ? 'butt' : 'round'}
      lineDashPattern={line.dash?.map((length) => length * dashScale)}
      zIndex={zIndex}
    />
  );
});

interface Stack {
  lines: readonly SceneLine[];
  keys: ReadonlyMap<SceneLine, number>;
  lastKey: number;
}

const EMPTY_STACK: Stack = { lines: [], keys: new Map(), lastKey: 0 };

/** iOS puts a new or changed line on top, so every line that belongs above it is made anew. */
function restacked({ keys: before, lastKey }: Stack, lines: readonly SceneLine[]): Stack {
  const keys = new Map<SceneLine, number>();
  let key = lastKey;
  for (const line of lines) keys.set(line, (key === lastKey && before.get(line)) || ++key);
  return { lines, keys, lastKey: key };
}

export const NativeLines = memo(function NativeLines({
  lines,
}: Pick<Stack, 'lines'>): ReactElement[] {
  const [stack, setStack] = useState(EMPTY_STACK);
  if (stack.lines !== lines) setStack(restacked(stack, lines));
  return stack.lines.map((line, position) => (
    <NativeLine key={stack.keys.get(line)} line={line} zIndex={position + 1} />
  ));
});
