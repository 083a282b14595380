export const places = {
  add: 'Add a place',
  switcher: {
    title: 'Choose a place',
    locating: 'Locating…',
    change: '{{name}}. Change place',
    location: {
      loading: 'Finding your location…',
      undetermined: 'Allow location to see the weather around you',
      denied: 'Turn on location in system settings',
      unavailable: 'Couldn’t find your location. Try again',
      'outside-canada': 'You’re outside Canada',
    },
  },
};
