import { z } from 'zod';

import { localTimeSchema, timeZoneSchema } from '../time/localTimeSchemas';

/** The body of PUT /morning-brief. */
export const briefSettingsSchema = z.object({
  enabled: z.boolean(),
  /** "HH:mm" in `timezone`. */
  time: localTimeSchema,
  timezone: timeZoneSchema,
  onlyWhenNeeded: z.boolean(),
});
export type BriefSettings = z.infer<typeof briefSettingsSchema>;

export function createDefaultBriefSettings(timezone: string): BriefSettings {
  return { enabled: true, time: '07:00', timezone, onlyWhenNeeded: false };
}

/** A phone's edit. It holds only the changed fields, so that it keeps those of another phone. */
export const briefChangesSchema = briefSettingsSchema.partial().required({ timezone: true });
export type BriefChanges = z.infer<typeof briefChangesSchema>;

export function applyBriefChanges(
  settings: BriefSettings | null,
  changes: BriefChanges,
): BriefSettings {
  return { ...(settings ?? createDefaultBriefSettings(changes.timezone)), ...changes };
}
