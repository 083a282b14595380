import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { CLOUD_COLORS } from '../../theme/compassColors';

const TOWER_PATH =
  'M10 70C1 64 6 50 17 51C11 42 18 31 28 33C24 23 32 14 41 17C42 4 62 2 65 15C75 13 82 24 76 32C87 32 92 44 85 51C97 51 100 64 91 70z';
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
