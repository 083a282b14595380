export const today = {
  recenter: 'Recentre the map',
  useLocation: 'Use your location',
  lastFrames: 'Last images received',
  summary: {
    place: 'Weather map around {{place}}.',
    national: 'Weather map of Canada.',
    storms_one: '1 storm cell nearby.',
    storms_other: '{{count}} storm cells nearby.',
    wildfires_one: '1 wildfire nearby.',
    wildfires_other: '{{count}} wildfires nearby.',
    hint: 'Open Map layers for the list.',
  },
  offline: {
    message: 'Radar comes back when you reconnect.',
    observed: 'Observed {{time}}',
  },
  layers: {
    title: 'Map layers',
    names: {
      warnings: 'Warning areas',
      wildfires: 'Wildfires',
      storms: 'Storm cells',
      lightning: 'Lightning',
    },
    updated: '{{label}} · Updated {{time}}',
    stale: 'Stale · Last updated {{time}}',
    unavailable: 'Unavailable right now',
    notCovered: 'Not covered in this area',
    needsPlace: 'Choose a place first',
    problem_one: '{{name}} not updating',
    problem_other: '{{count}} layers not updating',
  },
};
