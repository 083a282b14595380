import { readFileSync } from 'node:fs';

import { describe, expect, it, vi } from 'vitest';

import { loadStoredAccount } from '../../../services/account/accountStorage';
import { loadLocalPlaceList } from '../../../services/account/placeSyncStorage';
import { parseStoredTokens } from '../../../services/account/tokenStore';
import { migrateDatabase } from '../../../services/storage/migrations';
import { loadSettings } from '../../../services/storage/settingsStorage';
import storedValues from '../../fixtures/formats/phone-1.json';
import { createMemoryDatabase } from '../../support/memoryDatabase';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => JSON.stringify(storedValues.asyncStorage[key]),
    multiGet: async (keys) =>
      keys.map((key) => [key, JSON.stringify(storedValues.asyncStorage[key])]),
  },
}));

async function loadMigratedPlaceList() {
  const database = createMemoryDatabase();
  await database.execAsync(readFileSync('test/fixtures/formats/phone-1.sql', 'utf8'));
  await migrateDatabase(database);
  return loadLocalPlaceList(database);
}

describe('phone format 1', () => {
  it('keeps every field of a place', async () => {
    const { places } = await loadMigratedPlaceList();

    expect(places).toMatchObject([
      {
        name: 'École',
        communityCode: 'on-118',
        lat: 45.4215,
        lon: -75.6972,
        interests: ['frost'],
        dropOffTime: '08:15',
        notify: false,
      },
    ]);
  });

  it('keeps the edits that have not synced', async () => {
    const { pendingEdits } = await loadMigratedPlaceList();

    expect(pendingEdits.map(({ type }) => type)).toEqual(['update', 'move', 'remove']);
  });

  it('keeps every setting', async () => {
    expect(await loadSettings()).toMatchObject({
      language: 'fr',
      theme: 'dark',
      interestProfile: 'gardeners',
      isWarningLayerVisible: false,
      isWildfireLayerVisible: false,
      isStormLayerVisible: false,
      isLightningLayerVisible: false,
    });
  });

  it('keeps the account and its pending changes', async () => {
    expect(await loadStoredAccount()).toMatchObject(storedValues.asyncStorage.account);
  });

  it('keeps the session tokens', () => {
    const { tokens } = storedValues.secureStore;

    expect(parseStoredTokens(JSON.stringify(tokens))).toMatchObject(tokens);
  });
});
