import { useStore } from 'zustand';

import { deviceSystemService } from '../../../services/system/deviceSystemService';
import type { SystemPreferences, SystemService } from '../../../services/system/systemService';
import type { SystemCall } from '../../controls/deviceControls';
import { changeSystemSettings, deviceStore } from './deviceStore';
import { showSystemDialog } from './dialogStore';

const RETURN_LABEL = 'Back to Nordet';
const GRANT_LOCATION_LABEL = 'Grant Location Access';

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
      buttonLabels: [GRANT_LOCATION_LABEL, RETURN_LABEL],
    });
    changeSystemSettings(label === GRANT_LOCATION_LABEL ? { locationPermission: 'granted' } : {});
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
