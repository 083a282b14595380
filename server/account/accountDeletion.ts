import { deleteCodes } from '../auth/codeRepository';
import { hashWithSecret } from '../auth/hashing';
import { deleteCounters } from '../auth/rateLimitRepository';
import { runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import { deleteUser } from './userRepository';

/** Deletes every record about `email` in one transaction. Returns false if it had no account. */
export function deleteAccount(
  { database, config }: FeatureContext,
  email: string,
): Promise<boolean> {
  return runInTransaction(database, async (client) => {
    const emailHash = hashWithSecret(config, email);
    await deleteCodes(client, emailHash);
    await deleteCounters(client, emailHash);
    const userId = await deleteUser(client, email);
    if (userId !== null) {
      await deleteCounters(client, hashWithSecret(config, userId));
    }
    return userId !== null;
  });
}
