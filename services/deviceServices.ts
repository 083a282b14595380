import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { secureTokenStore } from './account/secureTokenStore';
import { createStoreBillingGateway } from './billing/storeBillingGateway';
import { deviceLocationService } from './location/deviceLocationService';
import { NativeMapRenderer } from './map/NativeMapRenderer';
import { createDevicePushGateway } from './push/devicePushGateway';
import type { Services } from './services';
import { openDeviceDatabase } from './storage/deviceDatabase';
import { deviceSystemService } from './system/deviceSystemService';
import { deviceTimePicker } from './timePicker/deviceTimePicker';
import { deviceWatchGateway } from './watch/deviceWatchGateway';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing: createStoreBillingGateway(
      requireNativeModule('StoreBilling'),
      Platform.OS === 'ios' ? 'app-store' : 'google-play',
    ),
    location: deviceLocationService,
    push: createDevicePushGateway(),
    system: deviceSystemService,
    timePicker: deviceTimePicker,
    tokenStore: secureTokenStore,
    watch: deviceWatchGateway,
    MapRenderer: NativeMapRenderer,
    openDatabase: openDeviceDatabase,
  };
}
