import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { boundsOf } from '@dustline/core/geo/bounds';
import { RADIANS, wrapDegrees, type LinePoint } from '@dustline/core/geo/point';
import { decodeLine } from '@dustline/core/geo/polyline';
import type { RouteSummary } from '@dustline/core/library/summary';
import type { Units } from '@dustline/core/schemas/user';
import { formatDistance } from '@dustline/core/text/units';
import { colors, radius, sizes, space } from '../../config/theme';
import type { ListRowProps } from '../kit/ListRow';

interface LineThumbnailProps {
  polyline: string;
  color: string;
}

function fitToTile(line: readonly LinePoint[]): string {
  const flat = line.map(([lat, lon]): LinePoint => [
    -lat,
    wrapDegrees(lon - line[0][1]) * Math.cos(line[0][0] * RADIANS),
  ]);
  const { south, west, north, east } = boundsOf(flat);
  const scale = (sizes.tile - 2 * space.sm) / (Math.max(north - south, east - west) || 1);
  const place = (value: number, low: number, high: number): number =>
    sizes.tile / 2 + (value - (low + high) / 2) * scale;
  return flat.map(([y, x]) => `${place(x, west, east)},${place(y, south, north)}`).join(' ');
}

export function LineThumbnail({ polyline, color }: LineThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={sizes.tile} height={sizes.tile}>
        <Polyline
          points={fitToTile(decodeLine(polyline))}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** A route as a list's row shows it. */
export const routeLook = (
  route: Pick<RouteSummary, 'name' | 'distanceM' | 'thumbnail' | 'color'>,
  units: Units,
): ListRowProps => ({
  title: route.name,
  detail: formatDistance(route.distanceM, units),
  leading: <LineThumbnail polyline={route.thumbnail} color={route.color} />,
});

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tile, backgroundColor: colors.raised },
});
