import type { FeatureContext } from '../feature';

export function registerAqhi({ logger }: FeatureContext): void {
  logger.debug('The aqhi feature has no routes');
}
