import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { compassPoint } from '@dustline/core/navigation/phrases';
import { formatDistance, speedMeasure } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Icon } from '../../components/kit/Icon';
import { Panel, Row } from '../../components/kit/Layout';
import { sizes, space } from '../../config/theme';
import { useFeature, useUnits } from '../../hooks/useSession';
import { StopsStrip } from './NextStops';
import { useCurrentFix } from './useCurrentFix';

/** In the cue's place when there is no route: speed, heading and the nearest fuel. */
export function FreeRidePanel(): ReactElement {
  const units = useUnits();
  const { motion } = useCurrentFix() ?? {};
  const fuel = useFeature('freeRide', (state) => state.fuel);
  const isSeeking = useFeature('freeRide', (state) => !state.hasSoughtFuel) && !!motion;
  const noFuel = isSeeking ? 'Looking for fuel…' : 'No fuel known';
  const speed = speedMeasure(motion?.speedKmh ?? 0, units);
  const heading = motion?.headingDeg === undefined ? '' : compassPoint(motion.headingDeg);
  return (
    <Panel role="region" aria-label="Speed and fuel" gap="xs" style={styles.panel}>
      <Row style={styles.figures}>
        <AppText variant="cueFigure" style={styles.grown}>
          {motion ? speed.value : '–'}
          <AppText variant="heading">{` ${speed.unit}`}</AppText>
        </AppText>
        <AppText variant="heading" color="highlight" style={motion && styles.heading}>
          {motion ? heading : 'No GPS signal'}
        </AppText>
      </Row>
      <StopsStrip>
        <Icon name="fuel" size={sizes.smallIcon} color="highlight" />
        <AppText variant="row">{fuel ? formatDistance(fuel.distanceM, units) : noFuel}</AppText>
        <AppText variant="ride" color="secondary" numberOfLines={1} style={styles.grown}>
          {fuel?.byRoad === false ? 'in a straight line' : fuel?.name}
        </AppText>
      </StopsStrip>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.sm, paddingTop: space.xs },
  figures: { paddingHorizontal: space.sm },
  heading: { textTransform: 'capitalize' },
  grown: { flex: 1 },
});
