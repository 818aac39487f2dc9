import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceMeasure } from '@dustline/core/text/units';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { SessionBanner } from '../../components/account/SessionBanner';
import { AppText } from '../../components/kit/AppText';
import { Avatar } from '../../components/kit/Avatar';
import { Figures } from '../../components/kit/Figures';
import { Card, Column } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { RoundButton } from '../../components/kit/RoundButton';
import { Screen, Section } from '../../components/kit/Screen';
import { OverdueBanners } from '../../components/safety/OverdueBanners';
import { SafetyCard } from '../../components/safety/SafetyCard';
import { colors, radius, sizes, space } from '../../config/theme';
import { useApp } from '../../hooks/useApp';
import { useFeature, useRider, useSession } from '../../hooks/useSession';
import { askToDeleteAccount, askToSignOut } from './accountQuestions';
import { SettingsCard } from './SettingsCard';
import { SyncRow } from './SyncRow';

function RiderHeader(): ReactElement {
  const { displayName, vehicle, units } = useRider();
  const routeCount = useFeature('library', (state) => state.routes.length);
  const trips = useFeature('library', (state) => state.trips);
  const riddenM = trips.reduce((sum, trip) => sum + trip.distanceM, 0);
  const ridden = riddenM > 0 ? distanceMeasure(riddenM, units) : { value: '0', unit: units };
  return (
    <>
      <Column gap="xs" style={styles.identity}>
        <View style={styles.ring}>
          <Avatar name={displayName} size={sizes.emblem} />
        </View>
        <AppText variant="heading" centred>
          {displayName}
        </AppText>
        {vehicle ? (
          <AppText color="secondary" centred>
            {vehicle}
          </AppText>
        ) : null}
      </Column>
      <Figures
        figures={[
          { label: 'Routes', value: String(routeCount) },
          { label: 'Trips', value: String(trips.length) },
          { label: `${ridden.unit} ridden`, value: ridden.value },
        ]}
      />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const session = useSession();
  const { navigate } = useNavigation();
  const { email } = useRider();
  const { signOut, deleteAccount } = useApp();
  return (
    <Screen
      kind="tab"
      title="Profile"
      actions={
        <RoundButton
          small
          icon="pencil"
          label="Edit profile"
          onPress={() => navigate('EditProfile')}
        />
      }
    >
      <SessionBanner />
      <RiderHeader />
      <SyncRow />
      <Section title="Safety">
        <OverdueBanners />
        <SafetyCard />
      </Section>
      <Section title="Settings">
        <SettingsCard />
      </Section>
      <Section title="Account and data">
        <Card gap="lg">
          <ListRow
            icon="server"
            title="Storage"
            detail="Maps and ride packs on this phone"
            onPress={() => navigate('Storage')}
          />
          <ExportDataRow />
          <ListRow
            icon="information-circle"
            title="About"
            detail="Safety, privacy and credits"
            onPress={() => navigate('About')}
          />
          <ListRow
            icon="log-out"
            title="Sign out"
            detail={email}
            onPress={() => askToSignOut(session, signOut)}
          />
          <ListRow
            danger
            icon="trash"
            title="Delete account"
            onPress={() => askToDeleteAccount(session, deleteAccount)}
          />
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { marginBottom: space.sm },
  ring: {
    alignSelf: 'center',
    marginBottom: space.sm,
    padding: space.hair,
    borderRadius: radius.round,
    borderWidth: space.hair,
    borderColor: colors.accent,
  },
});
