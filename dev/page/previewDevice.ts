import { create } from 'zustand';

import {
  DEFAULT_DEVICE_STATE,
  deviceReportSchema,
  type DeviceCommand,
  type DeviceState,
} from '../controls/deviceControls';

/** The simulated phone's state, as the preview last reported it. */
export const useDeviceState = create<DeviceState>(() => DEFAULT_DEVICE_STATE);

function getPreviewWindow(): Window | null {
  return document.querySelector('iframe')?.contentWindow ?? null;
}

/** Applies `changes` and returns the app to the foreground, which makes it fetch again. */
export function setDevice(changes: Partial<DeviceState>): void {
  getPreviewWindow()?.postMessage({ type: 'set-device', changes } satisfies DeviceCommand, '*');
}

/** Keeps `useDeviceState` current. Returns the unsubscriber. */
export function subscribeToDevice(): () => void {
  function handleMessage({ source, data }: MessageEvent): void {
    const report = deviceReportSchema.safeParse(data);
    if (source === getPreviewWindow() && report.success) {
      useDeviceState.setState(report.data.state);
    }
  }
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}
