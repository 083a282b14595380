import '@expo/metro-runtime';

import { openDeviceDatabase } from '../../services/storage/deviceDatabase';
import { deviceSystemService } from '../../services/system/deviceSystemService';
import { registerApp } from '../../ui/registerApp';
import { createFakeBillingGateway } from '../fakes/fakeBillingGateway';
import { BrowserMapRenderer } from './map/BrowserMapRenderer';

registerApp({
  apiUrl: 'http://127.0.0.1:4000',
  billing: createFakeBillingGateway(),
  location: {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getPosition: async () => ({ lat: 45.4215, lon: -75.6972 }),
  },
  system: deviceSystemService,
  MapRenderer: BrowserMapRenderer,
  openDatabase: openDeviceDatabase,
});
