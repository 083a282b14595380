import type { Account } from '@nordet/core/account/account';
import { quietHoursSchema } from '@nordet/core/account/quietHours';
import { userChangesSchema, type User } from '@nordet/core/account/user';

import { deleteUserEvents } from '../analytics/eventRepository';
import { ACCOUNT_WRITE_LIMIT, enforceRateLimit } from '../auth/rateLimit';
import { findSubscription } from '../billing/subscriptionRepository';
import { findBriefSettings } from '../briefs/briefRepository';
import type { FeatureContext } from '../feature';
import { parseJsonBody } from '../http/jsonBody';
import { parseInput } from '../http/requestInput';
import { deleteAccount } from './accountDeletion';
import { findQuietHours, saveQuietHours } from './quietHoursRepository';
import { updateUser } from './userRepository';

async function loadAccount({ database, clock }: FeatureContext, user: User): Promise<Account> {
  const quietHours = await findQuietHours(database, user.id);
  const morningBrief = await findBriefSettings(database, user.id);
  const subscription = await findSubscription(database, user.id, clock.getTimeMs());
  return { user, quietHours, morningBrief, subscription };
}

export function registerAccount(context: FeatureContext): void {
  const { router, database, authenticate } = context;

  router.get('/account', async (request, response) => {
    const { user } = await authenticate(request);
    response.json(await loadAccount(context, user));
  });

  router.patch('/account', parseJsonBody, async (request, response) => {
    const { user } = await authenticate(request);
    const changes = parseInput(userChangesSchema, request.body);
    await enforceRateLimit(context, ACCOUNT_WRITE_LIMIT, user.id);
    await updateUser(database, user.id, changes);
    if (changes.analyticsConsent === false) {
      await deleteUserEvents(database, user.id);
    }
    response.json(await loadAccount(context, { ...user, ...changes }));
  });

  router.delete('/account', async (request, response) => {
    const { user } = await authenticate(request);
    await deleteAccount(context, user.email);
    response.sendStatus(204);
  });

  router.put('/quiet-hours', parseJsonBody, async (request, response) => {
    const { user } = await authenticate(request);
    const quietHours = parseInput(quietHoursSchema, request.body);
    await enforceRateLimit(context, ACCOUNT_WRITE_LIMIT, user.id);
    await saveQuietHours(database, user.id, quietHours);
    response.json(quietHours);
  });
}
