import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { PRIMARY_GRADIENTS } from '../../theme/palettes';
import { useAppearance } from '../../theme/theme';

/** The gradient behind a screen's main action. Its content uses the `onAccent` color. */
export function PrimaryFill(viewProps: ViewProps): ReactNode {
  return (
    <LinearGradient
      colors={PRIMARY_GRADIENTS[useAppearance()]}
      start={[0, 0]}
      end={[1, 1]}
      {...viewProps}
    />
  );
}
