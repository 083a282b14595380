import { useCallback } from 'react';
import { useStore } from 'zustand';

import { saveSettings, type Settings } from '../../services/storage/settingsStorage';
import { useRuntime } from '../runtime/runtimeContext';

/** Returns a stored setting and its setter. A new value applies at once. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => Promise<void>] {
  const { settingsStore } = useRuntime();
  const value = useStore(settingsStore, (settings) => settings[name]);
  const setValue = useCallback(
    (newValue: Settings[Name]) => {
      settingsStore.setState({ [name]: newValue });
      return saveSettings({ [name]: newValue });
    },
    [name, settingsStore],
  );
  return [value, setValue];
}
