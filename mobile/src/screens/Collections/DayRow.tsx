import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayFigures } from '@dustline/core/collection/dayFigures';
import { formatDistance, formatDuration } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { ListRow } from '../../components/kit/ListRow';
import { space, surfaces } from '../../config/theme';
import { useRider } from '../../hooks/useSession';

interface DayRowProps {
  number: number;
  title: string;
  color: string;
  figures: DayFigures;
  onPress?: () => void;
}

function FuelNote({ withoutFuel }: Pick<DayFigures, 'withoutFuel'>): ReactElement {
  const { units, tankRangeKm } = useRider();
  if (!withoutFuel) {
    return (
      <AppText variant="caption" color="quiet">
        Looking for fuel…
      </AppText>
    );
  }
  const { longestM, overnightM, uncertain } = withoutFuel;
  const isTooFar = tankRangeKm !== null && (overnightM ?? longestM) > tankRangeKm * 1000;
  const parts = [
    `${formatDistance(longestM, units)} without ${uncertain ? 'known ' : ''}fuel`,
    overnightM && `${formatDistance(overnightM, units)} across the night`,
    isTooFar && 'more than your tank',
  ];
  return (
    <AppText variant="caption" color={isTooFar ? 'warning' : 'secondary'}>
      {parts.filter(Boolean).join(', ')}
    </AppText>
  );
}

export function DayRow({ number, title, color, figures, onPress }: DayRowProps): ReactElement {
  const { units } = useRider();
  const { distanceM, durationS, dirtShare, withoutFuel } = figures;
  const dirt = dirtShare === undefined ? 'surface unknown' : `${Math.round(100 * dirtShare)}% dirt`;
  return (
    <ListRow
      title={title}
      detail={`${formatDistance(distanceM, units)} · ${formatDuration(durationS)} · ${dirt}`}
      leading={
        <View style={[styles.number, { borderColor: color }]}>
          <AppText variant="section" tight>
            {number}
          </AppText>
        </View>
      }
      onPress={onPress}
    >
      <FuelNote withoutFuel={withoutFuel} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ number: { ...surfaces.tile, borderWidth: space.hair } });
