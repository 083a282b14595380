import { generateKeyPairSync } from 'node:crypto';

import express from 'express';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';

import { startLoopbackListener } from '../../dev/server/loopback';
import type { Clock } from '../../server/clock';

const CLIENT_EMAIL = 'server@nordet-test.example';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Starts a token endpoint that verifies each assertion and grants "access-1", "access-2", … */
export async function startStubGoogleOAuth(clock: Clock) {
  const app = express();
  const listener = await startLoopbackListener(app, 0);
  onTestFinished(listener.closeListener);
  const tokenUrl = `${listener.url}/token`;
  const grantedScopes: unknown[] = [];
  let shouldRefuse = false;

  app.post('/token', express.urlencoded(), async ({ body }, response) => {
    if (shouldRefuse || body.grant_type !== GRANT_TYPE) {
      shouldRefuse = false;
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const { payload } = await jwtVerify(body.assertion, publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: tokenUrl,
      requiredClaims: ['iat', 'exp', 'scope'],
      currentDate: new Date(clock.getTimeMs()),
    });
    grantedScopes.push(payload.scope);
    response.json({ access_token: `access-${grantedScopes.length}`, expires_in: 3599 });
  });

  return {
    serviceAccountJson: JSON.stringify({
      project_id: 'nordet-test',
      client_email: CLIENT_EMAIL,
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: tokenUrl,
    }),
    grantedScopes,
    refuseNextGrant() {
      shouldRefuse = true;
    },
  };
}
