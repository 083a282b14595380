import type { Coordinates } from '@nordet/core/geo/coordinates';

import type { PermissionStatus } from '../system/permissionStatus';

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the precise position, which must not leave the phone. Rejects if there is no fix. */
  getPosition(): Promise<Coordinates>;
}
