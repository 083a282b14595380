import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '../../services/map/mapRenderer';
import { MAP_PALETTES } from '../../theme/mapPalettes';
import { useAppearance } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { LegendButton } from '../map/LegendButton';
import { MapAttribution } from '../map/MapAttribution';
import { useTabBarInset } from '../navigation/tabBarLayout';
import { PlaceSwitcher } from '../places/PlaceSwitcher';
import { useIsCompactLayout } from './useIsCompactLayout';

const MIN_MAP_HEIGHT = 84;

interface TodayLayoutProps {
  banner: ReactNode;
  layersButton: ReactNode;
  recenterButton: ReactNode;
  layerFailure: ReactNode;
  card: ReactNode;
  /** Reports how far the controls reach over the map from each edge. */
  onPaddingChange(padding: MapPadding): void;
}

/** Arranges Today's controls over the map, and lets touches between them through. */
export function TodayLayout({
  banner,
  layersButton,
  recenterButton,
  layerFailure,
  card,
  onPaddingChange,
}: TodayLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const screenHeight = useSafeAreaFrame().height;
  const paddingBottom = useTabBarInset() + 10;
  const isCompact = useIsCompactLayout();
  const { land } = MAP_PALETTES[useAppearance()];

  function handleMapAreaLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab has no size.
    if (layout.height > 0) {
      const bottom = Math.round(screenHeight - layout.y - layout.height);
      onPaddingChange({
        top: Math.round(layout.y),
        bottom,
        left: SPACING.small,
        right: SPACING.small,
      });
    }
  }

  return (
    <View style={[styles.layout, { paddingTop: insets.top + SPACING.small, paddingBottom }]}>
      <LinearGradient
        colors={[land, `${land}00`]}
        style={[styles.statusBarScrim, { height: insets.top + SPACING.large }]}
      />
      <ScrollView alwaysBounceVertical={false} style={styles.bannerScroller}>
        {banner}
      </ScrollView>
      <View style={styles.toolbar}>
        <View style={styles.switcher}>
          <PlaceSwitcher />
        </View>
        {isCompact && recenterButton}
        {layersButton}
      </View>
      <View testID="map-area" onLayout={handleMapAreaLayout} style={styles.mapArea}>
        {layerFailure}
        <View style={styles.mapFooter}>
          <View style={styles.legend}>
            {!isCompact && <LegendButton />}
            <MapAttribution />
          </View>
          {!isCompact && recenterButton}
        </View>
      </View>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, paddingHorizontal: SPACING.gutter, pointerEvents: 'box-none' },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  bannerScroller: { flexGrow: 0, flexShrink: 0, maxHeight: '32%', borderRadius: RADIUS.banner },
  toolbar: {
    flexDirection: 'row',
    gap: SPACING.small,
    marginTop: SPACING.small,
    pointerEvents: 'box-none',
  },
  switcher: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  mapArea: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT, pointerEvents: 'box-none' },
  mapFooter: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: 'auto',
    marginBottom: SPACING.small,
    pointerEvents: 'box-none',
  },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    gap: 6,
    pointerEvents: 'box-none',
  },
});
