import type { FeatureContext } from '../feature';

export function registerLightning({ logger }: FeatureContext): void {
  logger.debug('The lightning feature has no routes');
}
