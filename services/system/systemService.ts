import type { Locale } from '@nordet/core/locale/locale';

export interface SystemPreferences {
  locale: Locale;
  timeZone: string;
  fontScale: number;
}

export interface SystemService {
  /** A React hook: the caller re-renders when a preference changes. */
  usePreferences(): SystemPreferences;
  /** Themes the native keyboard, pickers and share sheet. */
  setAppearance(theme: 'system' | 'light' | 'dark'): void;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(content: { title: string; message: string }): Promise<void>;
}
