import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SosCase } from '@dustline/core/live/sos';
import { SOS_DISCLAIMER, sosTitle } from '@dustline/core/live/sosWording';
import { formatWayTo } from '@dustline/core/live/whereabouts';
import { colors, sizes, space } from '../../../config/theme';
import { useFeature, useSession, useUnits } from '../../../hooks/useSession';
import { AppText } from '../../kit/AppText';
import { Icon } from '../../kit/Icon';
import { Column } from '../../kit/Layout';
import { Touchable } from '../../kit/Touchable';
import { useSosStatus } from './useSosStatus';

/** Alerts that were put aside. It takes its own room under the app, so it covers no control. */
export function SosStrip({ cases }: { cases: SosCase[] }): ReactElement {
  const { showCase } = useSession().sos;
  const { right, bottom, left } = useSafeAreaInsets();
  const units = useUnits();
  const fix = useFeature('position', (state) => state.fix);
  const sos = cases[cases.length - 1];
  const way = fix && sos.place ? formatWayTo(fix, sos.place, units) : 'Still open';
  const status = useSosStatus(sos);
  const state = sos.mine || sos.resolving ? status.title : way;
  const detail = cases.length > 1 ? `${state} · ${cases.length - 1} more open` : state;
  return (
    <View style={[styles.strip, { paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
      <Touchable
        label={`${sosTitle(sos)}, ${detail}`}
        onPress={() => cases.forEach(({ id }) => showCase(id))}
        style={styles.row}
      >
        <Icon name="warning" />
        <Column grow gap="hair">
          <AppText variant="row" numberOfLines={1}>
            {sosTitle(sos)}
          </AppText>
          <AppText variant="ride" numberOfLines={1}>
            {detail}
          </AppText>
          {sos.mine && <AppText variant="tag">{SOS_DISCLAIMER}</AppText>}
        </Column>
        <Icon name="chevron-up" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.sos },
  row: {
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
