import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useFeature, useSession } from '../hooks/useSession';
import { MapScreen } from '../screens/Map/MapScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { RidersScreen } from '../screens/Riders/RidersScreen';
import { RoutesScreen } from '../screens/Routes/RoutesScreen';
import { TripsScreen } from '../screens/Trips/TripsScreen';
import type { TabParams } from './screenParams';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const isRestoring = useFeature('guidance', (state) => !!state.isRestoring);
  // A restart in mid-ride goes straight back to the cockpit.
  useEffect(() => {
    if (
      session.guidance.store.getState().journey?.arrived === false ||
      session.freeRide.store.getState().isOn
    )
      navigation.navigate('Navigation');
  }, [navigation, session, isRestoring]);
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Routes" component={RoutesScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Riders" component={RidersScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
