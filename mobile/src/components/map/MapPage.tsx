import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../config/theme';
import { useHeight } from '../../hooks/useHeight';
import type { Insets } from '../../platform/mapScene';
import { TightText } from '../kit/AppText';
import { Column, Row } from '../kit/Layout';
import { useNoticePlace } from '../kit/useNoticePlace';
import { MapHeader } from './MapHeader';
import { RideMap, type RideMapProps } from './RideMap';

interface MapPageProps {
  title: string;
  map: RideMapProps;
  footer?: ReactNode;
  /** One list, which scrolls under the map. */
  children: ReactNode;
}

/** Keeps a line clear of a map page's title. */
export const useMapPagePadding = (): Insets => ({
  top: useSafeAreaInsets().top + sizes.control + space.section,
  right: space.section,
  bottom: space.section,
  left: space.section,
});

/** A page whose list needs a map in sight that can be moved and tapped. */
export function MapPage({ title, map, footer, children }: MapPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, measureFooter] = useHeight();
  useNoticePlace({ bottom: insets.bottom + footerHeight });
  return (
    <View style={[styles.page, { paddingBottom: insets.bottom }]}>
      <View style={styles.map}>
        <RideMap aboveTabs {...map} />
        <TightText>
          <Row gap="sm" style={[styles.header, { marginTop: insets.top }]}>
            <MapHeader title={title} />
          </Row>
        </TightText>
      </View>
      <View style={styles.list}>{children}</View>
      <Column gap="sm" onLayout={measureFooter} style={footer ? styles.footer : undefined}>
        {footer}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ink },
  map: { flex: 4, overflow: 'hidden' },
  header: { paddingTop: space.md, paddingHorizontal: space.gutter },
  list: { flex: 5 },
  content: { gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.gutter },
  footer: { paddingVertical: space.md, paddingHorizontal: space.gutter },
});

export const mapPageContent = styles.content;
