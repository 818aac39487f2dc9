import { openURL } from 'expo-linking';
import { sendSMSAsync } from 'expo-sms';
import type { Telephone } from '../safety';

const succeeds = (opening: Promise<unknown>): Promise<boolean> =>
  opening.then(
    () => true,
    () => false,
  );

export const nativeTelephone: Telephone = {
  // `canOpenURL` would say no to a scheme that the manifest does not list.
  dial: (number) => succeeds(openURL(`tel:${number}`)),
  text: (numbers, message) => succeeds(sendSMSAsync(numbers, message)),
};
