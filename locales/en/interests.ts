export const interests = {
  title: 'Interests',
  notChosen: 'Choose what to watch for',
  heading: 'What matters to you?',
  introduction:
    'Pick a profile, and Places will show tips for the next 24\u00a0hours. Tips aren’t official alerts, which you’ll see whatever you pick.',
  rulesTitle: 'When you’ll see a tip',
  clear: 'Turn off this profile',
  locked: 'Get a heads-up about frost at the cottage or rain at school drop-off.',
  place: {
    groupTitle: 'For each place',
    none: 'Add frost, wind and more',
    paused: 'Paused · {{names}}',
    noPlaces: 'With Pro, each place has its own interests',
    introduction: 'Choose what to watch for here. Tips appear in Places and in your morning brief.',
    introductionWithProfile:
      'Add to your {{profile}} profile, for this place only. Tips appear in Places and in your morning brief.',
    fromProfile: 'Profile',
    dropOffTime: 'Drop-off time',
    dropOffHint: 'In this place’s time zone',
  },
  profiles: {
    parents: 'Parent',
    drivers: 'Driver',
    gardeners: 'Gardener',
    cyclists: 'Cyclist',
    seniors: 'Senior',
    'outdoor-workers': 'Outdoor worker',
  },
  rules: {
    frost: {
      name: 'Frost',
      threshold: 'A low of {{frostLowC}}° or less after a day above\u00a0{{frostPreviousHighC}}°',
    },
    heat: { name: 'Heat', threshold: '{{heatC}}° or more, or a humidex of {{humidex}}' },
    cold: { name: 'Cold', threshold: 'A temperature or wind chill of {{coldC}} or colder' },
    'air-quality': { name: 'Air quality', threshold: 'An AQHI of {{aqhi}} or more' },
    wind: {
      name: 'Wind',
      threshold: '{{windKmh}}\u00a0km/h or more, or gusts of {{gustKmh}}\u00a0km/h',
    },
    precipitation: {
      name: 'Precipitation',
      threshold: 'A {{popPct}}% chance or more within 12\u00a0hours',
    },
    'slippery-roads': {
      name: 'Slippery roads',
      threshold: 'Snow or freezing precipitation within 12\u00a0hours',
    },
    'school-drop-off': {
      name: 'School drop-off',
      threshold: 'Precipitation, cold or poor air at {{time}} on a weekday',
    },
  },
};
