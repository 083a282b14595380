import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseStoredTokens, type TokenStore } from '../../services/account/tokenStore';

const STORAGE_KEY = 'fake.tokens';

/** Stands in for the keychain, unencrypted. */
export const fakeTokenStore: TokenStore = {
  loadTokens: async () => parseStoredTokens(await AsyncStorage.getItem(STORAGE_KEY)),
  saveTokens: (tokens) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
};
