const { cp, rm } = require('node:fs/promises');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Copies the watchOS app's shared sources into its widget target. The `_shared` directory of
 * `@bacons/apple-targets` is not used, because it also links its files into the phone app.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withSharedWatchSources(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const targetsDirectory = join(modConfig.modRequest.projectRoot, 'targets');
      const outputDirectory = join(targetsDirectory, 'watch-widget/Shared');
      await rm(outputDirectory, { recursive: true, force: true });
      await cp(join(targetsDirectory, 'watch/Shared'), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
};
