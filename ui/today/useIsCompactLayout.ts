import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../theme/theme';

// The height of the banner's and the card's text at the default size.
const TEXT_HEIGHT = 240;
const MIN_REMAINING_HEIGHT = 380;

/** Returns true if the screen is so short, or the text so large, that the map needs more room. */
export function useIsCompactLayout(): boolean {
  const { height } = useWindowDimensions();
  return height - TEXT_HEIGHT * useFontScale() < MIN_REMAINING_HEIGHT;
}
