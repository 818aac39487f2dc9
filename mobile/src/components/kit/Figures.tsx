import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, surfaces } from '../../config/theme';
import { AppText } from './AppText';
import { Row } from './Layout';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

interface FiguresProps {
  figures: readonly Figure[];
  /** `cards` stand on a page, `bar` inside a panel, and `riding` is a bar read at speed. */
  look?: 'cards' | 'bar' | 'riding';
}

export function Figures({ figures, look = 'cards' }: FiguresProps): ReactElement {
  const riding = look === 'riding';
  return (
    <Row gap="sm" wrap style={styles.row}>
      {figures.map(({ label, value, unit = '' }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value} ${unit}`.trim()}
          style={[styles.figure, look === 'cards' && styles.card]}
        >
          <AppText
            variant={riding ? 'rideFigure' : 'figure'}
            color={look === 'cards' ? 'highlight' : 'text'}
          >
            {value}
            {unit ? (
              <AppText
                variant={riding ? 'row' : 'chip'}
                color="secondary"
                tight
                style={styles.unit}
              >{` ${unit}`}</AppText>
            ) : null}
          </AppText>
          <AppText
            variant={riding ? 'ride' : 'label'}
            color={riding ? 'secondary' : 'quiet'}
            centred
            tight
          >
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  figure: { flexGrow: 1, alignItems: 'center' },
  card: { ...surfaces.card, paddingVertical: space.lg, paddingHorizontal: space.xs },
  unit: { letterSpacing: 0 },
});
