import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, surfaces } from '../../config/theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

interface FiguresProps {
  figures: readonly Figure[];
  /** A second row, whose figures line up with those above. */
  below?: readonly Figure[];
  /** `cards` stand on a page, and a `bar` inside a panel. */
  look?: 'cards' | 'bar';
}

export function Figures({ figures, below, look = 'cards' }: FiguresProps): ReactElement {
  const cell = ({ label, value, unit = '' }: Figure): ReactElement => (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
      style={[styles.figure, look === 'cards' && styles.card]}
    >
      <AppText variant="figure" color={look === 'cards' ? 'highlight' : 'text'}>
        {value}
        {unit ? (
          <AppText variant="chip" color="secondary" tight style={styles.unit}>{` ${unit}`}</AppText>
        ) : null}
      </AppText>
      <AppText variant="label" centred tight>
        {label}
      </AppText>
    </View>
  );
  return (
    <Row gap="sm" wrap style={styles.row}>
      {figures.map((figure, index) => (
        <Column key={figure.label} gap="sm" style={styles.column}>
          {cell(figure)}
          {below && cell(below[index])}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  column: { flexGrow: 1 },
  figure: { flexGrow: 1, alignItems: 'center' },
  card: { ...surfaces.card, paddingVertical: space.lg, paddingHorizontal: space.xs },
  unit: { letterSpacing: 0 },
});
