import { accountChangesSchema, accountSchema } from '@nordet/core/account/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseStoredJson } from '../storage/storedJson';

const STORAGE_KEY = 'account';

const storedAccountSchema = z.object({
  /** As the server last returned it. */
  account: accountSchema,
  pendingChanges: accountChangesSchema.catch({}),
});
export type StoredAccount = z.infer<typeof storedAccountSchema>;

export async function loadStoredAccount(): Promise<StoredAccount | null> {
  return parseStoredJson(await AsyncStorage.getItem(STORAGE_KEY), storedAccountSchema) ?? null;
}

export function saveStoredAccount({ account, pendingChanges }: StoredAccount): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ account, pendingChanges }));
}

export function deleteStoredAccount(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
