import type { Screens } from '../../navigation/screenParams';

export const routesScreens: Screens = {}; // SLOT
