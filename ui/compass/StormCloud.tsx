import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { CLOUD_COLORS } from '../../theme/compassColors';

const TOWER_PATH =
  'M8 9C20 1 66 0 98 6C90 13 74 14 67 21C74 24 75 32 71 36C80 37 84 46 80 52C92 51 98 62 92 70H10C2 64 8 52 19 53C15 45 21 37 29 37C25 31 28 23 35 21C30 15 16 14 8 9z';
const BASE_PATH =
  'M12 74C1 74 2 61 13 62C14 52 27 49 33 56C36 44 54 43 58 54C66 48 78 52 78 61C92 57 99 74 86 74z';
const RAIN_PATH = 'M28 77l-5 21M39 77l-5 21M50 77l-5 21M61 77l-5 21M72 77l-5 21';

/** A cumulonimbus, with its rain in `rainColor`. */
export function StormCloud({ size, rainColor }: { size: number; rainColor: string }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={CLOUD_COLORS.top} />
          <Stop offset="0.5" stopColor={CLOUD_COLORS.middle} />
          <Stop offset="1" stopColor={CLOUD_COLORS.base} />
        </LinearGradient>
      </Defs>
      <Path
        d={RAIN_PATH}
        stroke={rainColor}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="8 5"
      />
      <Path d={TOWER_PATH} fill={`url(#${gradientId})`} />
      <Path d={BASE_PATH} fill={CLOUD_COLORS.base} />
    </Svg>
  );
}
