import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAP_PALETTES } from '../../theme/mapPalettes';
import { useAppearance } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { EdgeFade } from '../components/EdgeFade';
import { LegendButton } from '../map/LegendButton';
import { MapAttribution } from '../map/MapAttribution';
import type { MeasuredPadding } from '../map/useMeasuredPadding';
import { useTabBarInset } from '../navigation/tabBarLayout';
import { PlaceSwitcher } from '../places/PlaceSwitcher';
import { useIsCompactLayout } from './useIsCompactLayout';

const MIN_MAP_HEIGHT = 100;
const TAB_BAR_GAP = 10;

interface TodayLayoutProps {
  map: ReactNode;
  banner: ReactNode;
  layersButton: ReactNode;
  recenterButton: ReactNode;
  mapButtons: ReactNode;
  mapChips: ReactNode;
  card: ReactNode;
  hasLegend: boolean;
  measuredPadding: MeasuredPadding;
}

/**
 * Arranges Today's controls over the map, and lets touches between them through. When large text
 * leaves the map less than MIN_MAP_HEIGHT, the whole screen scrolls, so that nothing is clipped.
 */
export function TodayLayout({
  map,
  banner,
  layersButton,
  recenterButton,
  mapButtons,
  mapChips,
  card,
  hasLegend,
  measuredPadding: { padding, measureEdge },
}: TodayLayoutProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top + SPACING.small;
  const tabBarInset = useTabBarInset();
  const paddingBottom = tabBarInset + TAB_BAR_GAP;
  const uncoveredHeight = useWindowDimensions().height - padding.top - padding.bottom;
  const isCompact = useIsCompactLayout();
  const { land } = MAP_PALETTES[useAppearance()];
  return (
    <View style={[styles.screen, { backgroundColor: land }]}>
      <ScrollView
        bounces={false}
        scrollEnabled={uncoveredHeight < MIN_MAP_HEIGHT}
        contentContainerStyle={styles.content}
      >
        {map}
        <EdgeFade edge="bottom" height={2 * paddingBottom} color={land} opaqueFraction={0.5} />
        <View
          testID="today-header"
          onLayout={(event) => measureEdge('top', event)}
          style={[styles.section, { paddingTop }]}
        >
          {banner}
          <View style={styles.toolbar}>
            <View style={styles.switcher}>
              <PlaceSwitcher />
            </View>
            {isCompact && recenterButton}
            {layersButton}
          </View>
        </View>
        <View testID="map-area" style={[styles.section, styles.mapArea]}>
          {mapChips}
          <View style={styles.mapFooter}>
            <View style={styles.legend}>
              {hasLegend && !isCompact && <LegendButton />}
              <MapAttribution />
            </View>
            {mapButtons}
          </View>
        </View>
        <View
          testID="today-footer"
          onLayout={(event) => measureEdge('bottom', event)}
          style={[styles.section, { paddingBottom }]}
        >
          {card}
        </View>
      </ScrollView>
      <EdgeFade edge="top" height={paddingTop} color={land} opaqueFraction={0.25} />
      <EdgeFade edge="bottom" height={tabBarInset} color={land} opaqueFraction={0.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  section: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, pointerEvents: 'box-none' },
  toolbar: { flexDirection: 'row', gap: SPACING.small, pointerEvents: 'box-none' },
  switcher: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  mapArea: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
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
