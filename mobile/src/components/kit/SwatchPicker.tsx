import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SWATCH_NAMES, SWATCHES, type Swatch } from '@dustline/core/schemas/swatch';
import { colors, radius, sizes, space } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwatchPickerProps {
  value: Swatch;
  onChange: (value: Swatch) => void;
}

export function SwatchPicker({ value, onChange }: SwatchPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Route colour" style={styles.grid}>
      {SWATCHES.map((swatch) => {
        const chosen = swatch === value;
        return (
          <Touchable
            key={swatch}
            role="radio"
            aria-checked={chosen}
            label={SWATCH_NAMES[swatch]}
            onPress={() => onChange(swatch)}
            style={styles.option}
          >
            <View style={[styles.disc, { backgroundColor: swatch }, chosen && styles.chosen]}>
              {chosen && <Icon name="checkmark" color="ink" />}
            </View>
            <AppText variant="tag" color={chosen ? 'text' : 'quiet'} numberOfLines={1} tight>
              {SWATCH_NAMES[swatch]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  option: { width: '25%', alignItems: 'center', gap: space.xs },
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { borderWidth: space.hair, borderColor: colors.text },
});
