import type { Screens } from '../../navigation/screenParams';

export const ridersScreens: Screens = {}; // SLOT
