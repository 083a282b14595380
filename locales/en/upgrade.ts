export const upgrade = {
  name: 'Nordet Pro',
  summary: 'More places, radar rewind and history',
  headline: 'See more of your weather',
  subscriberHeadline: 'Thanks for supporting\u00a0Nordet',
  subscribe: 'Subscribe',
  signIn: 'Sign in to subscribe',
  restore: 'Restore purchases',
  restoring: 'Restoring…',
  verifyAgain: 'Check again',
  done: 'Done',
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
      subscribe: 'Subscribe for {{price}} a\u00a0year',
      terms: 'Renews at {{price}} a year until you cancel.',
    },
    monthly: {
      name: 'Monthly',
      period: 'per month',
      subscribe: 'Subscribe for {{price}} a\u00a0month',
      terms: 'Renews at {{price}} a month until you cancel.',
    },
  },
  noRadar: {
    title: 'No radar coverage: {{names}}',
    message: 'Radar rewind, Storm Compass and storms on your watch won’t show anything there.',
  },
  outcomes: {
    subscribed: {
      title: 'Nordet Pro is active',
      message: 'Your purchase is linked to this account.',
    },
    pending: {
      title: 'Your purchase is pending',
      message:
        'The store is waiting for an approval or a payment. Pro starts on its own after that.',
    },
    unverified: {
      title: 'We’re confirming your purchase',
      message:
        'It’s taking longer than usual. No need to buy again: Pro starts as soon as it’s confirmed.',
    },
    cancelled: { title: 'Purchase cancelled', message: 'You weren’t charged.' },
    failed: {
      title: 'The purchase didn’t go through',
      message: 'You’re still on the free plan. Check your connection and payment method.',
    },
    refused: {
      title: 'We couldn’t verify this purchase',
      message:
        'Your plan hasn’t changed. If you were charged, restore purchases later or ask the store for a refund.',
    },
    'already-owned': {
      title: 'Another account has this subscription',
      message: 'Sign out, then sign in with the email you used when you subscribed.',
    },
    'not-found': {
      title: 'No active subscription found',
      message: 'Check that this phone uses the store account you subscribed with.',
    },
    'restore-cancelled': { title: 'Restore cancelled', message: 'Your plan hasn’t changed.' },
    'restore-failed': {
      title: 'Couldn’t restore purchases',
      message: '$t(upgrade.pricesUnavailableMessage)',
    },
  },
  features: {
    places: {
      headline: 'Keep an eye on up\u00a0to\u00a010\u00a0places',
      label: '10 places, each with its own interests',
    },
    interests: {
      headline: 'Watch for what matters at\u00a0each\u00a0place',
      label: 'Separate interests for up to 10 places',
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
