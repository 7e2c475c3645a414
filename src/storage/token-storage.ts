import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  getToken: (key: string) => Promise<string | null>;
  setToken: (key: string, token: string) => Promise<void>;
  deleteToken: (key: string) => Promise<void>;
}

// A token names one installation, so it must not move to another device with a backup.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const deviceTokenStorage: TokenStorage = {
  getToken: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setToken: (key, token) => SecureStore.setItemAsync(key, token, OPTIONS),
  deleteToken: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
