import { createContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, surfaces } from '../../config/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Rows and columns let touches through their gaps, so they can be laid over a map. */
export function Column({ gap = 'md', grow, style, ...props }: LayoutProps): ReactElement {
  return <View style={[styles.open, { gap: space[gap] }, grow && styles.grow, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }): ReactElement {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

export const InCard = createContext(false);

export function Card({ style, ...props }: LayoutProps): ReactElement {
  return (
    <InCard value>
      <Column style={[styles.card, style]} {...props} />
    </InCard>
  );
}

/** An opaque panel that floats over the map. */
export function Panel({ style, ...props }: LayoutProps): ReactElement {
  return <Column style={[styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
  open: { pointerEvents: 'box-none' },
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  card: { ...surfaces.card, padding: space.lg, pointerEvents: 'auto' },
  panel: { ...surfaces.floating, padding: space.md, pointerEvents: 'auto' },
});
