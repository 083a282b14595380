import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeedRefresh } from '../../state/feeds/useFeedRefresh';
import { createStylesHook, usePalette } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { useTabBarInset } from '../navigation/tabBarLayout';
import { EdgeFade } from './EdgeFade';

interface ScrollScreenProps extends PropsWithChildren {
  /** Stays fixed above the scrolling content. */
  header?: ReactNode;
  hasTabBar?: boolean;
  /** Enables pull to refresh. */
  isRefreshable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling column of cards, clear of the status bar, home indicator, tab bar and keyboard. */
export function ScrollScreen({
  header,
  hasTabBar,
  isRefreshable,
  scrollRef,
  children,
}: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const { isRefreshing, refreshFeeds } = useFeedRefresh();
  const paddingBottom = (hasTabBar ? tabBarInset : insets.bottom) + SPACING.gutter;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <View style={styles.viewport}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
          refreshControl={
            isRefreshable ? (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refreshFeeds}
                tintColor={palette.textSecondary}
              />
            ) : undefined
          }
        >
          {children}
        </ScrollView>
        <EdgeFade edge="top" height={SPACING.small} color={palette.background} />
        {hasTabBar && (
          <EdgeFade
            edge="bottom"
            height={paddingBottom}
            color={palette.background}
            opaqueFraction={0.3}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  viewport: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.small,
  },
}));
