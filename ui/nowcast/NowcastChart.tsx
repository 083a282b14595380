import type { Nowcast, NowcastMinute } from '@nordet/core/nowcast/nowcast';
import { listNowcastBars } from '@nordet/core/nowcast/nowcastBars';
import { COLOR_RAMPS } from '@nordet/core/radar/colorRamps';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useNowMs } from '../../state/time/useNow';
import type { Appearance } from '../../theme/palettes';
import { createStylesHook, useAppearance } from '../../theme/theme';
import { TRACK_HEIGHT } from '../map/Scrubber';

const MIN_SCALE_MM_PER_HOUR = 12;
const MIN_WET_HEIGHT_PCT = 22;

/** The index of each intensity's ramp color. Heavier is further from the card's own color. */
const COLOR_INDEXES = {
  light: { light: 1, moderate: 2, heavy: 3 },
  dark: { light: 2, moderate: 1, heavy: 0 },
};

function getWetStyle(
  { intensity, type, rateMmPerHour }: NowcastMinute,
  scaleMmPerHour: number,
  appearance: Appearance,
): ViewStyle | null {
  if (intensity === 'none') {
    return null;
  }
  // The square root keeps light precipitation visible beside a downpour.
  const fraction = Math.sqrt(rateMmPerHour / scaleMmPerHour);
  return {
    height: `${MIN_WET_HEIGHT_PCT + fraction * (100 - MIN_WET_HEIGHT_PCT)}%`,
    backgroundColor: COLOR_RAMPS[type ?? 'rain'][COLOR_INDEXES[appearance][intensity]]?.color,
  };
}

/** The next hour in 5-minute bars. Unknown minutes are hollow, so that they do not look dry. */
export function NowcastChart({ nowcast }: { nowcast: Nowcast }): ReactNode {
  const styles = useStyles();
  const appearance = useAppearance();
  const bars = listNowcastBars(nowcast, useNowMs());
  const rates = bars.map((minute) => minute?.rateMmPerHour ?? 0);
  const scaleMmPerHour = Math.max(MIN_SCALE_MM_PER_HOUR, ...rates);
  return (
    <View style={styles.chart}>
      {bars.map((minute, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            minute ? getWetStyle(minute, scaleMmPerHour, appearance) : styles.unknownBar,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  chart: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: '2%' },
  bar: { flex: 1, height: TRACK_HEIGHT, borderRadius: 3.5, backgroundColor: palette.divider },
  unknownBar: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.track },
}));
