export const upgrade = {
  name: 'Nordet Pro',
  summary: 'More places, radar rewind and history',
  headline: 'See more of your weather',
  staysFree: 'Radar, forecasts and warnings stay free.',
  loadingPrices: 'Loading prices',
  pricesUnavailable: 'Prices are unavailable',
  pricesUnavailableMessage: 'The store isn’t answering. Check your connection and try again.',
  plansLabel: 'Plans',
  savings: 'Save {{savingsPct}}%',
  plans: {
    yearly: {
      name: 'Yearly',
      period: 'per year',
      terms: '{{price}} a year. Renews until you cancel.',
    },
    monthly: {
      name: 'Monthly',
      period: 'per month',
      terms: '{{price}} a month. Renews until you cancel.',
    },
  },
  features: {
    places: {
      headline: 'Keep an eye on up\u00a0to\u00a010\u00a0places',
      label: '10 places instead of 3',
    },
    interests: {
      headline: 'Watch for what matters at\u00a0each\u00a0place',
      label: 'Separate interests for each place',
    },
    brief: {
      headline: 'Start the day with one\u00a0morning\u00a0brief',
      label: 'One morning brief',
    },
    rewind: {
      headline: 'Rewind the radar by\u00a048\u00a0hours',
      label: '48 hours of radar rewind',
    },
    history: {
      headline: 'Look back on 30\u00a0days of\u00a0alerts',
      label: '30 days of alerts and wildfires',
    },
    compass: { headline: 'Point your phone at\u00a0the\u00a0storm', label: 'Storm Compass' },
    watch: {
      headline: 'See storms coming from\u00a0your\u00a0wrist',
      label: 'Storms on your watch face',
    },
  },
};
