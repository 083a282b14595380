const { cp } = require('node:fs/promises');
const { join } = require('node:path');

const {
  AndroidConfig,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  withSettingsGradle,
} = require('expo/config-plugins');
const { z } = require('zod');

const INCLUDE_STATEMENT = "include ':wear'";
// Google Play requires a version code that no phone build has used.
const VERSION_CODE_OFFSET = 1_000_000;

/** The fields of `expo.android` that the Wear module requires. */
const androidConfigSchema = z.object({
  package: z.string(),
  versionCode: z.int(),
  adaptiveIcon: z.object({ backgroundImage: z.string(), foregroundImage: z.string() }),
});

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withWearSources(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const android = androidConfigSchema.parse(modConfig.android);
      const { backgroundImage, foregroundImage } = android.adaptiveIcon;
      const moduleDirectory = join(platformProjectRoot, 'wear');
      const imageDirectory = join(moduleDirectory, 'src/main/res/drawable-nodpi');
      await cp(join(projectRoot, 'targets/wear'), moduleDirectory, { recursive: true });
      await cp(join(projectRoot, backgroundImage), join(imageDirectory, 'launcher_background.png'));
      await cp(join(projectRoot, foregroundImage), join(imageDirectory, 'launcher_foreground.png'));
      return modConfig;
    },
  ]);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withWearSettings(config) {
  return withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(INCLUDE_STATEMENT)) {
      modConfig.modResults.contents += `\n${INCLUDE_STATEMENT}\n`;
    }
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withWearProperties(config) {
  return withGradleProperties(config, (modConfig) => {
    const android = androidConfigSchema.parse(modConfig.android);
    const properties = {
      'wear.applicationId': android.package,
      'wear.versionCode': String(VERSION_CODE_OFFSET + android.versionCode),
      'wear.versionName': modConfig.version,
    };
    for (const [name, value] of Object.entries(properties)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, name, value);
    }
    return modConfig;
  });
}

/**
 * Adds targets/wear to the Android project as the application module `:wear`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWearApp(config) {
  return withPlugins(config, [withWearSources, withWearSettings, withWearProperties]);
};
