import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

import { parseStoredTokens, type TokenStore } from './tokenStore';

const STORAGE_KEY = 'tokens';
// A push can launch the app while the phone is locked, and a backup must not copy a session.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  loadTokens: async () => parseStoredTokens(await getItemAsync(STORAGE_KEY, OPTIONS)),
  saveTokens: (tokens) => setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS),
};
