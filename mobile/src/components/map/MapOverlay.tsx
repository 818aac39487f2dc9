import { BlurView } from 'expo-blur';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, space } from '../../config/theme';
import { useLocationStore } from '../../stores/locationStore';
import { Column, Row } from '../kit/Layout';
import { RoundButton } from '../kit/RoundButton';
import type { FollowCamera } from './useFollowCamera';

interface MapOverlayProps {
  /** One row across the top. */
  header: ReactNode;
  /** Banners and indicators, under the header and beside the controls. */
  notices?: ReactNode;
  /** Round controls down the right edge. */
  controls?: ReactNode;
  /** Stacked from the bottom edge. */
  children?: ReactNode;
  aboveTabs?: boolean;
}

/** Lays a screen's controls over a full-screen map. */
export function MapOverlay({
  header,
  notices,
  controls,
  children,
  aboveTabs,
}: MapOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const edges = {
    paddingTop: insets.top + space.md,
    paddingBottom: (aboveTabs ? 0 : insets.bottom) + space.gutter,
  };
  return (
    <Column gap="sm" style={[StyleSheet.absoluteFill, styles.overlay, edges]}>
      <Row gap="sm">{header}</Row>
      <Row grow gap="sm" style={styles.middle}>
        <Column grow gap="sm">
          {notices}
        </Column>
        <Column gap="sm">{controls}</Column>
      </Row>
      {children}
    </Column>
  );
}

export function TitleCapsule({ children }: { children: ReactNode }): ReactElement {
  return (
    <BlurView tint="dark" style={styles.capsule}>
      <Row gap="sm" style={styles.capsuleContent}>
        {children}
      </Row>
    </BlurView>
  );
}

export function RecentrePill({
  view,
}: {
  view: Pick<FollowCamera, 'following' | 'follow'>;
}): ReactElement | null {
  const hasFix = useLocationStore((state) => state.fix !== undefined);
  if (view.following || !hasFix) return null;
  return (
    <Row style={styles.centred}>
      <RoundButton captioned icon="locate" label="Re-centre" onPress={view.follow} />
    </Row>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: space.gutter },
  middle: { alignItems: 'flex-start', minHeight: 0 },
  capsule: {
    flex: 1,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.edge,
    overflow: 'hidden',
  },
  capsuleContent: {
    minHeight: sizes.control - 2,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.glass,
  },
  centred: { justifyContent: 'center' },
});
