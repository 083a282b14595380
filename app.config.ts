import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the build's settings to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    // Signs the phone app and both watchOS targets.
    ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
    // The path of the Firebase project's google-services.json. Android gets no push token without it.
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  };
}
