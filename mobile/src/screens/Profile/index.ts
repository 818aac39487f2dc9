import type { Screens } from '../../navigation/screenParams';
import { SignInAgainScreen } from '../Auth/SignInAgainScreen';
import { AboutScreen } from './AboutScreen';
import { EditProfileScreen } from './EditProfileScreen';

export const profileScreens: Screens = {
  EditProfile: EditProfileScreen,
  SignInAgain: SignInAgainScreen,
  About: AboutScreen,
};
