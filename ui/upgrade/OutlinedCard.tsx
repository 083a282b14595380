import type { PropsWithChildren, ReactNode } from 'react';

import { createStylesHook } from '../../theme/theme';
import { Card } from '../components/Card';

/** A card on the navy background, where its shadow is invisible. */
export function OutlinedCard({ children }: PropsWithChildren): ReactNode {
  return <Card style={useStyles().card}>{children}</Card>;
}

const useStyles = createStylesHook((palette) => ({
  card: { padding: 14, borderWidth: 1, borderColor: palette.hairline },
}));
