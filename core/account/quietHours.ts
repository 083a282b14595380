import { z } from 'zod';

import { localTimeSchema, timeZoneSchema } from '../time/localTimeSchemas';

/** The range [start, end) in `timezone`. It may cross midnight. */
export const quietHoursSchema = z.object({
  enabled: z.boolean(),
  start: localTimeSchema,
  end: localTimeSchema,
  timezone: timeZoneSchema,
});
export type QuietHours = z.infer<typeof quietHoursSchema>;

/** Holds only the changed fields, so that another phone's changes to the others survive. */
export const quietHoursChangesSchema = quietHoursSchema.partial().required({ timezone: true });
type QuietHoursChanges = z.infer<typeof quietHoursChangesSchema>;

export function createDefaultQuietHours(timezone: string): QuietHours {
  return { enabled: false, start: '22:00', end: '07:00', timezone };
}

export function applyQuietHoursChanges(
  quietHours: QuietHours | null,
  changes: QuietHoursChanges,
): QuietHours {
  return { ...(quietHours ?? createDefaultQuietHours(changes.timezone)), ...changes };
}
