import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DayEnd } from '@dustline/core/collection/days';
import type { Overnight } from '@dustline/core/schemas/overnight';
import { formatDistance } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Icon } from '../../components/kit/Icon';
import { Column, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { space } from '../../config/theme';
import { useUnits } from '../../hooks/useSession';

const KINDS: Record<Overnight['kind'], string> = {
  camp: 'Camp',
  lodging: 'Lodging',
  city: 'City',
  town: 'Town',
  village: 'Village',
};
const ON_ROUTE_M = 50;

interface NightRowProps {
  number: number;
  end: DayEnd;
  onShift: (way: -1 | 1) => void;
}

/** Where one day ends and the next begins. */
export function NightRow({ number, end: { place }, onShift }: NightRowProps): ReactElement {
  const units = useUnits();
  const away =
    place && place.offsetM > ON_ROUTE_M ? `${formatDistance(place.offsetM, units)} off` : 'on';
  return (
    <Row gap="sm" style={styles.row}>
      <Icon name="moon" color={place ? 'highlight' : 'quiet'} />
      <Column grow gap="hair">
        <AppText variant="chip" numberOfLines={2}>
          {place ? (place.name ?? KINDS[place.kind]) : 'Roadside'}
        </AppText>
        <AppText variant="caption" color="quiet">
          {place ? `${KINDS[place.kind]}, ${away} the route` : 'No known place to sleep'}
        </AppText>
      </Column>
      <RoundButton
        small
        repeats
        icon="chevron-up"
        label={`End day ${number} earlier`}
        onPress={() => onShift(-1)}
      />
      <RoundButton
        small
        repeats
        icon="chevron-down"
        label={`End day ${number} later`}
        onPress={() => onShift(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, paddingLeft: space.gutter + space.xs },
});
