import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseStoredJson } from './storedJson';

const STORAGE_KEY = 'clockOffsetMs';

/** Returns the last measured difference between the server's clock and the phone's. */
export async function loadClockOffsetMs(): Promise<number> {
  return parseStoredJson(await AsyncStorage.getItem(STORAGE_KEY), z.number()) ?? 0;
}

export function saveClockOffsetMs(offsetMs: number): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(offsetMs));
}
