import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { CONDITION_ICON_COLORS } from '../../theme/forecastColors';
import { useAppearance } from '../../theme/theme';
import { getConditionLayers } from './icons/conditionLayers';

interface ConditionIconProps {
  conditionCode: string | null;
  size?: number;
}

/** A decorative icon, blank for an unknown condition. The text beside it names the condition. */
export const ConditionIcon = memo(function ConditionIcon({
  conditionCode,
  size = 40,
}: ConditionIconProps): ReactNode {
  const colors = CONDITION_ICON_COLORS[useAppearance()];
  const idPrefix = useId();
  const layers = getConditionLayers(conditionCode);
  const fillColors = new Set(
    layers.filter((layer) => !layer.strokeWidth).map(({ color }) => color),
  );
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="4 4 56 56">
        <Defs>
          {[...fillColors].map((color) => (
            <LinearGradient key={color} id={idPrefix + color} x1="0.3" y1="0" x2="0.7" y2="1">
              <Stop offset="0.35" stopColor={colors[color][0]} />
              <Stop offset="1" stopColor={colors[color][1]} />
            </LinearGradient>
          ))}
        </Defs>
        {layers.map(({ path, color, strokeWidth, transform }, index) => (
          <Path
            key={index}
            d={path}
            transform={transform}
            fill={strokeWidth ? 'none' : `url(#${idPrefix}${color})`}
            stroke={strokeWidth ? colors[color][0] : 'none'}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
});
