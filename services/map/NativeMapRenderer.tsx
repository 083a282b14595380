import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapRendererProps } from './mapRenderer';

export function NativeMapRenderer({ accessibilityLabel }: MapRendererProps): ReactNode {
  return <View aria-label={accessibilityLabel} />;
}
