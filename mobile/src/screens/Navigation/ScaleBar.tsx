import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scaleBar } from '@dustline/core/map/scaleBar';
import { AppText } from '../../components/kit/AppText';
import { Row } from '../../components/kit/Layout';
import { colors, radius, sizes, space } from '../../config/theme';
import { useFeature, useUnits } from '../../hooks/useSession';
import { metresPerPointIn } from '../../platform/mapScene';

/** In the gutter under the figures, beside the map's credit. */
export function ScaleBar(): ReactElement | null {
  const { right, bottom } = useSafeAreaInsets();
  const units = useUnits();
  const roomM = useFeature(
    'map',
    ({ viewport }) => viewport && Math.round(sizes.emblem * metresPerPointIn(viewport)),
  );
  if (!roomM) return null;
  const { lengthM, label } = scaleBar(roomM, units);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Scale: ${label}`}
      gap="xs"
      style={[styles.strip, { right, bottom }]}
    >
      <AppText variant="ride" allowFontScaling={false} style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.bar, { width: (sizes.emblem * lengthM) / roomM }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    marginRight: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.ink,
  },
  label: { lineHeight: sizes.smallIcon },
  bar: { height: space.sm, borderWidth: space.hair, borderTopWidth: 0, borderColor: colors.text },
});
