import axios, { AxiosError } from 'axios';

import { deviceStore } from './deviceStore';

/**
 * Makes the browser's network state and the app's API requests follow `isOnline`. The browser's own
 * offline mode would also block the bundle and its assets, which a phone holds locally.
 */
export function installFakeNetwork(): void {
  Object.defineProperty(navigator, 'onLine', { get: () => deviceStore.getState().isOnline });
  deviceStore.subscribe(({ isOnline }, previousState) => {
    if (isOnline !== previousState.isOnline) {
      window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
    }
  });

  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  axios.defaults.adapter = (config) =>
    navigator.onLine
      ? sendRequest(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
}
