import { selectionAsync } from 'expo-haptics';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';

// Beyond both platforms' scroll slop, so that the hourly strip claims a drag that starts on it.
const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_DISTANCE = 14;
const VELOCITY_PROJECTION_SECONDS = 0.25;
const MAX_OVERSCROLL_PAGES = 0.08;
const SPRING_CONFIG = { duration: 280, dampingRatio: 1 };

interface PageProps extends PropsWithChildren {
  index: number;
  isSelected: boolean;
  /** The fractional index of the page in view. */
  position: SharedValue<number>;
}

// Each page moves itself, because Android delivers no native touches outside a parent's bounds.
function Page({ index, isSelected, position, children }: PageProps): ReactNode {
  const offset = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(index - position.get()) * 100}%` }],
  }));
  return (
    <Animated.View aria-hidden={!isSelected} style={[StyleSheet.absoluteFill, offset]}>
      {children}
    </Animated.View>
  );
}

interface PlacePagerProps {
  places: SelectablePlace[];
  selectedIndex: number;
  onSelect(id: string): void;
  renderPage(place: SelectablePlace): ReactNode;
}

/** Swipes between `places`. Only the selected page and its two neighbors are mounted. */
export function PlacePager({
  places,
  selectedIndex,
  onSelect,
  renderPage,
}: PlacePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const position = useSharedValue(selectedIndex);
  const firstIndex = Math.max(selectedIndex - 1, 0);
  const lastIndex = Math.min(selectedIndex + 1, places.length - 1);

  useEffect(() => {
    // After a swipe the page is partly in view. A selection made elsewhere shows it at once.
    const isInView = Math.abs(position.get() - selectedIndex) < 1;
    position.set(isInView ? withSpring(selectedIndex, SPRING_CONFIG) : selectedIndex);
  }, [position, selectedIndex]);

  function selectIndex(index: number): void {
    const place = places[index];
    if (place !== undefined && index !== selectedIndex) {
      void selectionAsync();
      onSelect(place.id);
    }
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('place-swipe')
    .enabled(places.length > 1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(
        clamp(
          selectedIndex - translationX / width,
          firstIndex - MAX_OVERSCROLL_PAGES,
          lastIndex + MAX_OVERSCROLL_PAGES,
        ),
      );
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedX = isCompleted ? translationX + velocityX * VELOCITY_PROJECTION_SECONDS : 0;
      const index = clamp(Math.round(selectedIndex - projectedX / width), firstIndex, lastIndex);
      position.set(withSpring(index, SPRING_CONFIG));
      scheduleOnRN(selectIndex, index);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.viewport}>
        {places.slice(firstIndex, lastIndex + 1).map((place, offset) => (
          <Page
            key={place.id}
            index={firstIndex + offset}
            isSelected={firstIndex + offset === selectedIndex}
            position={position}
          >
            {renderPage(place)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
