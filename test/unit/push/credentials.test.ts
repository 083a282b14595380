import { expect, it } from 'vitest';

import { parseConfig } from '../../../server/config';
import { listMissingCredentials } from '../../../server/credentials/credentialGroups';
import { createPlatformSender } from '../../../server/push/platformSender';
import { buildPushPayload } from '../../builders/pushPayload';
import { createFakeClock } from '../../support/fakeClock';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/nordet',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'hello@nordet.example',
  AUTH_SECRET: 'a-secret-of-sufficient-length',
};

it.each(['ios', 'android'] as const)('fails a send to %s without credentials', async (platform) => {
  const sender = createPlatformSender(parseConfig(ENVIRONMENT), createFakeClock());

  const device = { token: 'a1b2c3', platform, environment: 'production' } as const;

  expect(await sender.send(device, buildPushPayload())).toMatchObject({ status: 'failed' });
});

it('reports a partly set group as missing', () => {
  const config = parseConfig({ ...ENVIRONMENT, APNS_KEY_ID: 'KEY4567890' });

  expect(listMissingCredentials(config)).toContain('apns');
});

it.each(['APNS_PRIVATE_KEY', 'FCM_SERVICE_ACCOUNT'])(
  'refuses to start with a malformed %s',
  (name) => {
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: 'malformed' })).toThrow(`${name}: expected`);
  },
);
