import { useIsFocused } from 'expo-router';

import { useIsForeground } from './lifecycle';

/** Returns true while the app is in the foreground and the caller's screen has the focus. */
export function useIsScreenActive(): boolean {
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  return isForeground && isFocused;
}
