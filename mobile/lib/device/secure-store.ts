import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from '@/lib/ports/key-value-store';

/** With the default, an app that iOS launches while the phone is locked would read no session. */
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStore: KeyValueStore = {
  getItem: SecureStore.getItemAsync,
  setItem: (key, value) => SecureStore.setItemAsync(key, value, WRITE_OPTIONS),
  removeItem: SecureStore.deleteItemAsync,
};
