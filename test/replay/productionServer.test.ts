// Runs the production entry against real provider captures. REPLAY_MODULE is the path of a module
// whose `startReplayServer` serves them on loopback.
import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

import { MINUTE_MS } from '@nordet/core/time/durations';
import axios from 'axios';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { createDatabase, dropDatabase } from '../../dev/server/databases';
import { startMailInbox, type MailInbox } from '../../dev/server/mailInbox';
import { MONTREAL } from '../builders/points';

const DATABASE_NAME = `nordet_replay_${process.pid}`;
const INGESTION_TIMEOUT_MS = 5 * MINUTE_MS;
const BARRIE = { lat: 44.39, lon: -79.69 };
const FREDERICTON = { lat: 45.96, lon: -66.64 };
const PRINCE_GEORGE = { lat: 53.92, lon: -122.75 };
const RED_DEER = { lat: 52.27, lon: -113.81 };
const ALBERTA_TILE = '4/2/5';

const api = axios.create({ validateStatus: null });
let serverProcess: ChildProcessWithoutNullStreams;
let inbox: MailInbox;
let replay: { server: { close(): void }; environment: Record<string, string> };

async function getData(path: string, params = {}) {
  return (await api.get(path, { params })).data.data;
}

async function startProductionServer() {
  const DATABASE_URL = await createDatabase(DATABASE_NAME);
  serverProcess = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: 'server',
    env: { ...replay.environment, ...inbox.environment, DATABASE_URL, PORT: '0' },
  });
  serverProcess.stderr.pipe(process.stderr);
  createInterface(serverProcess.stdout).on('line', (line) => {
    const { msg, port } = JSON.parse(line);
    if (msg === 'Server listening') {
      api.defaults.baseURL = `http://127.0.0.1:${port}`;
    }
  });
  await vi.waitUntil(() => api.defaults.baseURL, { timeout: MINUTE_MS });
}

async function assertIngestionComplete() {
  expect((await api.get('/health')).data).toMatchObject({ status: 'ok' });
  expect((await getData('/radar/frames')).length).toBeGreaterThanOrEqual(10);
}

beforeAll(
  async () => {
    const { startReplayServer } = await import(resolve(process.env.REPLAY_MODULE ?? ''));
    replay = await startReplayServer();
    inbox = await startMailInbox();
    await startProductionServer();
    await vi.waitFor(assertIngestionComplete, { timeout: INGESTION_TIMEOUT_MS, interval: 1000 });
  },
  INGESTION_TIMEOUT_MS + 2 * MINUTE_MS,
);

afterAll(async () => {
  serverProcess.kill('SIGTERM');
  await once(serverProcess, 'exit');
  replay.server.close();
  await inbox.closeInbox();
  await dropDatabase(DATABASE_NAME);
});

it('serves the forecast of Montréal', async () => {
  const weather = await getData('/weather', MONTREAL);

  expect(weather).toMatchObject({ community: { code: 'qc-147' }, observation: { tempC: 4.6 } });
});

it('serves the frost advisory of Fredericton in both languages', async () => {
  const warnings = await getData('/warnings', FREDERICTON);

  expect(warnings).toMatchObject([{ event: 'frost advisory', eventFr: 'avis de gel' }]);
});

it('serves the AQHI forecast of Barrie', async () => {
  expect(await getData('/aqhi', BARRIE)).toMatchObject({
    locationNameEn: 'Barrie',
    forecastMax: 2,
  });
});

it('draws radar echoes over Alberta', async () => {
  const [{ tileTemplate }] = await getData('/radar/frames');

  const tile = await api.get(tileTemplate.replace('{z}/{x}/{y}', ALBERTA_TILE), {
    responseType: 'arraybuffer',
  });

  const { channels } = await sharp(tile.data).stats();
  expect(channels[3].max).toBeGreaterThan(0);
});

it('serves a nowcast in Alberta', async () => {
  expect((await getData('/nowcast', RED_DEER)).minutes).toHaveLength(61);
});

it('serves storm cells in Alberta', async () => {
  expect((await getData('/storms', RED_DEER)).length).toBeGreaterThan(0);
});

it('serves lightning in British Columbia', async () => {
  expect((await getData('/lightning', PRINCE_GEORGE)).length).toBeGreaterThan(0);
});

it('serves the wildfires of CIFFC', async () => {
  expect(await getData('/wildfires')).toContainEqual(expect.objectContaining({ source: 'ciffc' }));
});
