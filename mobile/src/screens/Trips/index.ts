import type { Screens } from '../../navigation/screenParams';
import { TripDetailScreen } from './TripDetailScreen';
import { TripSaveScreen } from './TripSaveScreen';

export const tripsScreens: Screens = { TripSave: TripSaveScreen, TripDetail: TripDetailScreen };
