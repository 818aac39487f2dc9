import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SOS_DISCLAIMER } from '@dustline/core/text/sos';
import { colors, space } from '../../../config/theme';
import { useBackButton } from '../../../hooks/useBackButton';
import { AppText } from '../../kit/AppText';
import type { IconName } from '../../kit/Icon';
import { Column, Row } from '../../kit/Layout';
import { RoundButton } from '../../kit/RoundButton';

interface SosPageProps {
  title: string;
  subtitle: string;
  leave: { icon: IconName; label: string; onPress: () => void };
  footer?: ReactNode;
  children: ReactNode;
}

/** The red, full-screen frame of everything that concerns an SOS. */
export function SosPage({ title, subtitle, leave, footer, children }: SosPageProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const edges = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  useBackButton(leave.onPress);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.page, edges]}
    >
      <Row style={styles.band}>
        <Column grow gap="hair">
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="section">{subtitle}</AppText>
        </Column>
        <RoundButton {...leave} />
      </Row>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Column gap="sm" style={styles.band}>
        {footer}
        <AppText variant="ride" centred>
          {SOS_DISCLAIMER}
        </AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.sos },
  band: { paddingHorizontal: space.lg, paddingVertical: space.md },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
});
