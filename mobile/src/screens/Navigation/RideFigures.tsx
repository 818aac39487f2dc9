import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceMeasure, heightMeasure, speedMeasure } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Panel, Row } from '../../components/kit/Layout';
import { SharingIndicator } from '../../components/live/SharingIndicator';
import { RecordingStatus } from '../../components/recording/RecordingStatus';
import { space } from '../../config/theme';
import { useFeature, useIsNavigating, useUnits } from '../../hooks/useSession';
import { useNow } from '../../hooks/useNow';
import { useCurrentFix } from './useCurrentFix';

interface GaugeProps {
  label: string;
  value?: string;
  /** Under the figure, so that three wide ones still fit across a small phone. */
  caption: string;
  unit?: string;
}

function Gauge({ label, value, caption, unit = '' }: GaugeProps): ReactElement {
  const reading = value ? `${value} ${unit}`.trim() : 'unknown';
  return (
    <View accessible role="group" aria-label={`${label}: ${reading}`} style={styles.gauge}>
      <AppText variant="rideFigure">{value ?? '–'}</AppText>
      <AppText variant="ride" color="secondary">
        {caption}
      </AppText>
    </View>
  );
}

function GuidedGauges(): ReactElement | null {
  const { journey, outlook, arrivalAt, signalLost } = useFeature('guidance');
  const units = useUnits();
  if (!journey || !outlook) return null;
  const speed = speedMeasure(journey.motion.speedKmh, units);
  const left =
    outlook.remainingM === undefined ? undefined : distanceMeasure(outlook.remainingM, units);
  const hasSpeed = journey.fix && !signalLost && !journey.arrived;
  return (
    <Row gap="xs">
      <Gauge label="Speed" {...(hasSpeed && speed)} caption={speed.unit} />
      <Gauge label="Remaining" {...left} caption={`${left?.unit ?? units} left`} />
      <Gauge
        label="Arrival"
        value={arrivalAt ? format(arrivalAt, 'HH:mm') : undefined}
        caption="arrival"
      />
    </Row>
  );
}

function FreeGauges(): ReactElement {
  const units = useUnits();
  const last = useFeature('freeRide', ({ track }) => track.at(-1));
  const ele = useCurrentFix() && last?.ele;
  const trip = distanceMeasure(last?.riddenM ?? 0, units);
  const altitude = heightMeasure(ele ?? 0, units);
  return (
    <Row gap="xs">
      <Gauge label="Trip" {...trip} caption={`${trip.unit} ridden`} />
      <Gauge
        label="Altitude"
        {...(ele !== undefined && altitude)}
        caption={`${altitude.unit} high`}
      />
      <Gauge label="Time" value={format(useNow(), 'HH:mm')} caption="time" />
    </Row>
  );
}

/** A `compact` cockpit has no recording bar, so this says how the recording is doing. */
export function RideFigures({ compact }: { compact: boolean }): ReactElement {
  const showsRecording = useFeature('recording', ({ recording }) => compact && !!recording);
  return (
    <Panel gap="hair" style={styles.panel}>
      <Row style={styles.status}>
        {showsRecording && <RecordingStatus />}
        <SharingIndicator look={showsRecording ? 'names' : 'line'} />
      </Row>
      {useIsNavigating() ? <GuidedGauges /> : <FreeGauges />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.xs },
  status: { justifyContent: 'center', paddingHorizontal: space.sm },
  gauge: { flex: 1, alignItems: 'center' },
});
