import type { FeatureContext } from '../feature';

export function registerRadar({ logger }: FeatureContext): void {
  logger.debug('The radar feature has no routes');
}
