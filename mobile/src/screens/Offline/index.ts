import type { Screens } from '../../navigation/screenParams';
import { StorageScreen } from './StorageScreen';

export const offlineScreens: Screens = { Storage: StorageScreen };
