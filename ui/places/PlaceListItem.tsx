import { getPlaceName } from '@nordet/core/places/placeCommunity';
import type { PlaceSummary } from '@nordet/core/places/placeSummary';
import { useRef, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { createStylesHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { PlaceChips } from './PlaceChips';
import { PlaceConditions } from './PlaceConditions';
import { usePlaceActions } from './usePlaceActions';

export const DRAG_DELAY_MS = 300;
const DELETE_DISTANCE = 120;

interface PlaceListItemProps {
  summary: PlaceSummary;
  index: number;
  isLast: boolean;
  onEdit(): void;
}

/** A place's card: a press opens its forecast, and a left swipe deletes it. */
export function PlaceListItem({ summary, index, isLast, onEdit }: PlaceListItemProps): ReactNode {
  const { place } = summary;
  const t = useTranslator();
  const styles = useStyles();
  const name = getPlaceName(place, useLocale());
  const { openForecast, movePlace, deletePlace } = usePlaceActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release that ends a swipe is not a press. `onLongPress` does the same for a drag.
  const isSwipingRef = useRef(false);

  const accessibilityActions = [
    { name: 'rename', label: t('places.actions.rename'), isEnabled: true, runAction: onEdit },
    {
      name: 'moveUp',
      label: t('places.actions.moveUp'),
      isEnabled: index > 0,
      runAction: () => movePlace(place.id, index - 1),
    },
    {
      name: 'moveDown',
      label: t('places.actions.moveDown'),
      isEnabled: !isLast,
      runAction: () => movePlace(place.id, index + 1),
    },
    {
      name: 'delete',
      label: t('places.actions.delete'),
      isEnabled: true,
      runAction: () => deletePlace(place),
    },
  ].filter(({ isEnabled }) => isEnabled);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    void accessibilityActions.find((action) => action.name === nativeEvent.actionName)?.runAction();
  }

  function setSwiping(isSwiping: boolean): void {
    isSwipingRef.current = isSwiping;
  }

  function handlePress(): void {
    if (!isSwipingRef.current) {
      openForecast(place);
    }
  }

  async function handleSwipe(): Promise<void> {
    if (!(await deletePlace(place))) {
      swipeableRef.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableWillOpen={handleSwipe}
      renderRightActions={() => (
        <View aria-hidden style={styles.deleteAction}>
          <Icon name="trash" color="danger" />
          <AppText variant="label" color="danger" maxScale={1.3}>
            {t('places.actions.delete')}
          </AppText>
        </View>
      )}
    >
      <Card style={styles.card}>
        <Touchable
          testID="place-card"
          accessibilityHint={t('places.openHint')}
          accessibilityActions={accessibilityActions.map((action) => ({
            name: action.name,
            label: action.label,
          }))}
          onAccessibilityAction={handleAccessibilityAction}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={() => undefined}
          onPress={handlePress}
          style={styles.content}
        >
          <PlaceConditions summary={summary} />
          <View style={styles.chips}>
            <PlaceChips summary={summary} />
          </View>
        </Touchable>
        <Touchable
          aria-label={t('places.actions.edit', { name })}
          onPress={() => onEdit()}
          style={styles.editButton}
        >
          <Icon name="ellipsis-horizontal" color="textSecondary" />
        </Touchable>
      </Card>
    </Swipeable>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { overflow: 'visible' },
  card: { padding: 0 },
  content: { gap: 10, padding: SPACING.gutter, paddingTop: SPACING.gap },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, paddingRight: 28 },
  editButton: {
    position: 'absolute',
    right: SPACING.tiny,
    bottom: SPACING.small,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  deleteAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    borderRadius: RADIUS.card,
    backgroundColor: palette.dangerSurface,
  },
}));
