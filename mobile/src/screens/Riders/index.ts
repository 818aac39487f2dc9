import type { Screens } from '../../navigation/screenParams';
import { BlockedRidersScreen } from './community/BlockedRidersScreen';
import { CrewBoardScreen } from './events/CrewBoardScreen';
import { EventDetailScreen } from './events/EventDetailScreen';
import { EventEditorScreen } from './events/EventEditorScreen';
import { GroupScreen } from './groups/GroupScreen';
import { SharedRouteScreen } from './groups/SharedRouteScreen';

export const ridersScreens: Screens = {
  Group: GroupScreen,
  SharedRoute: SharedRouteScreen,
  EventDetail: EventDetailScreen,
  EventEditor: EventEditorScreen,
  CrewBoard: CrewBoardScreen,
  BlockedRiders: BlockedRidersScreen,
};
