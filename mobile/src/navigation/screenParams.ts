import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { FoundPlace } from '../stores/placeStore';

export type TabParams = {
  Map: undefined;
  Routes: undefined;
  Trips: undefined;
  Riders: { section?: 'groups' | 'events' | 'community' } | undefined;
  Profile: undefined;
};

type ScreenParams = {
  SignIn: undefined;
  ProfileSetup: undefined;
  SafetyNote: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  FullMap: undefined;
  Place: { place: FoundPlace };
  MyPlaces: undefined;
  Waypoints: undefined;
  Planner: { opensOptions: boolean } | undefined;
  LoopMaker: undefined;
  ImportTracks: undefined;
  RouteDetail: { routeId: string };
  CutRoute: { routeId: string };
  JoinRoutes: { routeIds: string[] };
  /** Of a route or a collection. */
  MakeDays: { id: string };
  Collection: { collectionId: string };
  AddRoutes: { collectionId: string };
  RouteOrder: { collectionId: string };
  SharedCollection: { groupId: string; key: string };
  Navigation: undefined;
  /** Without an id, the route being navigated. */
  CueSheet: { routeId?: string };
  TripSave: undefined;
  TripDetail: { tripId: string };
  Group: { groupId: string };
  SharedRoute: { groupId: string; routeId: string };
  EventDetail: { eventId: string };
  EventEditor: { eventId?: string };
  CrewBoard: { eventId: string };
  Announcements: { eventId: string };
  RiderCard: { eventId: string };
  EventResults: { eventId: string };
  BlockedRiders: undefined;
  LiveMap: { scopeId: string; riderId?: string };
  Safety: undefined;
  BackBy: undefined;
  WatchLink: undefined;
  Ready: undefined;
  Contacts: undefined;
  Contact: { contactId?: string };
  OverdueRider: { userId: string };
  EditProfile: undefined;
  SignInAgain: undefined;
  Storage: undefined;
  Area: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = StackScreenProps<ScreenParams, Name>;

export type Screens = { [Name in keyof ScreenParams]?: ComponentType<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library's way to type useNavigation
    interface RootParamList extends ScreenParams {}
  }
}
