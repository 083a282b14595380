export const compass = {
  title: 'Storm Compass',
  locked: 'See every storm within 150\u00a0km, how far it is and whether it’s coming your way.',
  points: { N: 'N', NE: 'NE', E: 'E', SE: 'SE', S: 'S', SW: 'SW', W: 'W', NW: 'NW' },
  intensities: { weak: 'Weak', moderate: 'Moderate', strong: 'Strong', veryStrong: 'Very strong' },
  ahead: {
    weak: 'Weak storm ahead',
    moderate: 'Moderate storm ahead',
    strong: 'Strong storm ahead',
    veryStrong: 'Very strong storm ahead',
  },
  sides: { left: 'Storm on your left', right: 'Storm on your right', behind: 'Storm behind you' },
  overhead: 'Storm overhead',
  stormCount_one: '{{count}} storm nearby',
  stormCount_other: '{{count}} storms nearby',
  facing: 'Facing {{degrees}}°\u00a0{{point}}',
  waiting: 'Finding north…',
  radarTime: 'Radar {{time}}',
  distance: '{{distance}}\u00a0km',
  dial: 'Compass dial of the storm cells listed below',
  sky: 'Sky view of the storm cells listed below',
  raiseHint: 'Raise your phone to see the storms in the sky.',
  lowerHint: 'Hold your phone flat to see the dial.',
  location: {
    title: 'Find the storms around you',
    message: 'The compass needs your location to point to storms from where you stand.',
  },
  openForecast: 'See the forecast',
  noSensor: {
    title: 'No compass on this phone',
    message: 'Bearings are in degrees, clockwise from true north.',
  },
  inaccurate: {
    title: 'The compass may be inaccurate',
    message:
      'Step away from metal and magnets, move your phone in a figure eight, then hold it straight.',
  },
  empty: {
    title: 'No storm cells nearby',
    message: 'Radar shows none within 150\u00a0km',
  },
  unavailable: {
    title: 'Radar unavailable',
    message: 'Storms can’t be located right now. This doesn’t mean there are none.',
  },
  'not-covered': {
    title: 'No radar coverage here',
    message: 'Storms can’t be located without radar. Follow the official warnings.',
  },
};
