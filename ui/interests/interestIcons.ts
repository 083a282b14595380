import type { Interest, InterestProfile } from '@nordet/core/interests/interest';

import type { IconName } from '../components/Icon';

export const PROFILE_ICONS: Record<InterestProfile, IconName> = {
  parents: 'people',
  drivers: 'car',
  gardeners: 'rose',
  cyclists: 'bicycle',
  seniors: 'walk',
  'outdoor-workers': 'construct',
};

export const INTEREST_ICONS: Record<Interest, IconName> = {
  cold: 'thermometer',
  heat: 'sunny',
  'air-quality': 'leaf',
  'slippery-roads': 'car',
  wind: 'flag',
  'school-drop-off': 'school',
  frost: 'snow',
  precipitation: 'rainy',
};
