export const search = {
  label: 'Search for a place',
  placeholder: 'City or town',
  clear: 'Clear search',
  headings: {
    default: 'Suggestions',
    exact: 'Communities',
    partial: 'Communities',
    none: 'Did you mean',
  },
  notFound: 'We couldn’t find “{{query}}”',
  distance: '{{distance}}\u00a0km',
  saved: 'Saved',
  dropPin: 'Drop a pin on the map',
  dropPinHint: 'For a cottage, a field or a job site',
  pin: {
    hint: 'Drag or tap the map to place the pin',
    mapLabel: 'Map with the pin at its centre',
    communityDistance: '{{province}} · {{distance}}\u00a0km from the pin',
    outsideCanada: 'This pin is outside Canada',
    save: 'Save place',
    syncNote: 'Kept on this phone. Syncing a pin needs a free account.',
  },
};
