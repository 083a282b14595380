import { storeBillingGateway } from './billing/storeBillingGateway';
import { deviceLocationService } from './location/deviceLocationService';
import { NativeMapRenderer } from './map/NativeMapRenderer';
import type { Services } from './services';
import { openDeviceDatabase } from './storage/deviceDatabase';
import { deviceSystemService } from './system/deviceSystemService';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing: storeBillingGateway,
    location: deviceLocationService,
    system: deviceSystemService,
    MapRenderer: NativeMapRenderer,
    openDatabase: openDeviceDatabase,
  };
}
