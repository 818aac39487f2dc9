import { BlurView } from 'expo-blur';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../config/theme';
import { useHeight } from '../../hooks/useHeight';
import { useFeature } from '../../hooks/useSession';
import { AppText, TightText } from '../kit/AppText';
import { Column, Row } from '../kit/Layout';
import { RoundButton } from '../kit/RoundButton';
import { useNoticePlace } from '../kit/useNoticePlace';
import type { FollowCamera } from './useFollowCamera';
import { useSidePanel } from './useSidePanel';

interface MapOverlayProps {
  /** One row across the top. */
  header: ReactNode;
  /** Banners and indicators, under the header and beside the controls. */
  notices?: ReactNode;
  /** Round controls down the right edge. */
  controls?: ReactNode;
  /** Buttons in the bottom left corner of the open map. */
  corner?: ReactNode;
  /** Stacked from the bottom edge. */
  children?: ReactNode;
  aboveTabs?: boolean;
}

/** Lays a screen's controls over a full-screen map. In landscape its panels keep to the left. */
export function MapOverlay({
  header,
  notices,
  controls,
  corner,
  children,
  aboveTabs,
}: MapOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const edges = {
    paddingTop: insets.top + space.md,
    paddingRight: insets.right + space.gutter,
    paddingBottom: (aboveTabs ? 0 : insets.bottom) + space.gutter,
    paddingLeft: insets.left + space.gutter,
  };
  const [dockHeight, measureDock] = useHeight();
  const [cornerHeight, measureCorner] = useHeight();
  const floor = insets.bottom + (aboveTabs ? sizes.tabBar : 0) + space.gutter;
  const side = useSidePanel();
  useNoticePlace({
    bottom: side ? floor : floor + dockHeight + cornerHeight + space.sm,
    left: side && side + space.sm,
    right: edges.paddingRight + sizes.control + space.md,
  });
  const rail = (
    <Column gap="sm" style={styles.controls}>
      {controls}
    </Column>
  );
  return (
    <TightText>
      <Row style={[StyleSheet.absoluteFill, styles.frame, edges]}>
        <Column grow gap="sm" style={!!side && styles.side}>
          <Row gap="sm">{header}</Row>
          <Row grow gap="sm" style={styles.middle}>
            <Column grow gap="hair">
              <ScrollView
                tabIndex={0}
                style={styles.notices}
                contentContainerStyle={styles.noticeList}
              >
                {notices}
              </ScrollView>
              <Row gap="sm" onLayout={measureCorner} style={styles.corner}>
                {corner}
              </Row>
            </Column>
            {!side && rail}
          </Row>
          <Column gap="sm" onLayout={measureDock}>
            {children}
          </Column>
        </Column>
        {!!side && rail}
      </Row>
    </TightText>
  );
}

export function TitleCapsule({ children }: { children: ReactNode }): ReactElement {
  return (
    <BlurView tint="dark" style={styles.capsule}>
      <Row gap="hair" style={styles.capsuleContent}>
        {children}
      </Row>
    </BlurView>
  );
}

export function MapTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="row" numberOfLines={2} style={styles.title}>
      {children}
    </AppText>
  );
}

export function RecentrePill({
  view,
}: {
  view: Pick<FollowCamera, 'following' | 'follow'>;
}): ReactElement | null {
  const hasFix = useFeature('position', (state) => state.fix !== undefined);
  if (view.following || !hasFix) return null;
  return <RoundButton captioned icon="locate" label="Re-centre" onPress={view.follow} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'stretch', justifyContent: 'space-between' },
  side: { maxWidth: sizes.cockpitColumn },
  middle: { alignItems: 'stretch', minHeight: 0 },
  // Where a small phone runs out of height, notices scroll and controls take a second column.
  notices: { flexGrow: 0 },
  noticeList: { gap: space.sm },
  controls: { flexWrap: 'wrap-reverse', alignItems: 'center' },
  corner: { minWidth: 4 * sizes.control, marginTop: 'auto', paddingTop: space.sm },
  title: { flex: 1, marginRight: space.sm },
  capsule: {
    flex: 1,
    borderRadius: sizes.control / 2,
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
});
