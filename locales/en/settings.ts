export const settings = {
  groups: { personal: 'For you', display: 'Display', about: 'About' },
  saveFailed: 'Couldn’t save this setting. It will last until you close Nordet.',
  language: 'Language',
  languages: { system: 'System', en: 'English', fr: 'Français' },
  systemLanguageHint: 'Same as your phone',
  theme: 'Theme',
  themes: { system: 'Auto', light: 'Light', dark: 'Dark' },
  sources: {
    title: 'Data sources',
    status: 'Status',
    summary: {
      loading: 'Checking…',
      ok: 'All up to date',
      degraded: 'Some data is delayed or unavailable',
      offline: 'You’re offline',
      unreachable: 'Can’t reach Nordet’s server',
    },
    unknown: 'We can’t tell how recent the data is right now.',
    states: { fresh: 'Up to date', stale: 'Stale', unavailable: 'Unavailable' },
    updated: 'Updated {{age}} ago',
    justUpdated: 'Updated just now',
    neverUpdated: 'No data received',
    feeds: {
      warnings: 'Warnings',
      alertStream: 'Urgent and tsunami alerts',
      weather: 'Forecasts',
      aqhi: 'Air quality',
      radar: 'Radar',
      nowcast: 'Next-hour estimate',
      storms: 'Storm cells',
      lightning: 'Lightning',
      wildfires: 'Wildfires',
    },
  },
  creditGroups: {
    data: 'Weather and wildfires',
    map: 'Map and place names',
    design: 'Icons, type and software',
  },
  credits: {
    eccc: {
      title: 'Data Source: Environment and Climate Change Canada',
      detail:
        'Warnings, forecasts, air quality, radar and lightning, under its Data Servers End-use Licence. Next-hour estimates and storm cells are Nordet’s own, made from this radar.',
    },
    ciffc: { title: 'Canadian Interagency Forest Fire Centre', detail: 'Active wildfires' },
    nrcan: {
      title: 'Natural Resources Canada',
      detail:
        'Backup wildfire data. Contains information licensed under the Open Government Licence – Canada.',
    },
    openStreetMap: {
      title: '© OpenStreetMap contributors',
      detail:
        'Coasts, lakes, borders and time zones, through geo-maps and timezone-boundary-builder. Available under the Open Database License (ODbL 1.0).',
    },
    geoNames: { title: 'GeoNames', detail: 'Town names and positions. CC BY 4.0, modified.' },
    naturalEarth: {
      title: 'Made with Natural Earth',
      detail: 'Roads, rivers and provinces. Public domain.',
    },
    meteocons: { title: 'Meteocons', detail: '© 2020–2021 Bas Milius. MIT License, modified.' },
    ionicons: { title: 'Ionicons', detail: '© Ionic. MIT License.' },
    figtree: {
      title: 'Figtree',
      detail: '© 2022 The Figtree Project Authors. SIL Open Font License 1.1.',
    },
    mapLibre: {
      title: 'MapLibre Native',
      detail: '© MapLibre contributors. BSD 2-Clause License.',
    },
  },
  privacy: {
    title: 'Privacy',
    summary: 'No ads. No tracking.',
    neverSold: 'Your data is never sold.',
    topics: {
      location: {
        title: 'Your precise location stays on this phone',
        text: 'To get weather and warnings, Nordet sends only an approximate area, about 1\u00a0km across.',
      },
      places: {
        title: 'Saved places',
        text: 'Without an account, your list stays on this phone. If you sign in, the coordinates of your saved places are stored with your account so we can send you their warnings.',
      },
      search: {
        title: 'Searches stay private',
        text: 'Place names and the map are built into the app. What you search for is never sent.',
      },
      analytics: {
        title: 'Analytics only if you agree',
        text: 'Usage statistics, including purchases, are off unless you turn them on.',
      },
    },
  },
  about: {
    title: 'About Nordet',
    version: 'Version {{version}}',
    tagline: 'Radar, forecasts and warnings for Canada, named after the northeast wind.',
    emergencyAdvice:
      'Information can be late or missing. Keep your phone’s emergency alerts on and follow the instructions of local authorities.',
    licenses: 'Sources and licences',
    independence: 'Nordet is not affiliated with or endorsed by the Government of Canada.',
  },
  notFound: {
    title: 'This page doesn’t exist',
    message: 'The link may be out of date.',
    action: 'Go to Today',
  },
};
