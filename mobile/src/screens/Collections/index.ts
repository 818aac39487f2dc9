import type { Screens } from '../../navigation/screenParams';
import { AddRoutesScreen } from './AddRoutesScreen';
import { CollectionScreen } from './CollectionScreen';
import { CutRouteScreen } from './CutRouteScreen';
import { JoinRoutesScreen } from './JoinRoutesScreen';
import { MakeDaysScreen } from './MakeDaysScreen';
import { RouteOrderScreen } from './RouteOrderScreen';
import { SharedCollectionScreen } from './SharedCollectionScreen';

export const collectionScreens: Screens = {
  Collection: CollectionScreen,
  SharedCollection: SharedCollectionScreen,
  AddRoutes: AddRoutesScreen,
  RouteOrder: RouteOrderScreen,
  MakeDays: MakeDaysScreen,
  CutRoute: CutRouteScreen,
  JoinRoutes: JoinRoutesScreen,
};
