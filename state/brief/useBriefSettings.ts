import {
  briefChangesSchema,
  createDefaultBriefSettings,
  type BriefSettings,
} from '@nordet/core/brief/briefSettings';

import { useAccount, useAccountChange } from '../account/useAccount';
import { useDeviceTimeZone } from '../settings/preferences';

export type BriefEdit = Partial<Omit<BriefSettings, 'timezone'>>;

/** Returns the brief's settings and their setter, which also stores the phone's time zone. */
export function useBriefSettings(): [BriefSettings, (edit: BriefEdit) => Promise<void>] {
  const timezone = useDeviceTimeZone();
  const changeAccount = useAccountChange();
  const settings = useAccount()?.morningBrief ?? createDefaultBriefSettings(timezone);

  async function changeSettings(edit: BriefEdit): Promise<void> {
    await changeAccount({ morningBrief: briefChangesSchema.parse({ ...edit, timezone }) });
  }

  return [settings, changeSettings];
}
