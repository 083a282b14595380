import type { LocationService } from '../../../services/location/locationService';
import { deviceStore } from './deviceStore';
import { showSystemDialog } from './dialogStore';

const ALLOW_LABEL = 'Allow While Using App';

export const fakeLocationService: LocationService = {
  getPermission: async () => deviceStore.getState().locationPermission,

  async requestPermission() {
    if (deviceStore.getState().locationPermission === 'undetermined') {
      const label = await showSystemDialog({
        title: 'Allow “Nordet” to use your location?',
        message: 'On a phone, the system asks this once.',
        buttonLabels: [ALLOW_LABEL, 'Don’t Allow'],
      });
      deviceStore.setState({ locationPermission: label === ALLOW_LABEL ? 'granted' : 'denied' });
    }
    return deviceStore.getState().locationPermission;
  },

  async getPosition() {
    const { locationPermission, position } = deviceStore.getState();
    if (locationPermission !== 'granted' || position === null) {
      throw new Error(`No location fix (locationPermission="${locationPermission}")`);
    }
    return position;
  },

  async watchHeading(listener) {
    if (deviceStore.getState().compass === 'absent') {
      throw new Error('No heading (compass="absent")');
    }
    function reportHeading(): void {
      const { compass, headingDeg, tiltDeg } = deviceStore.getState();
      listener({ headingDeg, tiltDeg, isAccurate: compass === 'accurate' });
    }
    reportHeading();
    return deviceStore.subscribe(reportHeading);
  },
};
