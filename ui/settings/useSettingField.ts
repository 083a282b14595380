import type { Settings } from '../../services/storage/settingsStorage';
import { useTranslator } from '../../state/settings/preferences';
import { useSetting } from '../../state/settings/useSetting';
import { useToast } from '../components/Toast';

/** As `useSetting`, and shows a toast if the new value cannot be stored. */
export function useSettingField<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const t = useTranslator();
  const showToast = useToast();
  const [value, saveValue] = useSetting(name);

  function setValue(newValue: Settings[Name]): void {
    saveValue(newValue).catch(() => showToast({ message: t('settings.saveFailed') }));
  }

  return [value, setValue];
}
