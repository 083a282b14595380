import type { Queryable } from '../database/connection';

/** Locks the users until the transaction of `client` ends, and returns the ids that exist. */
export async function lockUsers(client: Queryable, userIds: string[]): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [userIds],
  );
  return rows.map(({ id }) => id);
}

/** Derives each user's `pro_expires_at` from their subscriptions. Call `lockUsers` first. */
export async function updateTiers(client: Queryable, userIds: string[]): Promise<void> {
  await client.query(
    `UPDATE users
     SET pro_expires_at = (
       SELECT max(access_ends_at) FROM current_subscriptions WHERE user_id = users.id
     )
     WHERE id = ANY($1)`,
    [userIds],
  );
}
