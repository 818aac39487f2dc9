import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import type { Cue } from '@dustline/core/schemas/guide';
import { colors, fonts, opacity, type ColorName } from '../../config/theme';

interface Arrow {
  shaft: string;
  head?: [x: number, y: number, angleDeg: number];
  /** The way that is not taken. */
  other?: string;
}

const HEAD = 'M0-12 10 1h-20z';
const SLIGHT: Arrow = { shaft: 'M17 43V30q0-4 3-7l8-8', head: [28, 15, 45] };
const SQUARE: Arrow = { shaft: 'M10 43V27q0-10 10-10h12', head: [32, 17, 90] };
const SHARP: Arrow = { shaft: 'M12 43V13q0-10 7-3l13 13', head: [32, 23, 135] };
const FORK: Arrow = {
  shaft: 'M21 43V34q0-5 3-9l7-10',
  head: [31, 15, 35],
  other: 'M21 34q0-5-3-9L9 12',
};

// Drawn to the right, and mirrored for the left.
const ARROWS: Record<Cue['turn'], Arrow> = {
  straight: { shaft: 'M24 43V15', head: [24, 15, 0] },
  'slight-left': SLIGHT,
  'slight-right': SLIGHT,
  left: SQUARE,
  right: SQUARE,
  'sharp-left': SHARP,
  'sharp-right': SHARP,
  'keep-left': FORK,
  'keep-right': FORK,
  'u-turn': { shaft: 'M37 43V18a11 11 0 0 0-22 0v12', head: [15, 30, 180] },
  // It has no head, since a cue knows the exit's number and not its direction.
  roundabout: { shaft: 'M24 44v-8a16 16 0 0 0 0-32 16 16 0 0 0 0 32' },
};

interface TurnArrowProps extends Pick<Cue, 'turn' | 'exit'> {
  size: number;
  color: ColorName;
  /** Clockwise, to make a pointer of the straight arrow. */
  turnedDeg?: number;
}

export function TurnArrow({
  turn,
  exit,
  size,
  color,
  turnedDeg = 0,
}: TurnArrowProps): ReactElement {
  const { shaft, head, other } = ARROWS[turn];
  const ink = colors[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G
          transform={turn.endsWith('left') ? 'matrix(-1 0 0 1 48 0)' : `rotate(${turnedDeg} 24 24)`}
          fill="none"
          stroke={ink}
          strokeWidth={6.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {other && <Path d={other} opacity={opacity.disabled} />}
          <Path d={shaft} />
          {head && (
            <Path
              d={HEAD}
              fill={ink}
              strokeWidth={2}
              transform={`translate(${head[0]} ${head[1]}) rotate(${head[2]})`}
            />
          )}
        </G>
        {exit !== undefined && (
          <Text x={24} y={27} fill={ink} fontSize={19} fontFamily={fonts.heavy} textAnchor="middle">
            {exit}
          </Text>
        )}
      </Svg>
    </View>
  );
}
