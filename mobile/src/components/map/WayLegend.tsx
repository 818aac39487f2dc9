import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { WAY_LOOKS, type Stroke, type WayLook } from '@dustline/core/map/wayLooks';
import { colors, radius, sizes, space } from '../../config/theme';
import { AppText } from '../kit/AppText';
import { Card, Row } from '../kit/Layout';

const TRACK_WIDTH = 2.6;
const ROAD_WIDTH = 5;

const MEANINGS: Record<WayLook, string> = {
  unpavedRoad: 'Gravel road',
  gravel: 'Firm track',
  rough: 'Rough track',
  trail: 'Moto trail',
  unknown: 'Unrated track',
  closed: 'No motors',
  path: 'Footpath',
};

function Sample({ look }: { look: WayLook }): ReactElement {
  const width = look === 'unpavedRoad' ? ROAD_WIDTH : TRACK_WIDTH;
  return (
    <View aria-hidden style={styles.sample}>
      <Svg width={sizes.largeIcon} height={sizes.icon}>
        {WAY_LOOKS[look].map(({ color, scale = 1, dash }: Stroke) => (
          <Line
            key={color}
            x2="100%"
            y1="50%"
            y2="50%"
            stroke={color}
            strokeWidth={width * scale}
            strokeDasharray={dash?.map((length) => length * width)}
          />
        ))}
      </Svg>
    </View>
  );
}

export function WayLegend(): ReactElement {
  return (
    <Card>
      <AppText variant="label">Off the tarmac</AppText>
      <View style={styles.grid}>
        {(Object.keys(MEANINGS) as WayLook[]).map((look) => (
          <Row key={look} gap="sm" style={styles.entry}>
            <Sample look={look} />
            <AppText variant="caption" style={styles.meaning}>
              {MEANINGS[look]}
            </AppText>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  entry: { width: '50%' },
  sample: { borderRadius: radius.tag, backgroundColor: colors.mapBackdrop, overflow: 'hidden' },
  meaning: { flex: 1 },
});
