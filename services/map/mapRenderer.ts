import type { ComponentType } from 'react';

export interface MapRendererProps {
  accessibilityLabel: string;
}

export type MapRenderer = ComponentType<MapRendererProps>;
