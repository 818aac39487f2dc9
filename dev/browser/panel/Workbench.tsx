import { use, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from '@dustline/mobile/src/components/kit/Layout';
import { colors, radius, space } from '@dustline/mobile/src/config/theme';
import { SessionContext } from '@dustline/mobile/src/hooks/useSession';
import { HAS_TOOLS } from '../deviceStore';
import { DeviceCard } from './DeviceCard';
import { GpsCard } from './GpsCard';
import { InboxCard } from './InboxCard';
import { PanelBar } from './PanelBar';
import { RidersCard } from './RidersCard';

const WIDE_WINDOW = 1000;
const UPRIGHT = { width: 406, height: 860 };
const SIDEWAYS = { width: UPRIGHT.height, height: UPRIGHT.width };

/** The app with its panel: beside a phone frame on a wide window, and behind a bar on a narrow one. */
export function Workbench({ children }: { children: ReactNode }): ReactElement {
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  const session = use(SessionContext);
  const [sideways, setSideways] = useState(false);
  const [open, setOpen] = useState(false);
  return (
    <View style={[styles.page, wide && styles.bench]}>
      <View style={wide ? [styles.frame, sideways ? SIDEWAYS : UPRIGHT] : styles.page}>
        {children}
      </View>
      {!wide && HAS_TOOLS && <PanelBar open={open} onPress={() => setOpen(!open)} />}
      {(wide || open) && (
        <ScrollView
          style={wide ? styles.panel : styles.drawer}
          contentContainerStyle={styles.cards}
        >
          <Column style={styles.column}>{session ? <GpsCard /> : <InboxCard />}</Column>
          <Column style={styles.column}>
            {session && <InboxCard />}
            {session && <RidersCard />}
            <DeviceCard sideways={sideways} onTurn={setSideways} />
          </Column>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ink, overflow: 'hidden' },
  bench: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: space.section,
    padding: space.lg,
  },
  frame: {
    maxHeight: '100%',
    borderRadius: radius.sheet,
    borderWidth: space.sm,
    borderColor: colors.handle,
    overflow: 'hidden',
  },
  panel: { flexGrow: 0, flexBasis: 840, maxHeight: '100%' },
  drawer: { flexGrow: 0, height: '45%', padding: space.sm },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 380 },
});
