import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../theme/theme';

// The height of the banner's and the card's text at the default size.
const TEXT_HEIGHT = 240;
const MIN_REMAINING_HEIGHT = 380;
// On a narrower screen, the legend would cover most of the map's width.
const MIN_REGULAR_WIDTH = 360;

/** Returns true if the screen is so small, or the text so large, that the map needs more room. */
export function useIsCompactLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || height - TEXT_HEIGHT * useFontScale() < MIN_REMAINING_HEIGHT;
}
