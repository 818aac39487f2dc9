import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, surfaces } from '../../config/theme';
import { useUnits } from '../../hooks/useSession';
import type { FoundPlace } from '../../stores/placeStore';
import { Column, Row } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { RoundButton } from '../kit/RoundButton';
import { describePlace, PLACE_KINDS, titleOf } from './placeKinds';
import type { PlaceSheetProps } from './usePlaceSheet';

export function SearchResult({
  place,
  origin,
  show,
  addWaypoint,
}: Omit<PlaceSheetProps, 'close'> & { place: FoundPlace }): ReactElement {
  const units = useUnits();
  return (
    <Row style={styles.card}>
      <Column grow>
        <ListRow
          bare
          icon={PLACE_KINDS[place.kind].icon}
          title={titleOf(place)}
          detail={describePlace(place, origin, units)}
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
