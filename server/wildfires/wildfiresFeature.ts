import type { FeatureContext } from '../feature';

export function registerWildfires({ logger }: FeatureContext): void {
  logger.debug('The wildfires feature has no routes');
}
