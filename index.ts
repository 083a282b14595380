import { createDeviceServices } from './services/deviceServices';
import { registerApp } from './ui/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be the server's origin when the app is built");
}

registerApp(createDeviceServices(apiUrl));
