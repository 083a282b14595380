import type { ReactNode } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { TEMPERATURE_RAMP } from '../../theme/forecastColors';

interface TemperatureGradientProps {
  id: string;
  axis: 'x' | 'y';
  /** Converts a temperature to a coordinate on `axis`. It must be linear. */
  getPosition(tempC: number): number;
}

/** Defines an SVG paint that gives each position the color of its temperature. */
export function TemperatureGradient({
  id,
  axis,
  getPosition,
}: TemperatureGradientProps): ReactNode {
  const { minC, maxC, colors } = TEMPERATURE_RAMP;
  const [start, end] = [getPosition(minC), getPosition(maxC)];
  const line =
    axis === 'x' ? { x1: start, x2: end, y1: 0, y2: 0 } : { x1: 0, x2: 0, y1: start, y2: end };
  return (
    <Defs>
      <LinearGradient id={id} gradientUnits="userSpaceOnUse" {...line}>
        {colors.map((color, index) => (
          <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
  );
}
