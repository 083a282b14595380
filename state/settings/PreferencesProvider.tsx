import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '../../services/storage/settingsStorage';
import { AppearanceContext, FontScaleContext } from '../../theme/theme';
import { useServices } from '../runtime/runtimeContext';
import { DeviceTimeZoneContext, LocaleContext } from './preferences';

type PreferencesProviderProps = PropsWithChildren<Pick<Settings, 'language' | 'theme'>>;

/** Provides the system's preferences, overridden by the `language` and `theme` settings. */
export function PreferencesProvider({
  language,
  theme,
  children,
}: PreferencesProviderProps): ReactNode {
  const { system } = useServices();
  const { locale, timeZone, fontScale } = system.usePreferences();
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <LocaleContext value={language === 'system' ? locale : language}>
      <AppearanceContext value={theme === 'system' ? systemAppearance : theme}>
        <FontScaleContext value={fontScale}>
          <DeviceTimeZoneContext value={timeZone}>{children}</DeviceTimeZoneContext>
        </FontScaleContext>
      </AppearanceContext>
    </LocaleContext>
  );
}
