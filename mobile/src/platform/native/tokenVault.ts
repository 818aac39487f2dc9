import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '../storage';

const KEY = 'session-token';
// The default cannot be read while an iPhone is locked, which it is for most of a ride.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
