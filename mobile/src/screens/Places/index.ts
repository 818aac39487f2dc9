import type { Screens } from '../../navigation/screenParams';
import { MyPlacesScreen } from './MyPlacesScreen';
import { PlaceScreen } from './PlaceScreen';

export const placeScreens: Screens = { Place: PlaceScreen, MyPlaces: MyPlacesScreen };
