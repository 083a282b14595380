import { useStore } from 'zustand';

import { deviceSystemService } from '../../../services/system/deviceSystemService';
import type { SystemPreferences, SystemService } from '../../../services/system/systemService';
import type { DeviceState, SystemCall } from '../../controls/deviceControls';
import { changeSystemSettings, deviceStore } from './deviceStore';
import { showSystemDialog } from './dialogStore';

const RETURN_LABEL = 'Back to Nordet';
const SETTINGS_CHANGES_BY_LABEL: Record<string, Partial<DeviceState>> = {
  'Grant Location Access': { locationPermission: 'granted' },
  'Allow Notifications': { notificationPermission: 'granted' },
};

function usePreferences(): SystemPreferences {
  const fontScale = useStore(deviceStore, (state) => state.fontScale);
  return { ...deviceSystemService.usePreferences(), fontScale };
}

function recordCall(call: SystemCall): void {
  deviceStore.setState(({ systemCalls }) => ({ systemCalls: [...systemCalls, call] }));
}

/** Takes the language and time zone from the browser, and the text size from `deviceStore`. */
export const fakeSystemService: SystemService = {
  usePreferences,

  setAppearance(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },

  async openSettings() {
    recordCall({ name: 'openSettings' });
    const label = await showSystemDialog({
      title: 'System settings',
      message: 'On a phone, this opens Nordet’s page in the system settings.',
      buttonLabels: [...Object.keys(SETTINGS_CHANGES_BY_LABEL), RETURN_LABEL],
    });
    changeSystemSettings(SETTINGS_CHANGES_BY_LABEL[label] ?? {});
  },

  async openUrl(url) {
    recordCall({ name: 'openUrl', url });
    await showSystemDialog({ title: 'Web browser', message: url, buttonLabels: [RETURN_LABEL] });
  },

  async shareText({ title, message }) {
    recordCall({ name: 'shareText', title, message });
    await showSystemDialog({ title: 'Share sheet', message, buttonLabels: [RETURN_LABEL] });
  },
};
