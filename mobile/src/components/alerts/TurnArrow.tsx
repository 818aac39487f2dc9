import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import type { Turn } from '@dustline/core/navigation/turnSigns';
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
const ARROWS: Record<Exclude<Turn['turn'], 'roundabout'>, Arrow> = {
  straight: { shaft: 'M24 43V15', head: [24, 15, 0] },
  'slight-left': SLIGHT,
  'slight-right': SLIGHT,
  left: SQUARE,
  right: SQUARE,
  'sharp-left': SHARP,
  'sharp-right': SHARP,
  'keep-left': FORK,
  'keep-right': FORK,
  'u-turn': { shaft: 'M11 43V18a11 11 0 0 1 22 0v12', head: [33, 30, 180] },
};

const RING = { radius: 11, exitRadius: 16, widestDeg: 140 };

/** Drawn clockwise. With no direction known, it has no exit. */
function roundaboutArrow(exitDeg?: number): Arrow {
  const { radius, exitRadius, widestDeg } = RING;
  const entry = `M24 45V${24 + radius}`;
  const ring = `a${radius} ${radius} 0 0 1 0 ${-2 * radius}a${radius} ${radius} 0 0 1 0 ${2 * radius}`;
  if (exitDeg === undefined) return { shaft: entry + ring };
  // An exit that leads back the way one came is reached by going all the way round.
  const deg = exitDeg < -160 ? widestDeg : Math.max(-widestDeg, Math.min(widestDeg, exitDeg));
  const outAt = (distance: number): [number, number] => [
    24 + distance * Math.sin((deg * Math.PI) / 180),
    24 - distance * Math.cos((deg * Math.PI) / 180),
  ];
  return {
    shaft: `${entry}A${radius} ${radius} 0 ${deg > 0 ? 1 : 0} 1 ${outAt(radius)}L${outAt(exitRadius)}`,
    head: [...outAt(exitRadius), deg],
    other: entry + ring,
  };
}

interface TurnArrowProps extends Pick<Turn, 'turn' | 'exit' | 'exitDeg' | 'clockwise'> {
  size: number;
  color: ColorName;
  /** Clockwise, to make a pointer of the straight arrow. */
  turnedDeg?: number;
}

export function TurnArrow({
  turn,
  exit,
  exitDeg,
  clockwise,
  size,
  color,
  turnedDeg = 0,
}: TurnArrowProps): ReactElement {
  const isRing = turn === 'roundabout';
  const isMirrored = isRing || turn === 'u-turn' ? !clockwise : turn.endsWith('left');
  const { shaft, head, other } = isRing
    ? roundaboutArrow(exitDeg && (isMirrored ? -exitDeg : exitDeg))
    : ARROWS[turn];
  // A roundabout is drawn finer, to leave room for its number.
  const weight = isRing ? 0.62 : 1;
  const ink = colors[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G
          transform={isMirrored ? 'matrix(-1 0 0 1 48 0)' : `rotate(${turnedDeg} 24 24)`}
          fill="none"
          stroke={ink}
          strokeWidth={6.5 * weight}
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
              transform={`translate(${head[0]} ${head[1]}) rotate(${head[2]}) scale(${weight})`}
            />
          )}
        </G>
        {exit !== undefined && (
          <Text
            x={24}
            y={29.5}
            fill={ink}
            fontSize={15}
            fontFamily={fonts.heavy}
            textAnchor="middle"
          >
            {exit}
          </Text>
        )}
      </Svg>
    </View>
  );
}
