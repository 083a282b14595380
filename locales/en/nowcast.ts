export const nowcast = {
  generated: 'Generated {{time}}',
  loading: 'Loading the next hour',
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
