import type { Screens } from '../../navigation/screenParams';
import { LiveMapScreen } from './LiveMapScreen';

export const liveScreens: Screens = { LiveMap: LiveMapScreen };
