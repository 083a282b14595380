import type { FeatureContext } from '../feature';

export function registerNowcast({ logger }: FeatureContext): void {
  logger.debug('The nowcast feature has no routes');
}
