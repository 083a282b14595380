import { execFile, fork, type ChildProcess } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { EXPO_ENVIRONMENT } from '../../../dev/metro';
import { createDatabase, dropDatabase, generateDatabaseName } from '../../../dev/server/databases';
import { startLoopbackListener } from '../../../dev/server/loopback';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '../../..');
const EXPORT_DIRECTORY = resolve(ROOT_DIRECTORY, 'build/preview');
/** By default, Metro uses one of two cores. */
const ALL_CORES_OPTION = `--max-workers=${availableParallelism()}`;

/** Exports the preview and serves it until this process exits. Returns its URL. */
async function serveStaticPreview() {
  await promisify(execFile)(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'web',
      '--no-minify',
      ALL_CORES_OPTION,
      '--output-dir',
      EXPORT_DIRECTORY,
    ],
    { cwd: resolve(ROOT_DIRECTORY, 'dev/preview'), env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  const app = express();
  app.use(express.static(EXPORT_DIRECTORY));
  app.use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }));
  return (await startLoopbackListener(app, 0)).url;
}

function waitForAddresses(backend: ChildProcess) {
  return new Promise<{ apiUrl: string; controlUrl: string }>((resolveAddresses, reject) => {
    backend.once('message', resolveAddresses);
    backend.once('exit', (code) => reject(new Error(`The test backend exited with code=${code}`)));
  });
}

export default async function startTestStack() {
  const databaseName = generateDatabaseName('e2e');
  const backend = fork(resolve(import.meta.dirname, 'backendProcess.ts'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: await createDatabase(databaseName) },
  });

  async function stopTestStack() {
    backend.kill();
    await dropDatabase(databaseName);
  }

  try {
    const [{ apiUrl, controlUrl }, previewUrl] = await Promise.all([
      waitForAddresses(backend),
      process.env.PREVIEW_URL ?? serveStaticPreview(),
    ]);
    // Playwright's workers inherit this environment.
    process.env.E2E_API_URL = apiUrl;
    process.env.E2E_CONTROL_URL = controlUrl;
    process.env.E2E_PREVIEW_URL = previewUrl;
  } catch (error) {
    await stopTestStack();
    throw error;
  }
  return stopTestStack;
}
