import '@expo/metro-runtime';
import './device/safeArea.css';

import { openDeviceDatabase } from '../../services/storage/deviceDatabase';
import { registerApp } from '../../ui/registerApp';
import { API_URL_STORAGE_KEY } from '../controls/deviceControls';
import { createFakeBillingGateway } from '../fakes/fakeBillingGateway';
import { fakeTokenStore } from '../fakes/fakeTokenStore';
import { connectDeviceControls } from './device/deviceStore';
import { fakeLocationService } from './device/fakeLocationService';
import { installFakeNetwork } from './device/fakeNetwork';
import { fakeSystemService } from './device/fakeSystemService';
import { fakeTimePicker } from './device/fakeTimePicker';
import { fakeWatchGateway } from './device/fakeWatchGateway';
import { SystemDialogHost } from './device/SystemDialogHost';
import { BrowserMapRenderer } from './map/BrowserMapRenderer';
import { createPreviewPushGateway } from './push/previewPushGateway';

const apiUrl = sessionStorage.getItem(API_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Start the preview with "npm run dev"');
}

connectDeviceControls();
installFakeNetwork();
registerApp(
  {
    apiUrl,
    billing: createFakeBillingGateway(apiUrl),
    location: fakeLocationService,
    push: createPreviewPushGateway(apiUrl),
    system: fakeSystemService,
    timePicker: fakeTimePicker,
    tokenStore: fakeTokenStore,
    watch: fakeWatchGateway,
    MapRenderer: BrowserMapRenderer,
    openDatabase: openDeviceDatabase,
  },
  SystemDialogHost,
);
