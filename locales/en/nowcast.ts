export const nowcast = {
  generated: 'Generated {{time}}',
  loading: 'Loading the next hour',
  precipitation: {
    rain: { light: 'Light rain', moderate: 'Rain', heavy: 'Heavy rain' },
    snow: { light: 'Light snow', moderate: 'Snow', heavy: 'Heavy snow' },
    mix: { light: 'Light rain and snow', moderate: 'Rain and snow', heavy: 'Heavy rain and snow' },
    freezingRain: {
      light: 'Light freezing rain',
      moderate: 'Freezing rain',
      heavy: 'Heavy freezing rain',
    },
    unknown: {
      light: 'Light precipitation',
      moderate: 'Precipitation',
      heavy: 'Heavy precipitation',
    },
  },
  sentences: {
    dry: 'Dry for the next hour',
    incomplete: 'Radar can’t see the whole hour ahead',
    outdated: 'Radar is too old for an estimate',
    starting: '{{precipitation}} starting in ~{{minutes}}\u00a0min',
    stopping: '{{precipitation}} stopping in ~{{minutes}}\u00a0min',
    continuing: '{{precipitation}} for the next hour',
    continuingAtLeast: '{{precipitation}} for at least {{minutes}}\u00a0min',
    intermittent: '{{precipitation}} on and off for the next hour',
    intermittentLater: '{{precipitation}} on and off, starting in ~{{minutes}}\u00a0min',
  },
  unavailable: 'No estimate for the next hour',
  uncertain: 'Rain or snow is still possible.',
  notCovered: {
    title: 'No radar coverage here',
    message: 'The next hour can’t be estimated.',
  },
  officialHours: {
    issued: 'Forecast issued {{time}}',
    unavailable: 'The official hourly forecast is unavailable too.',
  },
};
