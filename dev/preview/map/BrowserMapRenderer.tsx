import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapRendererProps } from '../../../services/map/mapRenderer';

export function BrowserMapRenderer({ accessibilityLabel }: MapRendererProps): ReactNode {
  return <View aria-label={accessibilityLabel} />;
}
