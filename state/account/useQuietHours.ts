import {
  createDefaultQuietHours,
  quietHoursChangesSchema,
  type QuietHours,
} from '@nordet/core/account/quietHours';

import { useDeviceTimeZone } from '../settings/preferences';
import { useAccount, useAccountChange } from './useAccount';

type QuietHoursEdit = Partial<Omit<QuietHours, 'timezone'>>;

/** Returns the account's quiet hours and their setter, which also stores the phone's time zone. */
export function useQuietHours(): [QuietHours, (changes: QuietHoursEdit) => Promise<void>] {
  const timezone = useDeviceTimeZone();
  const changeAccount = useAccountChange();
  const quietHours = useAccount()?.quietHours ?? createDefaultQuietHours(timezone);

  async function changeQuietHours(changes: QuietHoursEdit): Promise<void> {
    // A pending value that the server refuses would fail every later sync.
    await changeAccount({
      quietHours: quietHoursChangesSchema.parse({ ...changes, timezone }),
    });
  }

  return [quietHours, changeQuietHours];
}
