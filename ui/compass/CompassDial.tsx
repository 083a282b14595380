import { POINTING_TOLERANCE_DEG } from '@nordet/core/compass/pointing';
import { RADIANS_PER_DEGREE } from '@nordet/core/geo/angles';
import { getCompassPoint, type Located } from '@nordet/core/geo/bearing';
import { getStormMotion } from '@nordet/core/storms/stormArrival';
import { NEARBY_STORM_RADIUS_KM, type StormCell } from '@nordet/core/storms/stormCell';
import { getIntensityName } from '@nordet/core/storms/stormTitle';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { useTranslator } from '../../state/settings/preferences';
import { STORM_INTENSITY_COLORS } from '../../theme/compassColors';
import { usePalette } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/tokens';
import { AppText } from '../components/AppText';

// Lengths are in the units of VIEW_BOX, whose origin is the center of the dial.
const VIEW_SIZE = 352;
const VIEW_BOX = `${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`;
const FACE_RADIUS = 165;
const TICK_RADIUS = 159;
const LETTER_RADIUS = 131;
const RANGE_RADIUS = 114;
const RING_DISTANCES_KM = [50, 100, NEARBY_STORM_RADIUS_KM];
const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];
const POINTER_PATH = 'M-8 -176h16l-8 15z';
const LETTER_BOX_SIZE = 28;

interface CompassDialProps {
  size: number;
  cells: Located<StormCell>[];
  /** Without a heading, north is at the top and nothing marks where the phone points. */
  hasHeading: boolean;
  headingDeg: SharedValue<number>;
}

function getDialPoint(bearingDeg: number, radius: number): [x: number, y: number] {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return [radius * Math.sin(bearingRad), -radius * Math.cos(bearingRad)];
}

function formatDialPoint(bearingDeg: number, radius: number): string {
  return getDialPoint(bearingDeg, radius)
    .map((value) => value.toFixed(2))
    .join(' ');
}

function getRangeRadius(distanceKm: number): number {
  return (distanceKm / NEARBY_STORM_RADIUS_KM) * RANGE_RADIUS;
}

function buildTickPath(stepDeg: number, length: number): string {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg)
    .map(
      (bearingDeg) =>
        `M${formatDialPoint(bearingDeg, TICK_RADIUS)}L${formatDialPoint(bearingDeg, TICK_RADIUS - length)}`,
    )
    .join('');
}

const MINOR_TICK_PATH = buildTickPath(5, 7);
const MAJOR_TICK_PATH = buildTickPath(30, 14);
const SECTOR_PATH = [
  `M0 0L${formatDialPoint(-POINTING_TOLERANCE_DEG, RANGE_RADIUS)}`,
  `A${RANGE_RADIUS} ${RANGE_RADIUS} 0 0 1 ${formatDialPoint(POINTING_TOLERANCE_DEG, RANGE_RADIUS)}z`,
].join('');

/** A dot sized and colored by intensity, with an arrowhead in the direction of motion. */
function CellMarker({
  cell: { item, bearingDeg, distanceKm },
}: {
  cell: Located<StormCell>;
}): ReactNode {
  const color = STORM_INTENSITY_COLORS[getIntensityName(item)];
  const radius = 4.5 + 1.5 * item.intensity;
  const motion = getStormMotion(item);
  return (
    <G transform={`translate(${formatDialPoint(bearingDeg, getRangeRadius(distanceKm))})`}>
      <Circle r={radius + 7} fill={color} opacity={0.22} />
      <Circle r={radius} fill={color} />
      {motion && (
        <Path
          d={`M-4 ${-radius - 2}l4 -6l4 6z`}
          fill={color}
          transform={`rotate(${motion.directionDeg})`}
        />
      )}
    </G>
  );
}

function DialFace({ hasHeading }: { hasHeading: boolean }): ReactNode {
  const t = useTranslator();
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Circle r={FACE_RADIUS} fill={palette.surface} />
      {hasHeading && <Path d={SECTOR_PATH} fill={palette.accent} opacity={0.2} />}
      {hasHeading && <Path d={POINTER_PATH} fill={palette.accent} />}
      {RING_DISTANCES_KM.map((distance) => (
        <G key={distance}>
          <Circle r={getRangeRadius(distance)} fill="none" stroke={palette.hairline} />
          <SvgText
            y={getRangeRadius(distance) - 6}
            fill={palette.textSecondary}
            fontFamily={FONT_FAMILIES.regular}
            fontSize={11}
            textAnchor="middle"
          >
            {t('compass.distance', { distance })}
          </SvgText>
        </G>
      ))}
    </Svg>
  );
}

/** Turning changes only view transforms on the UI thread, so neither SVG is drawn again. */
export const CompassDial = memo(function CompassDial({
  size,
  cells,
  hasHeading,
  headingDeg,
}: CompassDialProps): ReactNode {
  const t = useTranslator();
  const palette = usePalette();
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${-headingDeg.get()}deg` }] }));
  const counterRotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingDeg.get()}deg` }],
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={t('compass.dial')}
      style={[styles.dial, { width: size, height: size }]}
    >
      <DialFace hasHeading={hasHeading} />
      <Animated.View testID="compass-rose" style={[StyleSheet.absoluteFill, rotation]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Path d={MINOR_TICK_PATH} stroke={palette.track} strokeWidth={2} />
          <Path d={MAJOR_TICK_PATH} stroke={palette.textSecondary} strokeWidth={2} />
          {[...cells].reverse().map((cell) => (
            <CellMarker key={cell.item.id} cell={cell} />
          ))}
          <Circle r={5} fill={palette.textPrimary} />
        </Svg>
        {CARDINAL_BEARINGS_DEG.map((bearingDeg) => {
          const [x, y] = getDialPoint(bearingDeg, (LETTER_RADIUS * size) / VIEW_SIZE);
          const position = { left: size / 2 + x, top: size / 2 + y };
          return (
            <Animated.View key={bearingDeg} style={[styles.letter, position, counterRotation]}>
              <AppText
                variant="label"
                weight="bold"
                maxScale={1}
                color={bearingDeg === 0 ? 'danger' : 'textPrimary'}
              >
                {t(`compass.points.${getCompassPoint(bearingDeg)}`)}
              </AppText>
            </Animated.View>
          );
        })}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', overflow: 'hidden' },
  letter: {
    position: 'absolute',
    width: LETTER_BOX_SIZE,
    height: LETTER_BOX_SIZE,
    margin: -LETTER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
