import type { Screens } from '../../navigation/screenParams';
import { LoopMakerScreen } from '../Loops/LoopMakerScreen';
import { PlannerScreen } from '../Planner/PlannerScreen';
import { ImportTracksScreen } from './ImportTracksScreen';
import { RouteDetailScreen } from './RouteDetailScreen';

export const routesScreens: Screens = {
  ImportTracks: ImportTracksScreen,
  Planner: PlannerScreen,
  LoopMaker: LoopMakerScreen,
  RouteDetail: RouteDetailScreen,
};
