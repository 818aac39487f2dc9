import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SOS_DISCLAIMER } from '@dustline/core/live/sosWording';
import { colors, space } from '../../../config/theme';
import { useBackButton } from '../../../hooks/useBackButton';
import { useOpenOverlay, useOverlayStore } from '../../../hooks/useOverlays';
import { AppText } from '../../kit/AppText';
import type { IconName } from '../../kit/Icon';
import { Column, Row } from '../../kit/Layout';
import { RoundButton } from '../../kit/RoundButton';

interface SosPageProps {
  title: string;
  subtitle: string;
  leave: { icon: IconName; label: string; onPress: () => void };
  /** Stands beside the button that leaves. */
  corner?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The red frame of everything that concerns an SOS. It fills the screen, but for the next turn. */
export function SosPage({
  title,
  subtitle,
  leave,
  corner,
  footer,
  children,
}: SosPageProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  useOpenOverlay('sosPages');
  const clear = useOverlayStore();
  const edges = {
    top: clear.top,
    left: clear.left,
    paddingTop: clear.top ? 0 : top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: clear.left ? 0 : left,
  };
  // Beside the cue, a full heading would leave no room for the way to the rider.
  const isCramped = clear.left > 0;
  const band = [styles.band, isCramped && styles.thinBand];
  useBackButton(leave.onPress);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.page, edges]}
    >
      <Column gap="hair" style={band}>
        <Row gap="sm">
          <Column grow gap="hair">
            <AppText
              role="heading"
              variant={isCramped ? 'section' : corner ? 'heading' : 'title'}
              numberOfLines={clear.top || isCramped ? 2 : 3}
            >
              {title}
            </AppText>
            {!isCramped && <AppText variant="section">{subtitle}</AppText>}
          </Column>
          {corner}
          <RoundButton {...leave} />
        </Row>
        {isCramped && (
          <AppText variant="row" tight>
            {subtitle}
          </AppText>
        )}
      </Column>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Column gap="sm" style={band}>
        {clear.locked && (
          <AppText variant="row" centred tight={isCramped}>
            Locked: hold a button to use it
          </AppText>
        )}
        {footer}
        <AppText variant="ride" centred tight={isCramped}>
          {SOS_DISCLAIMER}
        </AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.sos },
  band: { paddingHorizontal: space.lg, paddingVertical: space.md },
  thinBand: { paddingVertical: space.sm },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
});
