import { DAY_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';

import { signInUser } from './signInUser';

/** As `signInUser`, for a user who is Pro for a year unless `proExpiresAt` says otherwise. */
export const signInProUser: typeof signInUser = (server, options) => {
  const proExpiresAt = formatTimestamp(server.context.clock.getTimeMs() + 365 * DAY_MS);
  return signInUser(server, { proExpiresAt, ...options });
};
