import { registerAccount } from './account/accountFeature';
import { registerAnalytics } from './analytics/analyticsFeature';
import { registerAqhi } from './aqhi/aqhiFeature';
import { registerAuth } from './auth/authFeature';
import { registerBilling } from './billing/billingFeature';
import { registerBriefs } from './briefs/briefsFeature';
import { registerDevices } from './devices/devicesFeature';
import type { FeatureContext } from './feature';
import { registerHealth } from './health/healthFeature';
import { registerHistory } from './history/historyFeature';
import { registerLegal } from './legal/legalFeature';
import { registerLightning } from './lightning/lightningFeature';
import { registerNotifications } from './notifications/notificationsFeature';
import { registerNowcast } from './nowcast/nowcastFeature';
import { registerPlaces } from './places/placesFeature';
import { registerRadar } from './radar/radarFeature';
import { registerRewind } from './rewind/rewindFeature';
import { registerStorms } from './storms/stormsFeature';
import { registerWarnings } from './warnings/warningsFeature';
import { registerWatch } from './watch/watchFeature';
import { registerWeather } from './weather/weatherFeature';
import { registerWildfires } from './wildfires/wildfiresFeature';

export function registerFeatures(context: FeatureContext): void {
  const readWarnings = registerWarnings(context);
  const readWeather = registerWeather(context);
  const readAqhi = registerAqhi(context);
  registerRadar(context);
  const readNowcast = registerNowcast(context);
  const readStorms = registerStorms(context);
  registerLightning(context);
  const readWildfires = registerWildfires(context);
  registerWatch(context, (point) => ({
    warnings: readWarnings(point),
    weather: readWeather(point),
    aqhi: readAqhi(point),
    nowcast: readNowcast(point),
    storms: readStorms(point),
  }));
  registerAuth(context);
  registerAccount(context);
  registerBilling(context);
  registerPlaces(context);
  registerDevices(context);
  registerNotifications(context);
  registerBriefs(context, { readWarnings, readWeather, readAqhi, readWildfires });
  registerRewind(context);
  registerHistory(context);
  registerAnalytics(context);
  registerLegal(context);
  registerHealth(context);
}
