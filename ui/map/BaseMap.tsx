import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type {
  MapAssetUrls,
  MapCamera,
  MapEventHandlers,
  MapOverlay,
  TileAuthorization,
  MapRendererProps,
} from '../../services/map/mapRenderer';
import { useServices } from '../../state/runtime/runtimeContext';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useIsMotionReduced } from '../../state/settings/useIsMotionReduced';
import { MAP_PALETTES } from '../../theme/mapPalettes';
import { useAppearance } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { MapAttribution } from './MapAttribution';
import { buildMapStyle } from './mapStyle';

const CAMERA_DURATION_MS = 500;
const NO_OVERLAYS: MapOverlay[] = [];

export interface BaseMapProps extends MapEventHandlers, Pick<MapRendererProps, 'renderOverlays'> {
  camera: MapCamera;
  /** What the map shows, for screen readers. */
  accessibilityLabel: string;
  /** Memoize each overlay: a new object sends its data to the renderer again. */
  overlays?: MapOverlay[];
  tileAuthorization?: TileAuthorization;
  /** A static map lets touches through, so that it can sit in a scroll view. */
  isInteractive?: boolean;
  /** Pass false only if controls cover the corner, and show a MapAttribution beside them. */
  hasAttribution?: boolean;
  /** The map fills its parent by default. */
  style?: StyleProp<ViewStyle>;
}

/** The bundled basemap in the current appearance and language, with `overlays` on it. */
export function BaseMap({
  accessibilityLabel,
  overlays = NO_OVERLAYS,
  isInteractive = true,
  hasAttribution = true,
  style = StyleSheet.absoluteFill,
  ...rendererProps
}: BaseMapProps): ReactNode {
  const { MapRenderer } = useServices();
  const t = useTranslator();
  const appearance = useAppearance();
  const locale = useLocale();
  const isMotionReduced = useIsMotionReduced();
  const [hasFailed, setHasFailed] = useState(false);
  const handleLoadError = useCallback(() => setHasFailed(true), []);
  const buildStyle = useCallback(
    (assetUrls: MapAssetUrls) => buildMapStyle(assetUrls, appearance, locale),
    [appearance, locale],
  );
  const background = { backgroundColor: MAP_PALETTES[appearance].land };

  if (hasFailed) {
    return (
      <View style={[styles.failure, background, style]}>
        <AppText variant="label">{t('map.loadFailed')}</AppText>
        <Button variant="plain" label={t('common.retry')} onPress={() => setHasFailed(false)} />
      </View>
    );
  }
  return (
    <View style={[styles.container, background, style]}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={[StyleSheet.absoluteFill, !isInteractive && styles.static]}
      >
        <MapRenderer
          {...rendererProps}
          buildStyle={buildStyle}
          overlays={overlays}
          isInteractive={isInteractive}
          cameraDurationMs={isMotionReduced ? 0 : CAMERA_DURATION_MS}
          onLoadError={handleLoadError}
        />
      </View>
      {hasAttribution && (
        <View style={styles.attribution}>
          <MapAttribution />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  failure: { alignItems: 'center', justifyContent: 'center', padding: SPACING.gutter },
  static: { pointerEvents: 'none' },
  attribution: {
    position: 'absolute',
    right: SPACING.gap,
    bottom: SPACING.tiny,
    pointerEvents: 'none',
  },
});
