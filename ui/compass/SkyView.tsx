import { POINTING_TOLERANCE_DEG } from '@nordet/core/compass/pointing';
import { getTurnDeg } from '@nordet/core/geo/angles';
import { getCompassPoint, type Located } from '@nordet/core/geo/bearing';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { estimateArrival } from '@nordet/core/storms/stormArrival';
import { NEARBY_STORM_RADIUS_KM, type StormCell } from '@nordet/core/storms/stormCell';
import { getIntensityName } from '@nordet/core/storms/stormTitle';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useNowMs } from '../../state/time/useNow';
import { SKY_GRADIENT, STORM_INTENSITY_COLORS } from '../../theme/compassColors';
import { createStylesHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { joinDetails } from '../components/joinDetails';
import { formatPosition, formatStormArrival } from '../hazards/hazardText';
import { StormCloud } from './StormCloud';

/** Shows about 90° across a phone. */
const POINTS_PER_DEGREE = 4;
const MARK_STEP_DEG = 15;
const MARK_BEARINGS_DEG = Array.from(
  { length: 360 / MARK_STEP_DEG },
  (_, index) => index * MARK_STEP_DEG,
);
const CLOUD_DISTANCES_KM = [0, 50, NEARBY_STORM_RADIUS_KM];
const CLOUD_SIZES = [250, 175, 84];

interface SkyViewProps {
  height: number;
  cells: Located<StormCell>[];
  pointedCell: Located<StormCell> | null;
  point: Coordinates;
  headingDeg: SharedValue<number>;
}

type BearingLayerProps = PropsWithChildren<{ bearingDeg: number; headingDeg: SharedValue<number> }>;

/** Centers `children` on `bearingDeg`, at the bottom of its parent. */
function BearingLayer({ bearingDeg, headingDeg, children }: BearingLayerProps): ReactNode {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: getTurnDeg(headingDeg.get(), bearingDeg) * POINTS_PER_DEGREE }],
  }));
  return <Animated.View style={[styles.bearingLayer, position]}>{children}</Animated.View>;
}

function BearingMark({ bearingDeg }: { bearingDeg: number }): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const isCompassPoint = bearingDeg % 45 === 0;
  return (
    <View style={styles.mark}>
      <View style={styles.tick} />
      <AppText variant={isCompassPoint ? 'label' : 'caption'} maxScale={1.2}>
        {isCompassPoint ? t(`compass.points.${getCompassPoint(bearingDeg)}`) : `${bearingDeg}°`}
      </AppText>
    </View>
  );
}

/** The horizon ahead, with a cloud at the bearing of each cell. Nearer cells are larger. */
export const SkyView = memo(function SkyView({
  height,
  cells,
  pointedCell,
  point,
  headingDeg,
}: SkyViewProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const locale = useLocale();
  const nowMs = useNowMs();
  return (
    <View accessible role="img" aria-label={t('compass.sky')} style={[styles.frame, { height }]}>
      <LinearGradient colors={SKY_GRADIENT} style={styles.sky}>
        <View style={styles.sector} />
        {[...cells].reverse().map(({ item, bearingDeg, distanceKm }) => (
          <BearingLayer key={item.id} bearingDeg={bearingDeg} headingDeg={headingDeg}>
            <StormCloud
              size={interpolate(distanceKm, CLOUD_DISTANCES_KM, CLOUD_SIZES)}
              rainColor={STORM_INTENSITY_COLORS[getIntensityName(item)]}
            />
          </BearingLayer>
        ))}
        {pointedCell && (
          <Chip
            label={joinDetails(
              formatPosition(pointedCell, locale),
              formatStormArrival(estimateArrival(pointedCell.item, point, nowMs), locale),
            )}
          />
        )}
      </LinearGradient>
      <View style={styles.ground}>
        {MARK_BEARINGS_DEG.map((bearingDeg) => (
          <BearingLayer key={bearingDeg} bearingDeg={bearingDeg} headingDeg={headingDeg}>
            <BearingMark bearingDeg={bearingDeg} />
          </BearingLayer>
        ))}
        <View style={styles.pointer} />
      </View>
    </View>
  );
});

const GROUND_HEIGHT = 50;

const useStyles = createStylesHook((palette) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.card },
  sky: { flex: 1, alignItems: 'center', padding: SPACING.gutter },
  sector: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2 * POINTING_TOLERANCE_DEG * POINTS_PER_DEGREE,
    backgroundColor: palette.accent,
    opacity: 0.12,
  },
  bearingLayer: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  ground: { height: GROUND_HEIGHT, alignItems: 'center', backgroundColor: palette.surface },
  mark: { height: GROUND_HEIGHT, alignItems: 'center', gap: SPACING.small },
  tick: { width: 2, height: 9, backgroundColor: palette.track },
  pointer: { width: 4, height: 14, borderRadius: 2, backgroundColor: palette.accent },
}));
