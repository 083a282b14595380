import type { Config } from './config';

/** The optional settings. Without all settings of a group, the group's operations fail. */
export const CREDENTIAL_GROUPS: Record<string, (keyof Config)[]> = {
  apns: ['APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_PRIVATE_KEY'],
  fcm: ['FCM_SERVICE_ACCOUNT'],
};

export function listMissingCredentials(config: Config): string[] {
  return Object.keys(CREDENTIAL_GROUPS).filter((groupName) =>
    CREDENTIAL_GROUPS[groupName].some((settingName) => config[settingName] === undefined),
  );
}
