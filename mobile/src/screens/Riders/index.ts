import type { Screens } from '../../navigation/screenParams';
import { BlockedRidersScreen } from './community/BlockedRidersScreen';
import { AnnouncementsScreen } from './events/AnnouncementsScreen';
import { CrewBoardScreen } from './events/CrewBoardScreen';
import { EventDetailScreen } from './events/EventDetailScreen';
import { EventEditorScreen } from './events/EventEditorScreen';
import { EventResultsScreen } from './events/EventResultsScreen';
import { RiderCardScreen } from './events/RiderCardScreen';
import { GroupScreen } from './groups/GroupScreen';
import { SharedRouteScreen } from './groups/SharedRouteScreen';

export const ridersScreens: Screens = {
  Group: GroupScreen,
  SharedRoute: SharedRouteScreen,
  EventDetail: EventDetailScreen,
  EventEditor: EventEditorScreen,
  CrewBoard: CrewBoardScreen,
  Announcements: AnnouncementsScreen,
  RiderCard: RiderCardScreen,
  EventResults: EventResultsScreen,
  BlockedRiders: BlockedRidersScreen,
};
