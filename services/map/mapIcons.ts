import fireBeingHeld from '../../assets/map-icons/fire-being-held.png';
import fireCluster from '../../assets/map-icons/fire-cluster.png';
import fireOutOfControl from '../../assets/map-icons/fire-out-of-control.png';
import fireUnderControl from '../../assets/map-icons/fire-under-control.png';
import lightning from '../../assets/map-icons/lightning.png';
import stormArrow from '../../assets/map-icons/storm-arrow.png';
import stormCell from '../../assets/map-icons/storm-cell.png';

/** The `icon-size` that draws an icon at its nominal size: the files have 3 pixels per point. */
export const MAP_ICON_SCALE = 1 / 3;

export const MAP_ICONS = {
  'fire-being-held': fireBeingHeld,
  'fire-cluster': fireCluster,
  'fire-out-of-control': fireOutOfControl,
  'fire-under-control': fireUnderControl,
  lightning,
  'storm-arrow': stormArrow,
  'storm-cell': stormCell,
};
export type MapIconName = keyof typeof MAP_ICONS;
