import { registerAccount } from './account/accountFeature';
import { registerAnalytics } from './analytics/analyticsFeature';
import { registerAqhi } from './aqhi/aqhiFeature';
import { registerAuth } from './auth/authFeature';
import { registerDevices } from './devices/devicesFeature';
import type { FeatureContext } from './feature';
import { registerHealth } from './health/healthFeature';
import { registerLegal } from './legal/legalFeature';
import { registerLightning } from './lightning/lightningFeature';
import { registerNotifications } from './notifications/notificationsFeature';
import { registerNowcast } from './nowcast/nowcastFeature';
import { registerPlaces } from './places/placesFeature';
import { registerRadar } from './radar/radarFeature';
import { registerStorms } from './storms/stormsFeature';
import { registerWarnings } from './warnings/warningsFeature';
import { registerWeather } from './weather/weatherFeature';
import { registerWildfires } from './wildfires/wildfiresFeature';

export function registerFeatures(context: FeatureContext): void {
  registerWarnings(context);
  registerWeather(context);
  registerAqhi(context);
  registerRadar(context);
  registerNowcast(context);
  registerStorms(context);
  registerLightning(context);
  registerWildfires(context);
  registerAuth(context);
  registerAccount(context);
  registerPlaces(context);
  registerDevices(context);
  registerNotifications(context);
  registerAnalytics(context);
  registerLegal(context);
  registerHealth(context);
}
