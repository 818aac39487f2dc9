import type { Screens } from '../../navigation/screenParams';

export const liveScreens: Screens = {}; // SLOT
