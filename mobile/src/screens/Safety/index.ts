import type { Screens } from '../../navigation/screenParams';
import { BackByScreen } from './BackByScreen';
import { ContactScreen } from './ContactScreen';
import { ContactsScreen } from './ContactsScreen';
import { OverdueRiderScreen } from './OverdueRiderScreen';
import { ReadyScreen } from './ReadyScreen';
import { SafetyScreen } from './SafetyScreen';
import { WatchLinkScreen } from './WatchLinkScreen';

export const safetyScreens: Screens = {
  Safety: SafetyScreen,
  Ready: ReadyScreen,
  BackBy: BackByScreen,
  WatchLink: WatchLinkScreen,
  Contacts: ContactsScreen,
  Contact: ContactScreen,
  OverdueRider: OverdueRiderScreen,
};
