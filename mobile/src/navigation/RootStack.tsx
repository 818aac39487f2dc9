import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProfileSetupScreen } from '../screens/Auth/ProfileSetupScreen';
import { SafetyNoteScreen } from '../screens/Auth/SafetyNoteScreen';
import { SignInAgainScreen } from '../screens/Auth/SignInAgainScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { AddRoutesScreen } from '../screens/Collections/AddRoutesScreen';
import { CollectionScreen } from '../screens/Collections/CollectionScreen';
import { CutRouteScreen } from '../screens/Collections/CutRouteScreen';
import { JoinRoutesScreen } from '../screens/Collections/JoinRoutesScreen';
import { MakeDaysScreen } from '../screens/Collections/MakeDaysScreen';
import { RouteOrderScreen } from '../screens/Collections/RouteOrderScreen';
import { SharedCollectionScreen } from '../screens/Collections/SharedCollectionScreen';
import { LiveMapScreen } from '../screens/Live/LiveMapScreen';
import { LoopMakerScreen } from '../screens/Loops/LoopMakerScreen';
import { FullMapScreen } from '../screens/Map/FullMapScreen';
import { CueSheetScreen } from '../screens/Navigation/CueSheetScreen';
import { NavigationScreen } from '../screens/Navigation/NavigationScreen';
import { AreaScreen } from '../screens/Offline/AreaScreen';
import { StorageScreen } from '../screens/Offline/StorageScreen';
import { MyPlacesScreen } from '../screens/Places/MyPlacesScreen';
import { PlaceScreen } from '../screens/Places/PlaceScreen';
import { PlannerScreen } from '../screens/Planner/PlannerScreen';
import { WaypointsScreen } from '../screens/Planner/WaypointsScreen';
import { AboutScreen } from '../screens/Profile/AboutScreen';
import { EditProfileScreen } from '../screens/Profile/EditProfileScreen';
import { BlockedRidersScreen } from '../screens/Riders/community/BlockedRidersScreen';
import { AnnouncementsScreen } from '../screens/Riders/events/AnnouncementsScreen';
import { CrewBoardScreen } from '../screens/Riders/events/CrewBoardScreen';
import { EventDetailScreen } from '../screens/Riders/events/EventDetailScreen';
import { EventEditorScreen } from '../screens/Riders/events/EventEditorScreen';
import { EventResultsScreen } from '../screens/Riders/events/EventResultsScreen';
import { RiderCardScreen } from '../screens/Riders/events/RiderCardScreen';
import { GroupScreen } from '../screens/Riders/groups/GroupScreen';
import { SharedRouteScreen } from '../screens/Riders/groups/SharedRouteScreen';
import { ImportTracksScreen } from '../screens/Routes/ImportTracksScreen';
import { RouteDetailScreen } from '../screens/Routes/RouteDetailScreen';
import { BackByScreen } from '../screens/Safety/BackByScreen';
import { ContactScreen } from '../screens/Safety/ContactScreen';
import { ContactsScreen } from '../screens/Safety/ContactsScreen';
import { OverdueRiderScreen } from '../screens/Safety/OverdueRiderScreen';
import { ReadyScreen } from '../screens/Safety/ReadyScreen';
import { SafetyScreen } from '../screens/Safety/SafetyScreen';
import { WatchLinkScreen } from '../screens/Safety/WatchLinkScreen';
import { TripDetailScreen } from '../screens/Trips/TripDetailScreen';
import { TripSaveScreen } from '../screens/Trips/TripSaveScreen';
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
    ImportTracks: ImportTracksScreen,
    Planner: PlannerScreen,
    Waypoints: WaypointsScreen,
    LoopMaker: LoopMakerScreen,
    RouteDetail: RouteDetailScreen,
    Collection: CollectionScreen,
    SharedCollection: SharedCollectionScreen,
    AddRoutes: AddRoutesScreen,
    RouteOrder: RouteOrderScreen,
    MakeDays: MakeDaysScreen,
    CutRoute: CutRouteScreen,
    JoinRoutes: JoinRoutesScreen,
    Navigation: NavigationScreen,
    CueSheet: CueSheetScreen,
    TripSave: TripSaveScreen,
    TripDetail: TripDetailScreen,
    Group: GroupScreen,
    SharedRoute: SharedRouteScreen,
    EventDetail: EventDetailScreen,
    EventEditor: EventEditorScreen,
    CrewBoard: CrewBoardScreen,
    Announcements: AnnouncementsScreen,
    RiderCard: RiderCardScreen,
    EventResults: EventResultsScreen,
    BlockedRiders: BlockedRidersScreen,
    LiveMap: LiveMapScreen,
    EditProfile: EditProfileScreen,
    SignInAgain: SignInAgainScreen,
    About: AboutScreen,
    Safety: SafetyScreen,
    Ready: ReadyScreen,
    BackBy: BackByScreen,
    WatchLink: WatchLinkScreen,
    Contacts: ContactsScreen,
    Contact: ContactScreen,
    OverdueRider: OverdueRiderScreen,
    Area: AreaScreen,
    Storage: StorageScreen,
    Place: PlaceScreen,
    MyPlaces: MyPlacesScreen,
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
