import type { TimeFormatContext } from '@nordet/core/locale/timeFormat';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../runtime/runtimeContext';
import { useDeviceTimeZone, useLocale } from '../settings/preferences';

/** Returns the current time, corrected for a wrong phone clock. The caller re-renders as it passes. */
export function useNowMs(): number {
  return useStore(useRuntime().clockStore, (clock) => clock.nowMs);
}

/** Returns the context for formatting times in `timeZone`, or in the phone's zone by default. */
export function useTimeFormat(timeZone?: string): TimeFormatContext {
  const nowMs = useNowMs();
  const locale = useLocale();
  const deviceTimeZone = useDeviceTimeZone();
  return useMemo(
    () => ({ nowMs, locale, deviceTimeZone, timeZone: timeZone ?? deviceTimeZone }),
    [nowMs, locale, deviceTimeZone, timeZone],
  );
}
