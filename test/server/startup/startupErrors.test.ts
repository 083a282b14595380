import { pino } from 'pino';
import { expect, it } from 'vitest';

import { parseConfig } from '../../../server/config';
import { connectDatabase } from '../../../server/database/connection';
import { findClosedPort } from '../../support/closedPort';

it('names each invalid setting', () => {
  expect(() => parseConfig({ PORT: 'http' })).toThrow(/DATABASE_URL: .*; PORT: /);
});

it('reports an unreachable database in one line without its password', async () => {
  const port = await findClosedPort();

  const connection = connectDatabase(`postgres://user:secret@127.0.0.1:${port}/nordet`, pino());

  await expect(connection).rejects.toThrow(
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1(?!.*secret).*$/,
  );
});
