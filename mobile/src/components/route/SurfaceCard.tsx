import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  surfaceReport,
  UNKNOWN_GROUND_KMH,
  type ReportedSurface,
  type SurfaceReport,
} from '@dustline/core/route/guide';
import type { Caution } from '@dustline/core/schemas/guide';
import type { Route } from '@dustline/core/schemas/route';
import { formatDistance, formatDuration, speedMeasure } from '@dustline/core/text/units';
import { radius, space, surfaceColors } from '../../config/theme';
import { useUnits } from '../../hooks/useSession';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import type { IconName } from '../kit/Icon';
import { Card, Row } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { LegendItem } from './LegendItem';

const FIRST_CAUTIONS = 4;
const MORE_CAUTIONS = 30;

const SURFACE_NAMES: Record<ReportedSurface, string> = {
  paved: 'Paved',
  gravel: 'Gravel',
  rough: 'Rough',
  trail: 'Trail',
  unrated: 'Unrated track or lane',
  ferry: 'Ferry',
  unknown: 'Unknown',
  'off-map': 'Off the map',
};

const CAUTIONS: Record<Caution['kind'], { title: string; icon: IconName }> = {
  gate: { title: 'Gate, which may be locked', icon: 'lock-open' },
  ford: { title: 'Ford', icon: 'water' },
  ferry: { title: 'Ferry: check its sailings', icon: 'boat' },
  toll: { title: 'Toll', icon: 'cash' },
  permit: { title: 'Permit needed', icon: 'document-text' },
  seasonal: { title: 'Closed at times', icon: 'calendar' },
  closed: { title: 'Closed to motorcycles', icon: 'ban' },
};

export function SurfaceBar({ shares }: Pick<SurfaceReport, 'shares'>): ReactElement {
  return (
    <View style={styles.bar}>
      {shares.map(({ surface, lengthM }) => (
        <View
          key={surface}
          style={[styles.share, { flexGrow: lengthM, backgroundColor: surfaceColors[surface] }]}
        />
      ))}
    </View>
  );
}

export function SurfaceCard({
  route,
}: {
  route: Pick<Route, 'guide' | 'distanceM'>;
}): ReactElement {
  const units = useUnits();
  const [shownCount, setShownCount] = useState(FIRST_CAUTIONS);
  const { shares, durationS } = surfaceReport(route.guide, route.distanceM);
  const isMostlyOffMap = shares.some(
    ({ surface, lengthM }) => surface === 'off-map' && lengthM > route.distanceM / 2,
  );
  const assumed = speedMeasure(UNKNOWN_GROUND_KMH, units);
  // A ban must not hide behind a list of gates.
  const cautions = [...(route.guide?.cautions ?? [])].sort(
    (a, b) => Number(b.kind === 'closed') - Number(a.kind === 'closed') || a.atM - b.atM,
  );
  return (
    <Card>
      <AppText variant="row">About {formatDuration(durationS)} of riding</AppText>
      <SurfaceBar shares={shares} />
      <Row wrap>
        {shares.map(({ surface, lengthM }) => (
          <LegendItem
            key={surface}
            color={surfaceColors[surface]}
            label={`${SURFACE_NAMES[surface]} ${formatDistance(lengthM, units)}`}
          />
        ))}
      </Row>
      {isMostlyOffMap && (
        <AppText variant="caption" color="quiet">
          Off the map, the time assumes {assumed.value} {assumed.unit}.
        </AppText>
      )}
      {!route.guide && (
        <AppText variant="caption" color="quiet">
          Surfaces, cautions and turns appear once the server has matched this line to its map.
        </AppText>
      )}
      {route.guide?.partial && (
        <AppText variant="caption" color="quiet">
          Some turns and surfaces are missing until the server has matched the saved line to its
          map.
        </AppText>
      )}
      {cautions.slice(0, shownCount).map(({ kind, atM, lengthM, note }, position) => (
        <ListRow
          key={position}
          {...CAUTIONS[kind]}
          danger={kind === 'closed'}
          detail={[
            `At ${formatDistance(atM, units)}`,
            lengthM && `for ${formatDistance(lengthM, units)}`,
            note,
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
      {cautions.length > shownCount && (
        <Button
          tone="plain"
          label={`Show more (${cautions.length - shownCount})`}
          onPress={() => setShownCount(shownCount + MORE_CAUTIONS)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: space.hair,
    height: space.sm,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  share: { flexBasis: space.xs },
});
