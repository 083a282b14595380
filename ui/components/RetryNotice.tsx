import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFeedRefresh } from '../../state/feeds/useFeedRefresh';
import { useTranslator } from '../../state/settings/preferences';
import { usePalette } from '../../theme/theme';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Notice } from './Notice';

interface RetryNoticeProps {
  icon?: IconName;
  title: string;
  message?: string;
}

/** A failure in one row, with a button that fetches the feeds again. */
export function RetryNotice({
  icon = 'alert-circle-outline',
  title,
  message,
}: RetryNoticeProps): ReactNode {
  const t = useTranslator();
  const { accent } = usePalette();
  const { isRefreshing, refreshFeeds } = useFeedRefresh();
  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <Notice icon={icon} tone="stale" title={title} message={message} />
      </View>
      {isRefreshing ? (
        <ActivityIndicator aria-label={t('common.loading')} color={accent} style={styles.spinner} />
      ) : (
        <IconButton
          variant="plain"
          icon="refresh"
          label={t('common.retry')}
          onPress={refreshFeeds}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  notice: { flex: 1 },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
