import type { BriefSettings } from '@nordet/core/brief/briefSettings';
import type { InterestProfile } from '@nordet/core/interests/interest';
import type { Locale } from '@nordet/core/locale/locale';

import type { Queryable } from '../database/connection';
import type { BriefSchedule, ScheduledBrief } from './briefSchedule';

const SETTINGS_COLUMNS = `enabled, local_time AS "time", timezone, only_when_needed AS "onlyWhenNeeded"`;
const SCHEDULE_COLUMNS = `to_char(due_date, 'YYYY-MM-DD') AS "dueDate", due_at AS "dueAt",
                          to_char(last_sent_date, 'YYYY-MM-DD') AS "lastSentDate"`;

export interface DueBrief extends ScheduledBrief {
  userId: string;
  locale: Locale;
  profile: InterestProfile | null;
  isPro: boolean;
  hasDevice: boolean;
}

export interface UserSchedule extends BriefSchedule {
  userId: string;
}

export async function findBriefSettings(
  database: Queryable,
  userId: string,
): Promise<BriefSettings | null> {
  const { rows } = await database.query<BriefSettings>(
    `SELECT ${SETTINGS_COLUMNS} FROM morning_briefs WHERE user_id = $1`,
    [userId],
  );
  return rows.at(0) ?? null;
}

/** Waits for a step that is sending this brief, and blocks others until the transaction ends. */
export async function lockBrief(client: Queryable, userId: string): Promise<ScheduledBrief | null> {
  const { rows } = await client.query<ScheduledBrief>(
    `SELECT ${SETTINGS_COLUMNS}, ${SCHEDULE_COLUMNS}
     FROM morning_briefs
     WHERE user_id = $1
     FOR UPDATE`,
    [userId],
  );
  return rows.at(0) ?? null;
}

/** Does nothing if the user has just been deleted. */
export async function saveBrief(
  client: Queryable,
  userId: string,
  { enabled, time, timezone, onlyWhenNeeded, dueDate, dueAt }: ScheduledBrief,
): Promise<void> {
  await client.query(
    `INSERT INTO morning_briefs
       (user_id, enabled, local_time, timezone, only_when_needed, due_date, due_at)
     SELECT id, $2, $3, $4, $5, $6, $7 FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE
     SET enabled = $2, local_time = $3, timezone = $4, only_when_needed = $5, due_date = $6,
         due_at = $7`,
    [userId, enabled, time, timezone, onlyWhenNeeded, dueDate, dueAt],
  );
}

/** Locks up to `maxCount` due briefs that no other transaction holds, the longest due first. */
export async function claimDueBriefs(
  client: Queryable,
  nowMs: number,
  maxCount: number,
): Promise<DueBrief[]> {
  const { rows } = await client.query<DueBrief>(
    `SELECT ${SETTINGS_COLUMNS}, ${SCHEDULE_COLUMNS}, users.id AS "userId", locale,
            interest_profile AS profile, coalesce(pro_expires_at > $1, false) AS "isPro",
            device.id IS NOT NULL AS "hasDevice"
     FROM (
       SELECT * FROM morning_briefs
       WHERE enabled AND due_at <= $1
       ORDER BY due_at
       LIMIT $2
       FOR UPDATE SKIP LOCKED
     ) AS brief
     JOIN users ON users.id = brief.user_id
     LEFT JOIN LATERAL (SELECT id FROM devices WHERE user_id = users.id LIMIT 1) AS device ON true`,
    [new Date(nowMs), maxCount],
  );
  return rows;
}

export async function saveSchedules(client: Queryable, schedules: UserSchedule[]): Promise<void> {
  await client.query(
    `UPDATE morning_briefs
     SET due_date = "dueDate", due_at = "dueAt", last_sent_date = "lastSentDate"
     FROM json_to_recordset($1)
       AS schedule ("userId" uuid, "dueDate" date, "dueAt" timestamptz, "lastSentDate" date)
     WHERE user_id = "userId"`,
    [JSON.stringify(schedules)],
  );
}
