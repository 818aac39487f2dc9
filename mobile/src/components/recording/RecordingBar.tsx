import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { distanceMeasure, formatDistance, speedMeasure } from '@dustline/core/text/units';
import { radius, sizes, space } from '../../config/theme';
import { useApp } from '../../hooks/useApp';
import { useFeature, useSession, useUnits } from '../../hooks/useSession';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { Figures } from '../kit/Figures';
import { Icon } from '../kit/Icon';
import { Column, Panel, Row } from '../kit/Layout';
import { RoundButton } from '../kit/RoundButton';
import { recordingStatus } from './recordingStatus';
import { timeMeasure } from './timeMeasure';
import { useRecordingView } from './useRecordingView';

export function RecordingBar({ compact }: { compact?: boolean }): ReactElement | null {
  const { resumeRecording, pauseRecording, stopRecording } = useSession().recording;
  const { showFailure } = useApp().notices;
  const navigation = useNavigation();
  const units = useUnits();
  const access = useFeature('position', (state) => state.access);
  const recording = useRecordingView((view) => ({ ...view, elapsedS: Math.floor(view.elapsedS) }));
  if (!recording) return null;

  const openTripSave = (): void => navigation.navigate('TripSave');
  if (recording.state === 'stopped') {
    const action = { label: 'Review', onPress: openTripSave };
    return <Banner text="Your trip is not saved yet" action={action} />;
  }

  const paused = recording.state === 'paused';
  const status = recordingStatus(recording, access);
  const elapsed = timeMeasure(recording.elapsedS);
  const speed = speedMeasure(recording.speedKmh, units);
  const controls = (
    <Row gap="sm" style={styles.controls}>
      <Icon name={status.icon} color={status.color} size={sizes.smallIcon} />
      <Column grow gap="hair">
        <AppText role="status" variant="row" color={status.color}>
          {status.label}
        </AppText>
        {compact && (
          <AppText variant="row" numberOfLines={1}>
            {formatDistance(recording.distanceM, units)} · {elapsed.value} {elapsed.unit}
          </AppText>
        )}
      </Column>
      <RoundButton
        active={paused}
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Resume' : 'Pause'}
        onPress={() => (paused ? resumeRecording() : pauseRecording()).catch(showFailure)}
      />
      <RoundButton
        icon="stop"
        label="Stop"
        onPress={() => stopRecording().then(openTripSave, showFailure)}
      />
    </Row>
  );
  if (compact) return <Panel style={styles.compact}>{controls}</Panel>;
  return (
    <Panel gap="xs" style={styles.full}>
      <Figures
        look="riding"
        figures={[
          // With every unit beside its figure, a long fast ride would not fit a small phone.
          { label: elapsed.unit === 'h' ? 'Hours' : 'Time', value: elapsed.value },
          { label: 'Distance', ...distanceMeasure(recording.distanceM, units) },
          { label: speed.unit, value: speed.value },
        ]}
      />
      {controls}
    </Panel>
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: space.sm },
  full: { padding: space.sm },
  compact: { padding: space.xs, borderRadius: radius.sheet },
});
