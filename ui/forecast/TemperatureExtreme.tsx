import { formatTemperature } from '@nordet/core/locale/numberFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';

interface TemperatureExtremeProps {
  kind: 'high' | 'low';
  tempC: number | null;
}

/** A forecast high or low with its arrow. It renders nothing for a null `tempC`. */
export function TemperatureExtreme({ kind, tempC }: TemperatureExtremeProps): ReactNode {
  const t = useTranslator();
  if (tempC === null) {
    return null;
  }
  const color = kind === 'high' ? 'temperatureHigh' : 'temperatureLow';
  const value = formatTemperature(tempC);
  return (
    <View accessible aria-label={t(`forecast.${kind}`, { value })} style={styles.row}>
      <Icon name={kind === 'high' ? 'caret-up' : 'caret-down'} size={13} color={color} />
      <AppText variant="label" weight="bold" color={color} maxScale={1.6}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
