import {
  codeRequestSchema,
  codeSubmissionSchema,
  type SignInResult,
} from '@nordet/core/account/signIn';
import { HOUR_MS } from '@nordet/core/time/durations';

import { findOrCreateUser } from '../account/userRepository';
import type { FeatureContext } from '../feature';
import { parseJsonBody } from '../http/jsonBody';
import { parseInput } from '../http/requestInput';
import { deleteExpiredCodes } from './codeRepository';
import { consumeCode, sendCode } from './emailCodes';
import { deleteExpiredCounters } from './rateLimitRepository';
import { createSession, deleteSession } from './sessionRepository';

export function registerAuth(context: FeatureContext): void {
  const { router, database, clock, tasks, authenticate } = context;

  router.post('/auth/code', parseJsonBody, async (request, response) => {
    const codeRequest = parseInput(codeRequestSchema, request.body);
    await sendCode(context, codeRequest, { purpose: 'sign-in', clientIp: request.ip });
    response.sendStatus(204);
  });

  router.post('/auth/verify', parseJsonBody, async (request, response) => {
    const { email, code } = parseInput(codeSubmissionSchema, request.body);
    const locale = await consumeCode(
      context,
      { email, code },
      { purpose: 'sign-in', clientIp: request.ip },
    );
    const user = await findOrCreateUser(database, { email, locale }, clock.getTimeMs());
    const token = await createSession(database, user.id, clock.getTimeMs());
    response.json({ token, user } satisfies SignInResult);
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { sessionId } = await authenticate(request);
    await deleteSession(database, sessionId);
    response.sendStatus(204);
  });

  tasks.addTask({
    name: 'auth-retention',
    intervalMs: HOUR_MS,
    async runTask() {
      await deleteExpiredCodes(database, clock.getTimeMs());
      await deleteExpiredCounters(database, clock.getTimeMs());
    },
  });
}
