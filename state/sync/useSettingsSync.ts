import { useEffect, useEffectEvent, useRef } from 'react';

import { useAccount, useAccountChange, useTier } from '../account/useAccount';
import { useQuietHours } from '../account/useQuietHours';
import { useBriefSettings } from '../brief/useBriefSettings';
import { useDeviceTimeZone, useLocale } from '../settings/preferences';
import { useSetting } from '../settings/useSetting';

interface SyncedValue<Value> {
  localValue: Value;
  /** Undefined when signed out. */
  accountValue: Value | undefined;
  setLocalValue(value: Value): Promise<void>;
  setAccountValue(value: Value): Promise<void>;
}

function logWriteFailure(error: unknown): void {
  console.warn('Failed to store a synced setting', error);
}

/** Copies whichever value changed to the other. At launch only the local one can have changed. */
function useSyncedValue<Value>({
  localValue,
  accountValue,
  setLocalValue,
  setAccountValue,
}: SyncedValue<Value>): void {
  const previousAccountValue = useRef(accountValue);
  const reconcileValues = useEffectEvent(() => {
    const hasAccountValueChanged = accountValue !== previousAccountValue.current;
    previousAccountValue.current = accountValue;
    if (accountValue !== undefined && accountValue !== localValue) {
      const write = hasAccountValueChanged
        ? setLocalValue(accountValue)
        : setAccountValue(localValue);
      write.catch(logWriteFailure);
    }
  });
  useEffect(() => reconcileValues(), [localValue, accountValue]);
}

/** Moves quiet hours to the phone's time zone at launch, at sign-in and when the user travels. */
function useQuietHoursTimeZone(): void {
  const deviceTimeZone = useDeviceTimeZone();
  const [{ enabled, timezone }, changeQuietHours] = useQuietHours();
  const updateTimeZone = useEffectEvent(() => {
    if (enabled && timezone !== deviceTimeZone) {
      changeQuietHours({}).catch(logWriteFailure);
    }
  });
  useEffect(() => updateTimeZone(), [enabled, deviceTimeZone]);
}

/** As `useQuietHoursTimeZone`. The first write also starts a new subscriber's default brief. */
function useBriefTimeZone(): void {
  const deviceTimeZone = useDeviceTimeZone();
  const isPro = useTier() === 'pro';
  const storedTimeZone = useAccount()?.morningBrief?.timezone;
  const [, changeBriefSettings] = useBriefSettings();
  const updateTimeZone = useEffectEvent(() => {
    if (isPro && storedTimeZone !== deviceTimeZone) {
      changeBriefSettings({}).catch(logWriteFailure);
    }
  });
  useEffect(() => updateTimeZone(), [isPro, deviceTimeZone]);
}

export function useSettingsSync(): void {
  const user = useAccount()?.user;
  const changeAccount = useAccountChange();
  const [, setLanguage] = useSetting('language');
  const [profile, setProfile] = useSetting('interestProfile');
  useSyncedValue({
    localValue: useLocale(),
    accountValue: user?.locale,
    setLocalValue: (locale) => setLanguage(locale),
    setAccountValue: (locale) => changeAccount({ locale }),
  });
  useSyncedValue({
    localValue: profile,
    accountValue: user?.interestProfile,
    setLocalValue: setProfile,
    setAccountValue: (interestProfile) => changeAccount({ interestProfile }),
  });
  useQuietHoursTimeZone();
  useBriefTimeZone();
}
