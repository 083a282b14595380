import type { HeadingReading } from '@nordet/core/compass/orientation';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { MINUTE_MS } from '@nordet/core/time/durations';

import type { PermissionStatus } from '../system/permissionStatus';

/** An older fix could show an all-clear for somewhere that the user has left. */
export const MAX_FIX_AGE_MS = 30 * MINUTE_MS;

export type HeadingListener = (reading: HeadingReading) => void;

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the precise position, which must not leave the phone. Rejects if there is no fix. */
  getPosition(): Promise<Coordinates>;
  /** Reports once true north is known, and returns the unsubscriber. Rejects without a compass. */
  watchHeading(listener: HeadingListener): Promise<() => void>;
}
