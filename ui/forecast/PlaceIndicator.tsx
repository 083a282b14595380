import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { FloatingSurface } from '../components/FloatingSurface';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { PlaceSwitcherSheet } from '../places/PlaceSwitcherSheet';

const MAX_DOT_COUNT = 5;
const DOT_PITCH = 17;

export function getIndicatorWidth(placeCount: number): number {
  return MIN_TOUCH_SIZE + (Math.min(placeCount, MAX_DOT_COUNT) - 1) * DOT_PITCH;
}

interface PlaceIndicatorProps {
  places: SelectablePlace[];
  selectedIndex: number;
}

/** A dot for each place. Pressing it lists the places, as the alternative to swiping. */
export function PlaceIndicator({ places, selectedIndex }: PlaceIndicatorProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedPlace = places[selectedIndex];
  const endIndex = Math.max(MAX_DOT_COUNT, selectedIndex + Math.ceil(MAX_DOT_COUNT / 2));
  const visiblePlaces = places.slice(0, endIndex).slice(-MAX_DOT_COUNT);
  return (
    <>
      <FloatingSurface>
        <Touchable
          aria-label={t('forecast.pager.label', {
            place: selectedPlace?.name,
            position: selectedIndex + 1,
            total: places.length,
          })}
          onPress={() => setIsSheetOpen(true)}
          style={[styles.pill, { width: getIndicatorWidth(places.length) }]}
        >
          {visiblePlaces.map((place) => (
            <View key={place.id} style={styles.slot}>
              {place.isCurrentLocation ? (
                <Icon
                  name="navigate"
                  size={15}
                  color={place === selectedPlace ? 'accent' : 'track'}
                />
              ) : (
                <View style={[styles.dot, place === selectedPlace && styles.selectedDot]} />
              )}
            </View>
          ))}
        </Touchable>
      </FloatingSurface>
      {isSheetOpen && <PlaceSwitcherSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
  },
  slot: { width: DOT_PITCH, alignItems: 'center' },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: palette.track },
  selectedDot: { width: 9, height: 9, backgroundColor: palette.accent },
}));
