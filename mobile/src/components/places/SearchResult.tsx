import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { distanceM } from '@dustline/core/geo/point';
import { formatDistance, formatHeight } from '@dustline/core/text/units';
import { space, surfaces } from '../../config/theme';
import { useUnits } from '../../hooks/useSession';
import type { FoundPlace } from '../../stores/placeStore';
import { Column, Row } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { RoundButton } from '../kit/RoundButton';
import { PLACE_KINDS, titleOf } from './placeKinds';
import type { PlaceSheetProps } from './usePlaceSheet';

export function SearchResult({
  place,
  origin,
  show,
  addWaypoint,
}: PlaceSheetProps & { place: FoundPlace }): ReactElement {
  const units = useUnits();
  const { label, icon } = PLACE_KINDS[place.kind];
  const facts = [
    label,
    place.ele !== undefined && `${formatHeight(place.ele, units)} high`,
    origin?.isRider && `${formatDistance(distanceM(origin, place), units)} away`,
  ];
  return (
    <Row style={styles.card}>
      <Column grow>
        <ListRow
          bare
          icon={icon}
          title={titleOf(place)}
          detail={facts.filter(Boolean).join(' · ')}
          trailing={false}
          onPress={() => show(place)}
        />
      </Column>
      {addWaypoint && (
        <RoundButton
          small
          icon="add"
          label={`Add ${titleOf(place)} as waypoint`}
          onPress={() => addWaypoint(place)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, paddingHorizontal: space.md, paddingVertical: space.sm },
});
