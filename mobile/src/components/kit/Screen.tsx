import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../config/theme';
import { useHeight } from '../../hooks/useHeight';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { Column, Row } from './Layout';
import { RoundButton } from './RoundButton';
import { useNoticePlace } from './useNoticePlace';

interface ScreenProps {
  title?: string;
  /** A `pushed` screen has a Back button; a `tab` leaves the bottom edge to the tab bar. */
  kind?: 'pushed' | 'tab' | 'first';
  /** Small round buttons beside the title. */
  actions?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Off for a screen that is one FlatList, which takes `pageContent` as its content style. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  kind = 'pushed',
  actions,
  footer,
  scrolls = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const edges = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: kind === 'tab' ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  const [footerHeight, measureFooter] = useHeight();
  useNoticePlace({
    bottom:
      insets.bottom + (kind === 'tab' ? sizes.tabBar : 0) + (footer ? footerHeight : space.md),
  });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Entrance style={[styles.fill, edges]}>
        {title !== undefined && (
          <Row style={styles.header}>
            {kind === 'pushed' && (
              <RoundButton small icon="arrow-back" label="Back" onPress={navigation.goBack} />
            )}
            <AppText
              role="heading"
              variant={kind === 'pushed' ? 'heading' : 'title'}
              numberOfLines={3}
              style={styles.fill}
            >
              {title}
            </AppText>
            {actions}
          </Row>
        )}
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={pageContent}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <Column gap="sm" onLayout={measureFooter} style={styles.footer}>
            {footer}
          </Column>
        )}
      </Entrance>
    </KeyboardAvoidingView>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column style={styles.section}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ink },
  fill: { flex: 1 },
  header: {
    minHeight: sizes.touch + 2 * space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  content: { flexGrow: 1, gap: space.md, padding: space.gutter, paddingTop: space.xs },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  section: { marginTop: space.section - space.md },
});

export const pageContent = styles.content;
