import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceMeasure, speedMeasure } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Panel, Row } from '../../components/kit/Layout';
import { SharingIndicator } from '../../components/live/SharingIndicator';
import { space } from '../../config/theme';
import { useFeature, useUnits } from '../../hooks/useSession';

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

export function RideFigures(): ReactElement | null {
  const { journey, outlook, arrivalAt, signalLost } = useFeature('guidance');
  const units = useUnits();
  if (!journey || !outlook) return null;
  const speed = speedMeasure(journey.motion.speedKmh, units);
  const left =
    outlook.remainingM === undefined ? undefined : distanceMeasure(outlook.remainingM, units);
  const hasSpeed = journey.fix && !signalLost && !journey.arrived;
  return (
    <Panel gap="hair" style={styles.panel}>
      <SharingIndicator look="line" />
      <Row gap="xs">
        <Gauge label="Speed" {...(hasSpeed && speed)} caption={speed.unit} />
        <Gauge label="Remaining" {...left} caption={`${left?.unit ?? units} left`} />
        <Gauge
          label="Arrival"
          value={arrivalAt ? format(arrivalAt, 'HH:mm') : undefined}
          caption="arrival"
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.xs },
  gauge: { flex: 1, alignItems: 'center' },
});
