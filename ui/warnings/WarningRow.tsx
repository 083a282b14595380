import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import type { Warning } from '@nordet/core/warnings/warning';
import { getWarningTitle, getWarningTone } from '@nordet/core/warnings/warningDisplay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { useToneColors } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { AlertBanner } from './AlertBanner';
import { formatShortWarningLevel } from './warningText';

interface WarningRowProps {
  warning: Warning;
  timeZone: string;
  /** The number of less severe alerts that this row also leads to. */
  otherCount?: number;
  onPress(): void;
}

export function WarningRow({
  warning,
  timeZone,
  otherCount = 0,
  onPress,
}: WarningRowProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(timeZone);
  const tone = getWarningTone(warning);
  const { fill, content } = useToneColors(tone);
  const caption = t('warnings.caption', {
    level: formatShortWarningLevel(warning, t),
    time: formatTimePhrase(Date.parse(warning.issuedAt), timeFormat),
  });
  return (
    <AlertBanner
      tone={tone}
      icon={warning.type === 'statement' ? 'information-circle' : 'warning'}
      title={getWarningTitle(warning, timeFormat.locale)}
      caption={caption}
      onPress={onPress}
    >
      {otherCount > 0 && (
        <View style={[styles.count, { backgroundColor: content }]}>
          <AppText
            variant="badge"
            maxScale={1.4}
            aria-label={t('warnings.otherCount', { count: otherCount })}
            style={{ color: fill }}
          >
            +{otherCount}
          </AppText>
        </View>
      )}
    </AlertBanner>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: 6, paddingVertical: 5, borderRadius: RADIUS.pill },
});
