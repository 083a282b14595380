import type { Locale } from '@nordet/core/locale/locale';

import type { settings } from '../../locales/en/settings';

export interface Credit {
  name: keyof typeof settings.credits;
  /** The licence, or the publisher's site if it states none. */
  url: string | Record<Locale, string>;
}

export const CREDITS: Record<keyof typeof settings.creditGroups, Credit[]> = {
  data: [
    {
      name: 'eccc',
      url: {
        en: 'https://eccc-msc.github.io/open-data/licence/readme_en/',
        fr: 'https://eccc-msc.github.io/open-data/licence/readme_fr/',
      },
    },
    { name: 'ciffc', url: 'https://ciffc.ca' },
    {
      name: 'nrcan',
      url: {
        en: 'https://open.canada.ca/en/open-government-licence-canada',
        fr: 'https://ouvert.canada.ca/fr/licence-du-gouvernement-ouvert-canada',
      },
    },
  ],
  map: [
    { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { name: 'geoNames', url: 'https://creativecommons.org/licenses/by/4.0/' },
    { name: 'naturalEarth', url: 'https://www.naturalearthdata.com/about/terms-of-use/' },
  ],
  design: [
    { name: 'meteocons', url: 'https://github.com/basmilius/weather-icons' },
    { name: 'ionicons', url: 'https://github.com/ionic-team/ionicons' },
    { name: 'figtree', url: 'https://github.com/erikdkennedy/figtree' },
    { name: 'mapLibre', url: 'https://github.com/maplibre/maplibre-native' },
  ],
};
