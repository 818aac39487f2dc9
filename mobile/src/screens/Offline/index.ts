import type { Screens } from '../../navigation/screenParams';
import { AreaScreen } from './AreaScreen';
import { StorageScreen } from './StorageScreen';

export const offlineScreens: Screens = { Area: AreaScreen, Storage: StorageScreen };
