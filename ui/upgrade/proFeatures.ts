import { z } from 'zod';

import type { IconName } from '../components/Icon';

/** The values of `feature` in `/upgrade?feature=…`. */
export const proFeatureSchema = z.enum([
  'places',
  'interests',
  'brief',
  'rewind',
  'history',
  'compass',
  'watch',
]);
export type ProFeature = z.infer<typeof proFeatureSchema>;

export const PRO_FEATURE_ICONS: Record<ProFeature, IconName> = {
  places: 'location',
  interests: 'heart',
  brief: 'sunny',
  rewind: 'play-back',
  history: 'calendar',
  compass: 'compass',
  watch: 'watch',
};

/** Returns the rows of Upgrade, `firstFeature` first. One row covers both places and interests. */
export function listProBenefits(firstFeature: ProFeature = 'places'): ProFeature[] {
  const omittedFeature = firstFeature === 'interests' ? 'places' : 'interests';
  const otherFeatures = proFeatureSchema.options.filter(
    (feature) => feature !== firstFeature && feature !== omittedFeature,
  );
  return [firstFeature, ...otherFeatures];
}
