import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { unknownM, type RoutePois } from '@dustline/core/route/corridor';
import { exceedsRange, fuelGaps, longestGap, type FuelGap } from '@dustline/core/route/fuelRange';
import type { Route } from '@dustline/core/schemas/route';
import { formatDistance } from '@dustline/core/text/units';
import { colors, radius, space, type ColorName } from '../../config/theme';
import { useOnline } from '../../hooks/useApp';
import { useLandmarks } from '../../hooks/useLandmarks';
import { useLoaded } from '../../hooks/useLoaded';
import { useRider, useSession } from '../../hooks/useSession';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { Card } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { FailureBanner, Skeleton } from '../kit/States';
import { titleOf } from './placeKinds';

/** Where on the route a stretch lies. */
function GapBar({
  gap,
  lengthM,
  color,
}: {
  gap: FuelGap;
  lengthM: number;
  color: ColorName;
}): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={{ flexGrow: gap.fromM }} />
      <View
        style={[styles.gap, { flexGrow: gap.toM - gap.fromM, backgroundColor: colors[color] }]}
      />
      <View style={{ flexGrow: lengthM - gap.toM }} />
    </View>
  );
}

function describeEnds({ from, to }: FuelGap): string {
  const ends = `From ${from ? titleOf(from) : 'the start'} to ${to ? titleOf(to) : 'the finish'}`;
  return from?.backM || to?.thereM ? `${ends}, with the detour` : ends;
}

function FuelReport({ fuel }: { fuel: RoutePois }): ReactElement {
  const { units, tankRangeKm } = useRider();
  const missingM = unknownM(fuel);
  if (missingM >= fuel.lengthM && fuel.pois.length === 0) {
    return (
      <ListRow
        icon="fuel"
        title="No fuel data for this area"
        detail="Dustline’s map does not reach this route. Check your fuel stops before you ride."
      />
    );
  }

  const gaps = fuelGaps(fuel);
  const longest = longestGap(gaps);
  const tooLong = gaps.filter((gap) => exceedsRange(gap, tankRangeKm));
  const range = tankRangeKm && formatDistance(tankRangeKm * 1000, units);
  const besides = fuel.pois.some(({ landmark }) => landmark) ? ', besides its marked places' : '';
  const stretch = formatDistance(longest.rideM, units);
  return (
    <Card>
      <ListRow
        icon="fuel"
        title={`Longest stretch without fuel: ${longest.uncertain ? 'up to ' : ''}${stretch}`}
        detail={describeEnds(longest)}
      />
      <GapBar
        gap={longest}
        lengthM={fuel.lengthM}
        color={tooLong.length > 0 ? 'warning' : 'accent'}
      />
      {tooLong.length > 0 ? (
        <Banner
          tone="warning"
          text={`${tooLong.length > 1 ? `${tooLong.length} stretches exceed` : 'This exceeds'} your ${range} tank range. Carry fuel or plan a stop.`}
        />
      ) : (
        <AppText variant="caption" color="quiet">
          {range
            ? `Within your ${range} tank range, if you start full.`
            : 'Set your tank range in Profile to be warned when a stretch is too long.'}
        </AppText>
      )}
      {fuel.pois.some(({ access }) => access === 'unknown') && (
        <Banner text="Some stations are not counted, as the roads to them could not be checked. That takes signal or a ride pack." />
      )}
      {missingM > 0 && (
        <Banner
          text={`No fuel data for ${formatDistance(missingM, units)} of this route${besides}.`}
        />
      )}
    </Card>
  );
}

export function FuelRangeCard({ route }: { route: Route }): ReactElement {
  const { poisAlong } = useSession().places;
  const landmarks = useLandmarks(route);
  // Coming back online asks again for what the phone had not saved.
  const key = `${route.id} ${route.updatedAt} ${landmarks.length} ${useOnline()}`;
  const load = useLoaded(key, () => poisAlong(route.geometry, 'fuel', landmarks));
  if (load.error)
    return <FailureBanner {...load} text={`Fuel stops did not load. ${load.error}`} />;
  return load.value && !load.loading ? <FuelReport fuel={load.value} /> : <Skeleton rows={1} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.handle,
  },
  gap: { borderRadius: radius.round },
});
