import { SECOND_MS } from '@nordet/core/time/durations';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { PALETTES } from '../../theme/palettes';
import { AppearanceContext } from '../../theme/theme';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { useTabBarInset } from '../navigation/tabBarLayout';
import { AppText } from './AppText';
import { Button } from './Button';

const TOAST_DURATION_MS = 10 * SECOND_MS;

interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

const ToastContext = createContext<(content: ToastContent) => void>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (content: ToastContent) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const bottom = useTabBarInset() + SPACING.gap;

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <AppearanceContext value="dark">
          <Animated.View role="status" entering={FadeIn} style={[styles.toast, { bottom }]}>
            <AppText weight="semibold" color="textPrimary" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Button variant="plain" label={toast.action.label} onPress={handleAction} />
            )}
          </Animated.View>
        </AppearanceContext>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.tiny,
    borderRadius: RADIUS.banner,
    backgroundColor: PALETTES.dark.accentSurface,
    boxShadow: SHADOWS.floating,
  },
  message: {
    flexGrow: 1,
    flexBasis: 160,
    flexShrink: 1,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
});
