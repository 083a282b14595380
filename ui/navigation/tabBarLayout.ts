import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '../../theme/tokens';

// Android's inset can be full of navigation buttons; the home indicator fills only part of its own.
const INSET_ADJUSTMENT = Platform.OS === 'android' ? SPACING.small : -SPACING.gap;

/** Returns the distance from the bottom of the screen to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + INSET_ADJUSTMENT, SPACING.gap);
}

/** Returns the distance from the bottom of the screen to the top of the tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT;
}
