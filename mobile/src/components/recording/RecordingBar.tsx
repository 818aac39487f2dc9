import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  distanceMeasure,
  formatDistance,
  speedMeasure,
  type Measure,
} from '@dustline/core/text/units';
import { radius, space } from '../../config/theme';
import { useUnits } from '../../hooks/useSession';
import { AppText, TightText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { Column, Panel, Row } from '../kit/Layout';
import { PauseAndStop } from './PauseAndStop';
import { RecordingStatus } from './RecordingStatus';
import { timeMeasure } from './timeMeasure';
import { useRecordingView } from './useRecordingView';

function Reading({
  label,
  value,
  unit,
  bare,
}: Measure & { label: string; bare?: boolean }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value} ${unit}`}>
      <AppText variant="rideFigure">
        {value}
        {!bare && (
          <AppText variant="row" color="secondary" style={styles.unit}>{` ${unit}`}</AppText>
        )}
      </AppText>
    </View>
  );
}

/** The map's figures, under its Pause and Stop. The `compact` one has those buttons inside it. */
export function RecordingBar({ compact }: { compact?: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const units = useUnits();
  const recording = useRecordingView((view) => ({ ...view, elapsedS: Math.floor(view.elapsedS) }));
  if (!recording) return null;
  if (recording.state === 'stopped') {
    const action = { label: 'Review', onPress: () => navigation.navigate('TripSave') };
    return <Banner text="Your trip is not saved yet" action={action} />;
  }

  const elapsed = timeMeasure(recording.elapsedS);
  if (compact) {
    return (
      <Panel gap="sm" style={styles.compact}>
        <Column grow gap="hair">
          <TightText>
            <RecordingStatus />
            <AppText variant="row" numberOfLines={1}>
              {formatDistance(recording.distanceM, units)} · {elapsed.value} {elapsed.unit}
            </AppText>
          </TightText>
        </Column>
        <PauseAndStop />
      </Panel>
    );
  }
  const speed = speedMeasure(recording.speedKmh, units);
  return (
    <Panel gap="hair" style={styles.full}>
      {/* With every unit beside its figure, a long fast ride would not fit a small phone. */}
      <Row gap="xs" style={styles.spread}>
        <Reading label="Time" {...elapsed} bare={elapsed.unit === 'min'} />
        <Reading label="Distance" {...distanceMeasure(recording.distanceM, units)} />
        <Reading label="Speed" {...speed} bare />
      </Row>
      <Row gap="xs" style={styles.spread}>
        <RecordingStatus />
        <AppText aria-hidden variant="row" color="secondary">
          {speed.unit}
        </AppText>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  full: { paddingTop: space.xs, paddingBottom: space.sm, paddingHorizontal: space.lg },
  spread: { justifyContent: 'space-between' },
  unit: { letterSpacing: 0 },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.sheet,
  },
});
