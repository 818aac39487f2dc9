import type { Screens } from '../../navigation/screenParams';

export const tripsScreens: Screens = {}; // SLOT
