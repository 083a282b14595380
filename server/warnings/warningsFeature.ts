import type { FeatureContext } from '../feature';

export function registerWarnings({ logger }: FeatureContext): void {
  logger.debug('The warnings feature has no routes');
}
