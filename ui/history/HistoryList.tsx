import type { HistoryDay } from '@nordet/core/history/historyDays';
import type { HistoryEntry } from '@nordet/core/history/historyEntries';
import type { PastWildfire } from '@nordet/core/history/placeHistory';
import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import type { Timestamp } from '@nordet/core/time/timestamp';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeedRefresh } from '../../state/feeds/useFeedRefresh';
import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useIsOnline } from '../../state/runtime/lifecycle';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { createStylesHook } from '../../theme/theme';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { SectionLabel } from '../components/ListGroup';
import { Notice } from '../components/Notice';
import { RetryNotice } from '../components/RetryNotice';
import { ScreenHeader } from '../components/ScreenHeader';
import { WildfireSheet } from '../hazards/WildfireSheet';
import { PastWarningRow, PastWildfireRow } from './HistoryRows';
import { formatDayHeading } from './historyText';
import { HistoryTitle } from './HistoryTitle';
import { OverviewCard } from './OverviewCard';

interface HistoryListProps {
  place: SelectablePlace;
  days: HistoryDay[];
  fetchedAt: Timestamp;
  isStale: boolean;
}

function getEntryKey({ kind, date, item }: HistoryEntry): string {
  return `${kind}/${date}/${item.id}`;
}

export function HistoryList({ place, days, fetchedAt, isStale }: HistoryListProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const timeFormat = useTimeFormat(place.timeZone);
  const { isRefreshing, refreshFeeds } = useFeedRefresh();
  const [selectedFire, setSelectedFire] = useState<PastWildfire | null>(null);
  const entries = useMemo(() => [...days].reverse().flatMap((day) => day.entries), [days]);
  const isComplete = !isStale && days.every((day) => day.isFullyRecorded);
  const emptyKey = isComplete ? 'empty' : 'emptyIncomplete';
  const updateCaption = t('history.updated', {
    time: formatTimePhrase(Date.parse(fetchedAt), timeFormat),
  });

  // A day can have a hundred fires, so each row is an item and draws its part of the day's card.
  function renderEntry({ item: entry, index }: ListRenderItemInfo<HistoryEntry>): ReactElement {
    const isFirstOfDay = entries[index - 1]?.date !== entry.date;
    const isLastOfDay = entries[index + 1]?.date !== entry.date;
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionLabel title={formatDayHeading(entry.date, timeFormat)} />}
        <View style={[styles.row, isFirstOfDay && styles.firstRow, isLastOfDay && styles.lastRow]}>
          {!isFirstOfDay && <View style={styles.divider} />}
          {entry.kind === 'warning' ? (
            <PastWarningRow entry={entry} place={place} />
          ) : (
            <PastWildfireRow
              entry={entry}
              place={place}
              onPress={() => setSelectedFire(entry.item)}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenHeader title={t('history.title')} />
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refreshFeeds}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.gutter }}
        ListHeaderComponent={
          <View style={styles.header}>
            <HistoryTitle name={place.name} days={days} />
            {isStale && (
              <Card>
                <RetryNotice
                  title={t(isOnline ? 'history.updateFailed' : 'common.offline')}
                  message={updateCaption}
                />
              </Card>
            )}
            <OverviewCard
              days={days}
              timeZone={place.timeZone}
              staleTime={isStale ? fetchedAt : null}
            />
            {entries.length === 0 && (
              <EmptyState
                icon="calendar"
                title={t(`history.${emptyKey}.title`)}
                message={t(`history.${emptyKey}.message`)}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <AppText variant="caption" style={styles.footer}>
            {updateCaption}
          </AppText>
        }
      />
      {selectedFire && (
        <WildfireSheet
          wildfire={selectedFire}
          point={place.point}
          timeZone={place.timeZone}
          onClose={() => setSelectedFire(null)}
        >
          {!selectedFire.isActive && (
            <Card>
              <Notice
                icon="time"
                title={t('history.fireEnded')}
                message={t('history.fireEndedMessage')}
              />
            </Card>
          )}
        </WildfireSheet>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
  },
  item: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
  row: { paddingHorizontal: SPACING.gutter, backgroundColor: palette.surface },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    marginBottom: SPACING.gap,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    boxShadow: SHADOWS.card,
  },
  divider: { height: 1, backgroundColor: palette.divider },
  footer: { paddingHorizontal: SPACING.gutter, textAlign: 'center' },
}));
