import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProfileSetupScreen } from '../screens/Auth/ProfileSetupScreen';
import { SafetyNoteScreen } from '../screens/Auth/SafetyNoteScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { collectionScreens } from '../screens/Collections';
import { liveScreens } from '../screens/Live';
import { FullMapScreen } from '../screens/Map/FullMapScreen';
import { navigationScreens } from '../screens/Navigation';
import { offlineScreens } from '../screens/Offline';
import { placeScreens } from '../screens/Places';
import { profileScreens } from '../screens/Profile';
import { ridersScreens } from '../screens/Riders';
import { routesScreens } from '../screens/Routes';
import { safetyScreens } from '../screens/Safety';
import { tripsScreens } from '../screens/Trips';
import type { Screens } from './screenParams';
import { Tabs } from './Tabs';
import { useStage, type Stage } from '../hooks/useStage';

const Stack = createStackNavigator();

const SCREENS: Record<Stage, Screens> = {
  signIn: { SignIn: SignInScreen },
  profileSetup: { ProfileSetup: ProfileSetupScreen },
  safetyNote: { SafetyNote: SafetyNoteScreen },
  riding: {
    Tabs,
    FullMap: FullMapScreen,
    ...routesScreens,
    ...collectionScreens,
    ...navigationScreens,
    ...tripsScreens,
    ...ridersScreens,
    ...liveScreens,
    ...profileScreens,
    ...safetyScreens,
    ...offlineScreens,
    ...placeScreens,
  },
};

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
      {Object.entries(SCREENS[useStage()]).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
