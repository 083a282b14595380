import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import {
  collapseAttentionItems,
  isChecking,
  listAttentionItems,
} from '@nordet/core/places/attention';
import type { PlaceSummary } from '@nordet/core/places/placeSummary';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { DividedList } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { NavyPanel } from '../components/NavyPanel';
import { AttentionRow } from './AttentionRow';

function AllClearRow({ summaries }: { summaries: PlaceSummary[] }): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat();
  const checkTimes = summaries.flatMap(({ warningStatus }) => warningStatus.checkedAt ?? []);
  const time = formatTimePhrase(Math.min(...checkTimes.map(Date.parse)), timeFormat);
  return (
    <ListRow
      icon="checkmark-circle"
      title={t('places.attention.none')}
      subtitle={t('places.attention.noneCaption', { time })}
    />
  );
}

/** `summaries` must not be empty. */
export function AttentionPanel({ summaries }: { summaries: PlaceSummary[] }): ReactNode {
  const t = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = listAttentionItems(summaries);
  const collapsedItems = collapseAttentionItems(items);
  const hiddenCount = items.length - collapsedItems.length;
  const isLoading = isChecking(summaries);
  return (
    <NavyPanel testID="attention-panel" style={styles.panel}>
      <AppText variant="cardLabel" color="accent" role="heading">
        {t('places.attention.title')}
      </AppText>
      <DividedList>
        {(isExpanded ? items : collapsedItems).map((item) => (
          <AttentionRow key={item.key} item={item} />
        ))}
        {isLoading && (
          <ListRow
            icon="sync"
            title={t('places.attention.checking')}
            subtitle={t('places.attention.checkingCaption')}
          />
        )}
        {!isLoading && items.length === 0 && <AllClearRow summaries={summaries} />}
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            label={
              isExpanded
                ? t('places.attention.showFewer')
                : t('places.attention.showMore', { count: hiddenCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </DividedList>
    </NavyPanel>
  );
}

const styles = StyleSheet.create({ panel: { paddingBottom: SPACING.tiny } });
