import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RuntimeProvider } from '../../state/runtime/RuntimeProvider';
import { useServices } from '../../state/runtime/runtimeContext';
import { PreferencesProvider } from '../../state/settings/PreferencesProvider';
import { useSetting } from '../../state/settings/useSetting';
import { useAppearance, usePalette } from '../../theme/theme';
import { AccountEffects } from '../account/AccountEffects';
import { ToastProvider } from '../components/Toast';
import { NotificationEffects } from '../notifications/NotificationEffects';
import { PurchaseEffects } from '../upgrade/PurchaseEffects';
import { WatchSync } from './WatchSync';

const FONTS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
  ...Ionicons.font,
};

// iOS 26 would otherwise go back on any rightward drag, which maps and scrubbers also use.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function RootStack(): ReactNode {
  const { background } = usePalette();
  const appearance = useAppearance();
  // The native containers show this background around a screen during its transition.
  const navigationTheme = useMemo(() => {
    const baseTheme = appearance === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [appearance, background]);
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={appearance === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={SCREEN_OPTIONS} />
    </ThemeProvider>
  );
}

function ConfiguredApp(): ReactNode {
  const [language] = useSetting('language');
  const [theme] = useSetting('theme');
  const { system } = useServices();
  useEffect(() => system.setAppearance(theme), [system, theme]);
  return (
    <PreferencesProvider language={language} theme={theme}>
      <ToastProvider>
        <RootStack />
        <AccountEffects />
        <NotificationEffects />
        <PurchaseEffects />
        <WatchSync />
      </ToastProvider>
    </PreferencesProvider>
  );
}

export function AppRoot(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView>
      <RuntimeProvider>
        {(areFontsLoaded || fontError !== null) && <ConfiguredApp />}
      </RuntimeProvider>
    </GestureHandlerRootView>
  );
}
