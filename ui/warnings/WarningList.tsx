import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { useWarningStatus } from '../../state/warnings/useWarningStatus';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { openWarning } from './openWarning';
import { TsunamiNotice } from './TsunamiNotice';
import { UnavailableBanner } from './UnavailableBanner';
import { WarningRow } from './WarningRow';

/** Every alert at `place`. It says that there is none only when the feed confirms it. */
export function WarningList({ place }: { place: SelectablePlace }): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(place.timeZone);
  const { status, warnings, checkedAt, areTsunamiAlertsUnavailable } = useWarningStatus(
    place.point,
  );
  const isAllClear = status === 'available' && warnings.length === 0;
  return (
    <View style={styles.list}>
      {status === 'unavailable' && (
        <UnavailableBanner checkedAt={checkedAt} timeZone={place.timeZone} />
      )}
      {warnings.map((warning) => (
        <WarningRow
          key={warning.id}
          warning={warning}
          timeZone={place.timeZone}
          onPress={() => openWarning(warning.id)}
        />
      ))}
      {areTsunamiAlertsUnavailable && <TsunamiNotice />}
      {status === 'loading' && (
        <Card aria-busy style={styles.notice}>
          <Notice icon="sync-outline" tone="neutral" title={t('warnings.checking')} />
        </Card>
      )}
      {isAllClear && checkedAt !== null && (
        <Card style={styles.notice}>
          <Notice
            icon="checkmark"
            title={t(areTsunamiAlertsUnavailable ? 'warnings.noWeatherAlerts' : 'warnings.none')}
            message={t('warnings.noneCaption', {
              time: formatTimePhrase(Date.parse(checkedAt), timeFormat),
            })}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.small },
  notice: {
    justifyContent: 'center',
    minHeight: 60,
    paddingVertical: 10,
    borderRadius: RADIUS.banner,
  },
});
