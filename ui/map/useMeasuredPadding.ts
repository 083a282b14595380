import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { NO_PADDING } from '../../services/map/cameraMoves';
import type { MapPadding } from '../../services/map/mapRenderer';

export interface MeasuredPadding {
  padding: MapPadding;
  isMeasured: boolean;
  measureEdge(edge: 'top' | 'bottom', event: LayoutChangeEvent): void;
}

/** Tracks how far the controls reach over the map from its top and its bottom. */
export function useMeasuredPadding(): MeasuredPadding {
  const [padding, setPadding] = useState(NO_PADDING);
  return {
    padding,
    isMeasured: padding.top > 0 && padding.bottom > 0,
    measureEdge(edge, { nativeEvent }) {
      const height = Math.round(nativeEvent.layout.height);
      // A hidden tab has no size.
      if (height > 0) {
        setPadding((current) => ({ ...current, [edge]: height }));
      }
    },
  };
}
