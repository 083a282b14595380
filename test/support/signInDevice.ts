import { randomUUID } from 'node:crypto';

import { signInUser } from './signInUser';

/** Signs a user in and registers a push token. `context.loops.drainLoops()` sends what is queued. */
export async function signInDevice(...parameters: Parameters<typeof signInUser>) {
  const phone = await signInUser(...parameters);
  const deviceToken = randomUUID();
  await phone.api.post('/devices', { token: deviceToken, platform: 'ios' });
  return { ...phone, deviceToken };
}
