import type { Screens } from '../../navigation/screenParams';
import { LoopMakerScreen } from '../Loops/LoopMakerScreen';
import { PlannerScreen } from '../Planner/PlannerScreen';
import { WaypointsScreen } from '../Planner/WaypointsScreen';
import { ImportTracksScreen } from './ImportTracksScreen';
import { RouteDetailScreen } from './RouteDetailScreen';

export const routesScreens: Screens = {
  ImportTracks: ImportTracksScreen,
  Planner: PlannerScreen,
  Waypoints: WaypointsScreen,
  LoopMaker: LoopMakerScreen,
  RouteDetail: RouteDetailScreen,
};
