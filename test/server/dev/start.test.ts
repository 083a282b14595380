import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { findClosedPort } from '../../support/closedPort';

it('reports an unreachable database in one line', async () => {
  const DATABASE_URL = `postgres://nordet@127.0.0.1:${await findClosedPort()}/nordet_dev`;

  const result = promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: { ...process.env, DATABASE_URL },
  });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL at .*\n$/),
  });
});
