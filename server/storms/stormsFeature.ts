import type { FeatureContext } from '../feature';

export function registerStorms({ logger }: FeatureContext): void {
  logger.debug('The storms feature has no routes');
}
