import type { Screens } from '../../navigation/screenParams';
import { CueSheetScreen } from './CueSheetScreen';
import { NavigationScreen } from './NavigationScreen';

export const navigationScreens: Screens = {
  Navigation: NavigationScreen,
  CueSheet: CueSheetScreen,
};
