import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQuietHours } from '../../state/account/useQuietHours';
import { useTranslator } from '../../state/settings/preferences';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { ErrorText } from '../components/ErrorText';
import { Icon } from '../components/Icon';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { TimeField } from '../components/TimeField';
import { useToast } from '../components/Toast';
import { Toggle } from '../components/Toggle';

export function QuietHoursGroup(): ReactNode {
  const t = useTranslator();
  const showToast = useToast();
  const isLargeText = useIsLargeText();
  const [{ enabled, start, end }, changeQuietHours] = useQuietHours();

  function saveChanges(changes: Parameters<typeof changeQuietHours>[0]): void {
    changeQuietHours(changes).catch(() => showToast({ message: t('account.errors.storage') }));
  }

  return (
    <ListGroup title={t('notifications.quietHours.title')}>
      <ListRow
        icon="moon"
        title={t('notifications.quietHours.title')}
        subtitle={t('notifications.quietHours.message')}
      >
        <Toggle
          label={t('notifications.quietHours.title')}
          isOn={enabled}
          onChange={(isOn) => saveChanges({ enabled: isOn })}
        />
      </ListRow>
      {enabled && (
        <View style={styles.rangeRow}>
          <View style={styles.range}>
            <View style={[styles.field, styles.wideField]}>
              <AppText variant="label">{t('notifications.quietHours.from')}</AppText>
              <TimeField
                label={t('notifications.quietHours.start')}
                time={start}
                onChange={(time) => saveChanges({ start: time })}
              />
            </View>
            <View style={[styles.field, isLargeText && styles.wideField]}>
              <AppText>{t('notifications.quietHours.to')}</AppText>
              <TimeField
                label={t('notifications.quietHours.end')}
                time={end}
                onChange={(time) => saveChanges({ end: time })}
              />
            </View>
          </View>
          <ErrorText message={start === end ? t('notifications.quietHours.emptyRange') : null} />
        </View>
      )}
      <View style={styles.explanation}>
        {!isLargeText && <Icon name="information-circle" color="accent" />}
        <AppText variant="caption" style={styles.explanationText}>
          {t('notifications.quietHours.override')}
        </AppText>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  rangeRow: { gap: SPACING.tiny, paddingVertical: SPACING.small },
  range: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.gap },
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  wideField: { flexGrow: 1, justifyContent: 'space-between' },
  explanation: { flexDirection: 'row', gap: SPACING.gap, paddingVertical: SPACING.gap },
  explanationText: { flex: 1 },
});
