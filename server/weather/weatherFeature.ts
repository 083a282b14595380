import type { FeatureContext } from '../feature';

export function registerWeather({ logger }: FeatureContext): void {
  logger.debug('The weather feature has no routes');
}
