import type { Request } from 'express';

import type { Session } from '../auth/sessionRepository';
import type { FeatureContext } from '../feature';
import { HttpError } from '../http/httpError';

/** As `authenticate`, and answers 403 PRO_REQUIRED unless the user's tier is "pro". */
export async function authenticatePro(
  { authenticate }: Pick<FeatureContext, 'authenticate'>,
  request: Pick<Request, 'headers'>,
): Promise<Session> {
  const session = await authenticate(request);
  if (session.user.tier !== 'pro') {
    const message = `The account has tier="${session.user.tier}", expected "pro"`;
    throw new HttpError(403, 'PRO_REQUIRED', message);
  }
  return session;
}
