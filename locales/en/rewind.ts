export const rewind = {
  title: 'Radar rewind',
  entry: 'Rewind 48\u00a0h',
  locked: 'See, frame by frame, when a storm passed and where it hit hardest.',
  map: 'Map of past radar',
  age: '{{age}} ago',
  gap: 'No radar recorded',
  stopped: 'No newer radar is available',
  previousFrame: 'Previous frame',
  nextFrame: 'Next frame',
  hourEarlier: { text: '−1\u00a0h', label: 'One hour earlier' },
  hourLater: { text: '+1\u00a0h', label: 'One hour later' },
  unavailable: {
    title: 'Past radar unavailable',
    message: 'An empty map doesn’t mean it was dry.',
  },
  offline: { title: '$t(common.offline)', message: 'Radar comes back when you reconnect.' },
};
