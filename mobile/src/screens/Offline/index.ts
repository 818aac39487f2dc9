import type { Screens } from '../../navigation/screenParams';

export const offlineScreens: Screens = {}; // SLOT
