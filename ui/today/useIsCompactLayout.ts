import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../theme/theme';
import { useIsNarrowScreen } from '../components/useIsNarrowScreen';

// The height of the banner's and the card's text at the default size.
const TEXT_HEIGHT = 240;
const MIN_REMAINING_HEIGHT = 380;

/** Returns true if the screen is so short, or the text so large, that the map needs more height. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height - TEXT_HEIGHT * useFontScale() < MIN_REMAINING_HEIGHT;
}

/** Returns true if the map is too short or too narrow for controls along its lower edge. */
export function useIsCompactLayout(): boolean {
  // On a narrow screen, the legend would cover most of the map's width.
  const isNarrowScreen = useIsNarrowScreen();
  return useIsShortLayout() || isNarrowScreen;
}
