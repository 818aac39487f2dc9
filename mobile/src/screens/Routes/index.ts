import type { Screens } from '../../navigation/screenParams';
import { PlannerScreen } from '../Planner/PlannerScreen';
import { RouteDetailScreen } from './RouteDetailScreen';

export const routesScreens: Screens = { Planner: PlannerScreen, RouteDetail: RouteDetailScreen };
