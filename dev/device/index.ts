import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { createDeviceServices } from '../../services/deviceServices';
import { registerApp } from '../../ui/registerApp';
import { createFakeBillingGateway } from '../fakes/fakeBillingGateway';
import { createLocalPushGateway } from './localPushGateway';

const metroAddress = Constants.expoConfig?.hostUri;
const apiPort = process.env.EXPO_PUBLIC_API_PORT;
if (!metroAddress || !apiPort) {
  throw new Error('hostUri or EXPO_PUBLIC_API_PORT is not set. Start Metro with "npm run dev"');
}
const { hostname } = new URL(`http://${metroAddress}`);
const deviceServices = createDeviceServices(`http://${hostname}:${apiPort}`);

registerApp({
  ...deviceServices,
  billing: createFakeBillingGateway(deviceServices.apiUrl),
  push: createLocalPushGateway(deviceServices.push, deviceServices.apiUrl),
});
