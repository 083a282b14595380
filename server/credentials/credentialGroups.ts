import type { Config } from '../config';

/** The optional settings. Without all settings of a group, the group's operations fail. */
export const CREDENTIAL_GROUPS: Record<string, (keyof Config)[]> = {
  alertStream: ['ECCC_AMQP_QUEUE'],
  apns: ['APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_PRIVATE_KEY'],
  fcm: ['FCM_SERVICE_ACCOUNT'],
  'app-store': [
    'APP_STORE_KEY_ID',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_PRIVATE_KEY',
    'APP_STORE_APP_ID',
    'APP_STORE_ROOT_CERTIFICATE',
  ],
  'google-play': ['GOOGLE_PLAY_SERVICE_ACCOUNT'],
};

export function listMissingCredentials(config: Config): string[] {
  return Object.keys(CREDENTIAL_GROUPS).filter((groupName) =>
    CREDENTIAL_GROUPS[groupName].some((settingName) => config[settingName] === undefined),
  );
}
