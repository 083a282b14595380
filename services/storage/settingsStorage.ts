import { interestProfileSchema } from '@nordet/core/interests/interest';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseStoredJson } from './storedJson';

const KEY_PREFIX = 'settings.';

/** Each setting has its own storage key and default, so a corrupt one loses no other. */
const settingsSchema = z.object({
  language: z.enum(['system', 'en', 'fr']).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  interestProfile: interestProfileSchema.nullable().catch(null),
  isWarningLayerVisible: z.boolean().catch(true),
  isWildfireLayerVisible: z.boolean().catch(true),
  isStormLayerVisible: z.boolean().catch(true),
  isLightningLayerVisible: z.boolean().catch(true),
});
export type Settings = z.infer<typeof settingsSchema>;

export async function loadSettings(): Promise<Settings> {
  const keys = Object.keys(settingsSchema.shape).map((name) => KEY_PREFIX + name);
  const storedEntries = await AsyncStorage.multiGet(keys);
  const entries = storedEntries.map(([key, text]) => [
    key.slice(KEY_PREFIX.length),
    parseStoredJson(text, z.unknown()),
  ]);
  return settingsSchema.parse(Object.fromEntries(entries));
}

export async function saveSettings(changes: Partial<Settings>): Promise<void> {
  await AsyncStorage.multiSet(
    Object.entries(changes).map(([name, value]) => [KEY_PREFIX + name, JSON.stringify(value)]),
  );
}
