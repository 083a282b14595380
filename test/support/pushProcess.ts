import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Config } from '../../server/config';

const ENTRY_PATH = join(import.meta.dirname, 'pushProcessEntry.ts');

/**
 * Runs another server process at TEST_NOW until it has no push left, or until it kills itself with
 * SIGKILL at send number `fatalSendCount`. Returns "<token> <collapseId>" for each send.
 */
export async function runPushProcess(config: Config, fatalSendCount = Infinity) {
  const outputPath = join(tmpdir(), `nordet-sends-${randomUUID()}`);
  const child = fork(ENTRY_PATH, [outputPath, String(fatalSendCount)], {
    execArgv: ['--import', 'tsx'],
    env: Object.fromEntries(Object.entries(config).map(([name, value]) => [name, String(value)])),
  });
  await once(child, 'exit');
  const output = await readFile(outputPath, 'utf8');
  await rm(outputPath);
  return output.trim().split('\n');
}
