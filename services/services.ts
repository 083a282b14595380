import type { TokenStore } from './account/tokenStore';
import type { BillingGateway } from './billing/billingGateway';
import type { LocationService } from './location/locationService';
import type { MapRenderer } from './map/mapRenderer';
import type { PushGateway } from './push/pushGateway';
import type { SqlDatabase } from './storage/sqlDatabase';
import type { SystemService } from './system/systemService';
import type { TimePicker } from './timePicker/timePicker';
import type { WatchGateway } from './watch/watchGateway';

/** Everything that exists only on a phone. Each entry point hands in its own implementations. */
export interface Services {
  apiUrl: string;
  billing: BillingGateway;
  location: LocationService;
  push: PushGateway;
  system: SystemService;
  timePicker: TimePicker;
  tokenStore: TokenStore;
  watch: WatchGateway;
  MapRenderer: MapRenderer;
  openDatabase(): Promise<SqlDatabase>;
}
