import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { MAP_ICONS, type MapIconName } from '../../services/map/mapIcons';

/** A map marker outside the map. The text beside it carries its meaning. */
export function MapIcon({ name, size }: { name: MapIconName; size: number }): ReactNode {
  return <Image aria-hidden source={MAP_ICONS[name]} style={{ width: size, height: size }} />;
}
