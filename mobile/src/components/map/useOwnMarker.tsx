import { useMemo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, markerLayers, opacity, sizes } from '../../config/theme';
import { useFeature } from '../../hooks/useSession';
import { canLocate } from '../../platform/location';
import type { SceneMarker } from '../../platform/mapScene';

const [DOT, ARROW] = [false, true].map((pointing) => (
  <Svg key="self" width={sizes.tile} height={sizes.tile} viewBox="-24 -24 48 48">
    <Circle r={24} fill={colors.accent} opacity={opacity.faint} />
    <Circle r={pointing ? 15 : 11} fill={colors.ink} stroke={colors.text} strokeWidth={2.5} />
    {pointing ? (
      <Path d="M0-10 7.5 8 0 4-7.5 8z" fill={colors.highlight} />
    ) : (
      <Circle r={6} fill={colors.highlight} />
    )}
  </Svg>
));

export function useOwnMarker(shown: boolean): SceneMarker | undefined {
  const fix = useFeature('position', (state) =>
    shown && canLocate(state.access) ? state.fix : undefined,
  );
  return useMemo(
    () =>
      fix && {
        id: 'self',
        at: fix,
        label: 'Your position',
        ...(fix.headingDeg === undefined
          ? { view: DOT, look: 'dot' }
          : { view: ARROW, look: 'arrow' }),
        headingDeg: fix.headingDeg,
        width: sizes.tile,
        height: sizes.tile,
        zIndex: markerLayers.self,
      },
    [fix],
  );
}
