import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentLocation } from '../../state/location/useCurrentLocation';
import { usePlaceSelection } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { FloatingSurface } from '../components/FloatingSurface';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { PlaceSwitcherSheet } from './PlaceSwitcherSheet';

/** A floating pill that names the selected place and opens a sheet to choose another. */
export function PlaceSwitcher(): ReactNode {
  const t = useTranslator();
  const { selectedPlace } = usePlaceSelection();
  const { status } = useCurrentLocation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const placeholder = t(
    status === 'loading' ? 'places.switcher.locating' : 'places.switcher.title',
  );
  return (
    <>
      <FloatingSurface style={styles.surface}>
        <Touchable
          aria-label={
            selectedPlace
              ? t('places.switcher.change', { name: selectedPlace.name })
              : t('places.switcher.title')
          }
          onPress={() => setIsSheetOpen(true)}
          style={styles.pill}
        >
          <Icon
            name={selectedPlace?.isCurrentLocation ? 'navigate' : 'location'}
            size={16}
            color="accent"
          />
          <AppText variant="label" maxScale={1.4} numberOfLines={1} style={styles.name}>
            {selectedPlace?.name ?? placeholder}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </Touchable>
      </FloatingSurface>
      {isSheetOpen && <PlaceSwitcherSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flexShrink: 1, alignSelf: 'flex-start' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.gutter,
  },
  name: { flexShrink: 1 },
});
