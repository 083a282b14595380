import { roundCoordinates, type Coordinates } from '@nordet/core/geo/coordinates';
import axios from 'axios';
import { pino } from 'pino';
import { afterAll } from 'vitest';

import { createDatabase, dropDatabase, generateDatabaseName } from '../../../dev/server/databases';
import { startLoopbackListener } from '../../../dev/server/loopback';
import { createSampleServer } from '../../../dev/server/sample/sampleServer';
import { createFakeClock } from '../../support/fakeClock';

/** Four radar tiles, which hold Ottawa and Kingston. */
const RADAR_EXTENT = { west: -77, south: 44, east: -75, north: 46 };

/** Starts the real server on the sample provider, for the whole test file. */
export async function startSampleTestServer() {
  const databaseName = generateDatabaseName('test');
  const server = await createSampleServer({
    environment: { DATABASE_URL: await createDatabase(databaseName) },
    providerPort: 0,
    clock: createFakeClock(),
    logger: pino({ level: 'silent' }),
    radarExtent: RADAR_EXTENT,
  });
  const listener = await startLoopbackListener(server.app, 0);
  afterAll(async () => {
    await listener.closeListener();
    await server.stopServer();
    await dropDatabase(databaseName);
  });

  async function fetchBody(path: string, point?: Coordinates) {
    const params = point && roundCoordinates(point);
    return (await axios.get(listener.url + path, { params, validateStatus: null })).data;
  }

  return { controls: server.controls, fetchBody };
}
