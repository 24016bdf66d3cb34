import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../../ports/TokenStore';

export function createSecureTokenStore(key: string): TokenStore {
  // Readable if iOS starts the app while the phone is locked, and never restored to another phone.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => SecureStore.getItemAsync(key, options),
    write: (secret) =>
      secret === null
        ? SecureStore.deleteItemAsync(key, options)
        : SecureStore.setItemAsync(key, secret, options),
  };
}
