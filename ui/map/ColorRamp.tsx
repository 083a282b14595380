import { COLOR_RAMPS, type RampName } from '@nordet/core/radar/colorRamps';
import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** A radar color scale from light to heavy, as wide as its parent. */
export function ColorRamp({ name, height }: { name: RampName; height: number }): ReactNode {
  const gradientId = useId();
  const stops = COLOR_RAMPS[name];
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId}>
          {stops.map(({ color }, index) => (
            <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} rx={height / 2} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
