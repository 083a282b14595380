import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { createStylesHook } from '../../theme/theme';
import { Card } from '../components/Card';

/** A card on the navy background, where its shadow is invisible. */
export function OutlinedCard({ style, ...viewProps }: ViewProps): ReactNode {
  return <Card style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createStylesHook((palette) => ({
  card: { padding: 14, borderWidth: 1, borderColor: palette.hairline },
}));
