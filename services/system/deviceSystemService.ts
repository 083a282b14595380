import { isKnownTimeZone } from '@nordet/core/time/timeZone';
import { useCalendars, useLocales } from 'expo-localization';
import { Appearance, Linking, Share, useWindowDimensions } from 'react-native';

import type { SystemPreferences, SystemService } from './systemService';

function usePreferences(): SystemPreferences {
  const languageCode = useLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === 'en' || code === 'fr');
  const [{ timeZone }] = useCalendars();
  const { fontScale } = useWindowDimensions();
  return {
    locale: languageCode ?? 'en',
    timeZone: timeZone !== null && isKnownTimeZone(timeZone) ? timeZone : 'UTC',
    fontScale,
  };
}

export const deviceSystemService: SystemService = {
  usePreferences,
  setAppearance: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  async shareText(content) {
    await Share.share(content, { subject: content.title });
  },
};
