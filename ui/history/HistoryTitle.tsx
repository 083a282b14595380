import { countItems, type HistoryDay } from '@nordet/core/history/historyDays';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { AppText } from '../components/AppText';
import { joinDetails } from '../components/joinDetails';

/** Leaves out a count of zero, which an incomplete record could not support. */
export function HistoryTitle({ name, days }: { name: string; days: HistoryDay[] }): ReactNode {
  const t = useTranslator();
  const alertCount = countItems(days, 'warning');
  const fireCount = countItems(days, 'wildfire');
  return (
    <View>
      <AppText variant="title" role="heading">
        {name}
      </AppText>
      <AppText variant="caption">
        {joinDetails(
          t('history.period'),
          alertCount > 0 && t('history.alertCount', { count: alertCount }),
          fireCount > 0 && t('history.fireCount', { count: fireCount }),
        )}
      </AppText>
    </View>
  );
}
