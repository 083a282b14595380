import type { PlaceSummary } from '@nordet/core/places/placeSummary';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { SPACING } from '../../theme/tokens';
import { EditPlaceSheet } from './EditPlaceSheet';
import { DRAG_DELAY_MS, PlaceListItem } from './PlaceListItem';
import { usePlaceActions } from './usePlaceActions';

interface PlaceListProps {
  summaries: PlaceSummary[];
  /** Scrolls while a card is dragged to its edge. */
  scrollRef: AnimatedRef<ScrollView>;
}

function getPlaceId({ place }: PlaceSummary): string {
  return place.id;
}

export function PlaceList({ summaries, scrollRef }: PlaceListProps): ReactNode {
  const { movePlace } = usePlaceActions();
  const [editedId, setEditedId] = useState<string | null>(null);
  // The grid keeps the dragged order, so a failed move remounts it in the stored order.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const editedSummary = summaries.find(({ place }) => place.id === editedId);

  async function handleDragEnd({
    toIndex,
    fromIndex,
  }: SortableGridDragEndParams<PlaceSummary>): Promise<void> {
    const summary = summaries[fromIndex];
    if (summary && toIndex !== fromIndex && !(await movePlace(summary.place.id, toIndex))) {
      setFailedMoveCount((count) => count + 1);
    }
  }

  return (
    <>
      <Sortable.Grid
        key={failedMoveCount}
        data={summaries}
        keyExtractor={getPlaceId}
        renderItem={({ item, index }) => (
          <PlaceListItem
            summary={item}
            index={index}
            isLast={index === summaries.length - 1}
            onEdit={() => setEditedId(item.place.id)}
          />
        )}
        rowGap={SPACING.gap}
        scrollableRef={scrollRef}
        dragActivationDelay={DRAG_DELAY_MS}
        activeItemScale={1.03}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={0.7}
        enableActiveItemSnap={false}
        overDrag="vertical"
        onDragStart={() => void impactAsync()}
        onOrderChange={() => void selectionAsync()}
        onDragEnd={handleDragEnd}
      />
      {editedSummary && (
        <EditPlaceSheet place={editedSummary.place} onClose={() => setEditedId(null)} />
      )}
    </>
  );
}
