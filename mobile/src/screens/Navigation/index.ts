import type { Screens } from '../../navigation/screenParams';

export const navigationScreens: Screens = {}; // SLOT
