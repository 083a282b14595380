import { getRangeFraction, type TemperatureRange } from '@nordet/core/weather/upcomingPeriods';
import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { createStylesHook } from '../../theme/theme';
import { TemperatureGradient } from './TemperatureGradient';

const BAR_HEIGHT = 6;
const BAR_RADIUS = BAR_HEIGHT / 2;

interface TemperatureBarProps {
  /** The day's high and low. A single value is drawn as a dot. */
  temperatures: number[];
  weekRange: TemperatureRange;
}

export function TemperatureBar({ temperatures, weekRange }: TemperatureBarProps): ReactNode {
  const styles = useStyles();
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  function getX(tempC: number): number {
    return BAR_RADIUS + getRangeFraction(tempC, weekRange) * (width - BAR_HEIGHT);
  }

  const startX = getX(Math.min(...temperatures)) - BAR_RADIUS;
  const endX = getX(Math.max(...temperatures)) + BAR_RADIUS;
  return (
    <View style={styles.track} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > BAR_HEIGHT && temperatures.length > 0 && (
        <Svg width="100%" height={BAR_HEIGHT}>
          <TemperatureGradient id={gradientId} axis="x" getPosition={getX} />
          <Rect
            x={startX}
            width={endX - startX}
            height={BAR_HEIGHT}
            rx={BAR_RADIUS}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    borderRadius: BAR_RADIUS,
    backgroundColor: palette.divider,
  },
}));
