import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { distancesAlong, pointAt } from '@dustline/core/geo/line';
import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import { formatDistance, formatHeight } from '@dustline/core/text/units';
import { colors, opacity, sizes, space } from '../../config/theme';
import { useUnits } from '../../hooks/useSession';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { Card, Row } from '../kit/Layout';
import { chartShapes, type ChartShape } from './chartShapes';
import { LegendItem } from './LegendItem';

interface ElevationChartProps {
  line: readonly LinePoint[];
  color?: string;
  /** Marks the stretches of at least this grade in red. */
  steepThresholdPct?: number;
  onTouch: (at: LatLon) => void;
}

const drawShape = (
  { stroke, area }: ChartShape,
  color: string,
  fillOpacity: number,
): ReactElement => (
  <G>
    <Path d={area} fill={color} fillOpacity={fillOpacity} />
    <Path d={stroke} fill="none" stroke={color} strokeWidth={space.hair} strokeLinejoin="round" />
  </G>
);

export function ElevationChart({
  line,
  color = colors.accent,
  steepThresholdPct,
  onTouch,
}: ElevationChartProps): ReactElement {
  const units = useUnits();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<{ share: number; reading: string }>();
  const chart = useMemo(
    () => chartShapes(line, width, sizes.chart, steepThresholdPct),
    [line, width, steepThresholdPct],
  );
  if (!chart) {
    const consequence = steepThresholdPct ? ', so there are no steep-grade warnings' : '';
    return <Banner icon="trending-up" text={`No elevation data${consequence}.`} />;
  }
  const range = `${formatHeight(chart.lowM, units)} to ${formatHeight(chart.highM, units)}`;
  const touch = ({ nativeEvent }: GestureResponderEvent): void => {
    const share = Math.max(0, Math.min(1, nativeEvent.locationX / width));
    const atM = share * chart.distanceM;
    const [lat, lon, ele] = pointAt(line, distancesAlong(line), atM);
    const height = ele === undefined ? 'No height' : formatHeight(ele, units);
    setTouched({ share, reading: `${height} at ${formatDistance(atM, units)}` });
    onTouch({ lat, lon });
  };
  return (
    <Card gap="sm" accessible role="img" aria-label={`Elevation chart, ${range}`}>
      <Row wrap gap="xs" style={styles.spread}>
        <AppText variant="chip">{touched?.reading ?? range}</AppText>
        {chart.steep.stroke ? (
          <LegendItem color={colors.steep} label={`${steepThresholdPct}% or more`} />
        ) : null}
      </Row>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={sizes.chart}>
          {drawShape(chart.profile, color, opacity.faint)}
          {drawShape(chart.steep, colors.steep, 1 - opacity.faint)}
        </Svg>
        {touched && (
          <View style={[styles.cursor, { left: touched.share * (width - space.hair) }]} />
        )}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={touch}
          onResponderMove={touch}
        />
      </View>
      <Row style={styles.spread}>
        {[0, 0.5, 1].map((part) => (
          <AppText key={part} variant="caption" color="quiet">
            {part ? formatDistance(chart.distanceM * part, units) : 'Start'}
          </AppText>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: space.hair,
    backgroundColor: colors.text,
  },
  plot: {
    height: sizes.chart,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.handle,
  },
});
