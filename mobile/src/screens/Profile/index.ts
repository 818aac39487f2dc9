import type { Screens } from '../../navigation/screenParams';

export const profileScreens: Screens = {}; // SLOT
