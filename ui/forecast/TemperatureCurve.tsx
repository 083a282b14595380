import { formatTemperature } from '@nordet/core/locale/numberFormat';
import { getTemperatureRange } from '@nordet/core/weather/upcomingPeriods';
import type { HourlyPeriod } from '@nordet/core/weather/weather';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { usePalette } from '../../theme/theme';
import { AppText } from '../components/AppText';
import { TemperatureGradient } from './TemperatureGradient';

const DOT_RADIUS = 3.5;
const DOT_MARGIN = 6;
const LABEL_HEIGHT = 21;
const PLOT_HEIGHT = 32;
// A smaller span would draw a change of one degree as a steep slope.
const MIN_SPAN_C = 8;

export function getCurveHeight(textScale: number): number {
  return LABEL_HEIGHT * textScale + PLOT_HEIGHT + 2 * DOT_MARGIN;
}

/** Returns a Catmull-Rom spline through `points` as SVG path data. */
function buildSplinePath(points: { x: number; y: number }[]): string {
  const segments = points.map((end, index) => {
    const start = points[index - 1];
    if (start === undefined) {
      return `M${end.x},${end.y}`;
    }
    const before = points[index - 2] ?? start;
    const after = points[index + 1] ?? end;
    const startControl = `${start.x + (end.x - before.x) / 6},${start.y + (end.y - before.y) / 6}`;
    const endControl = `${end.x - (after.x - start.x) / 6},${end.y - (after.y - start.y) / 6}`;
    return `C${startControl} ${endControl} ${end.x},${end.y}`;
  });
  return segments.join('');
}

interface TemperatureCurveProps {
  hours: HourlyPeriod[];
  columnWidth: number;
  textScale: number;
}

export function TemperatureCurve({
  hours,
  columnWidth,
  textScale,
}: TemperatureCurveProps): ReactNode {
  const { surface } = usePalette();
  const gradientId = useId();
  const fadeId = useId();
  const stroke = `url(#${gradientId})`;
  const { minC, maxC } = getTemperatureRange(hours);
  const labelOffset = LABEL_HEIGHT * textScale + DOT_MARGIN;
  const pointsPerDegree = PLOT_HEIGHT / Math.max(maxC - minC, MIN_SPAN_C);

  function getY(tempC: number): number {
    return labelOffset + PLOT_HEIGHT / 2 - (tempC - (minC + maxC) / 2) * pointsPerDegree;
  }

  const points = hours.flatMap(({ tempC }, index) =>
    tempC === null ? [] : { tempC, x: (index + 0.5) * columnWidth, y: getY(tempC) },
  );
  const width = hours.length * columnWidth;
  const height = getCurveHeight(textScale);
  const linePath = buildSplinePath([
    { x: 0, y: points[0]?.y ?? height },
    ...points,
    { x: width, y: points.at(-1)?.y ?? height },
  ]);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <TemperatureGradient id={gradientId} axis="y" getPosition={getY} />
        <Defs>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.3" stopColor={surface} stopOpacity={0} />
            <Stop offset="1" stopColor={surface} />
          </LinearGradient>
        </Defs>
        <Path d={`${linePath}V${height}H0Z`} fill={stroke} opacity={0.28} />
        <Rect width={width} height={height} fill={`url(#${fadeId})`} />
        <Path d={linePath} fill="none" stroke={stroke} strokeWidth={3} />
        {points.map(({ x, y }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={DOT_RADIUS}
            fill={surface}
            stroke={stroke}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
      {points.map(({ tempC, x, y }) => (
        <AppText
          key={x}
          variant="label"
          weight="bold"
          maxScale={textScale}
          style={[
            styles.label,
            { left: x - columnWidth / 2, top: y - labelOffset, width: columnWidth },
          ]}
        >
          {formatTemperature(tempC)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', textAlign: 'center' } });
