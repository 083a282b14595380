import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlaceSelection } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Disclaimer } from '../components/Disclaimer';
import { ScrollScreen } from '../components/ScrollScreen';
import { LocationEmptyState } from '../location/LocationPrompt';
import { WarningBanner } from '../warnings/WarningBanner';
import { PlaceForecast } from './PlaceForecast';
import { getIndicatorWidth, PlaceIndicator } from './PlaceIndicator';
import { PlacePager } from './PlacePager';

export function ForecastScreen(): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { places, selectedPlace, selectPlace } = usePlaceSelection();

  if (selectedPlace === null) {
    return (
      <ScrollScreen hasTabBar isRefreshable>
        <AppText variant="title" role="heading">
          {t('common.tabs.forecast')}
        </AppText>
        <WarningBanner place={null} />
        <LocationEmptyState />
        <Disclaimer />
      </ScrollScreen>
    );
  }

  const selectedIndex = places.indexOf(selectedPlace);
  return (
    <View style={styles.screen}>
      <PlacePager
        places={places}
        selectedIndex={selectedIndex}
        onSelect={selectPlace}
        renderPage={(place) => (
          <PlaceForecast place={place} indicatorWidth={getIndicatorWidth(places.length)} />
        )}
      />
      <View style={[styles.indicator, { top: insets.top + SPACING.gap }]}>
        <PlaceIndicator places={places} selectedIndex={selectedIndex} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  indicator: { position: 'absolute', right: SPACING.gutter },
}));
