import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Card, Column, Row } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Touchable } from '../kit/Touchable';
import { PLACE_KINDS, titleOf } from './placeKinds';
import type { PoiListing } from './poiListing';
import type { PlaceSheetProps } from './usePlaceSheet';

const PAGE_ROWS = 20;

type PoiListProps = Pick<PoiListing, 'rows'> & Pick<PlaceSheetProps, 'show' | 'addWaypoint'>;

function RowAction(props: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable {...props} style={styles.action}>
      <AppText variant="chip" color="highlight" centred tight>
        {props.label}
      </AppText>
    </Touchable>
  );
}

export function PoiList({ rows, show, addWaypoint }: PoiListProps): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_ROWS);
  const pois = rows.map(({ poi }) => poi);
  return (
    <>
      <Column role="list" gap="sm">
        {rows.slice(0, shownCount).map(({ poi, detail }, position) => (
          <Card key={position} role="listitem" gap="sm" style={styles.row}>
            <ListRow icon={PLACE_KINDS[poi.kind].icon} title={titleOf(poi)} detail={detail}>
              {(poi.hours ?? poi.phone) ? (
                <AppText variant="caption" color="quiet">
                  {[poi.hours, poi.phone].filter(Boolean).join(' · ')}
                </AppText>
              ) : null}
            </ListRow>
            <Row gap="sm">
              <RowAction label="Show on map" onPress={() => show(poi, pois)} />
              {addWaypoint && (
                <RowAction label="Add as waypoint" onPress={() => addWaypoint(poi)} />
              )}
            </Row>
          </Card>
        ))}
      </Column>
      {rows.length > shownCount && (
        <Button
          tone="plain"
          label={`Show more (${rows.length - shownCount})`}
          onPress={() => setShownCount(shownCount + PAGE_ROWS)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md, paddingTop: space.sm },
  action: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
});
