import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { poiKindSchema, type PoiKind } from '@dustline/core/schemas/place';
import { colors, radius, sizes, space } from '../../config/theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { Touchable } from '../kit/Touchable';
import { PLACE_KINDS } from './placeKinds';

interface PoiKindTilesProps {
  value?: PoiKind;
  onChange: (kind: PoiKind) => void;
}

/** The kinds of place, four across. */
export function PoiKindTiles({ value, onChange }: PoiKindTilesProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Kind of place" gap="sm" wrap>
      {poiKindSchema.options.map((kind) => {
        const { label, icon } = PLACE_KINDS[kind];
        const chosen = kind === value;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={chosen}
            label={label}
            onPress={() => onChange(kind)}
            style={[styles.tile, chosen && styles.chosen]}
          >
            <Icon name={icon} size={sizes.smallIcon} color={chosen ? 'ink' : 'highlight'} />
            <AppText variant="chip" color={chosen ? 'ink' : 'secondary'} tight>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '22%',
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.accent },
});
