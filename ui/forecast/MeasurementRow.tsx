import { MISSING_VALUE } from '@nordet/core/locale/numberFormat';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { useIsNarrowScreen } from '../components/useIsNarrowScreen';

export interface Measurement {
  label: string;
  value: string;
  unit?: string;
  detail?: string;
}

/** The last row of a Card: equal columns that extend over its padding, and stack at large text. */
export function MeasurementRow({ measurements }: { measurements: Measurement[] }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const columnTextScale = useIsNarrowScreen() ? 0.76 : 0.9;
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {measurements.map(({ label, value, unit, detail }, index) => (
        <View
          key={label}
          accessible
          style={[styles.cell, !isLargeText && [styles.column, index > 0 && styles.divided]]}
        >
          <AppText variant="cardLabel">{label}</AppText>
          <View style={styles.value}>
            <AppText variant="headline" maxScale={isLargeText ? undefined : columnTextScale}>
              {value}
            </AppText>
            {unit !== undefined && value !== MISSING_VALUE && (
              <AppText variant="caption">{unit}</AppText>
            )}
          </View>
          {detail !== undefined && (
            <AppText
              variant="badge"
              weight="regular"
              color="textSecondary"
              style={!isLargeText && styles.centered}
            >
              {detail}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { marginHorizontal: -SPACING.gutter, marginBottom: -SPACING.gutter },
  row: { flexDirection: 'row' },
  cell: {
    alignItems: 'flex-start',
    gap: 2,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  column: { flex: 1, alignItems: 'center', paddingHorizontal: 6 },
  divided: { borderLeftWidth: 1 },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACING.tiny,
  },
  centered: { textAlign: 'center' },
}));
