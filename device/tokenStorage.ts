import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'session-token';
const INSTALLATION_MARKER_KEY = 'has-stored-token';

export type TokenStorageAdapter = {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
};

export const tokenStorage: TokenStorageAdapter = {
  async read() {
    // The iOS keychain survives a reinstall and async storage does not, so no marker means an earlier installation.
    if (!(await AsyncStorage.getItem(INSTALLATION_MARKER_KEY))) await tokenStorage.clear();
    return SecureStore.getItemAsync(TOKEN_KEY);
  },
  async write(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
