import { focusManager } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { parseStoredJson } from '../../../services/storage/storedJson';
import {
  DEFAULT_DEVICE_STATE,
  DEVICE_STORAGE_KEY,
  deviceCommandSchema,
  deviceStateSchema,
  type DeviceReport,
  type DeviceState,
} from '../../controls/deviceControls';

export const deviceStore = createStore<DeviceState>(
  () =>
    parseStoredJson(sessionStorage.getItem(DEVICE_STORAGE_KEY), deviceStateSchema) ??
    DEFAULT_DEVICE_STATE,
);

/** Applies `changes` while the app is in the background, as a phone's system settings do. */
export function changeSystemSettings(changes: Partial<DeviceState>): void {
  focusManager.setFocused(false);
  deviceStore.setState(changes);
  focusManager.setFocused(true);
}

/** Turning the phone leaves the app in the foreground. */
function applyChanges(changes: Partial<DeviceState>): void {
  if ('headingDeg' in changes || 'tiltDeg' in changes) {
    deviceStore.setState(changes);
  } else {
    changeSystemSettings(changes);
  }
}

function publishState(state: DeviceState): void {
  sessionStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state));
  window.parent.postMessage({ type: 'device-changed', state } satisfies DeviceReport, '*');
}

/** Connects the store to the parent window, which is the preview itself outside the dev page. */
export function connectDeviceControls(): void {
  window.addEventListener('message', ({ source, data }) => {
    const command = deviceCommandSchema.safeParse(data);
    if (source === window.parent && command.success) {
      applyChanges(command.data.changes);
    }
  });
  deviceStore.subscribe(publishState);
  publishState(deviceStore.getState());
}
