export const account = {
  title: 'Account',
  signedOut: 'You’re signed out',
  sessionLost: 'You were signed out, so warning notifications are off.',
  tiers: { free: 'Free account', pro: 'Nordet Pro account' },
  sync: {
    done: 'All synced',
    running: 'Syncing…',
    failed: 'Couldn’t sync your account',
    failedMessage:
      'Your changes are safe on this phone. Notifications won’t reflect them until they sync.',
    offlineMessage: 'Your changes are safe on this phone and will sync when you’re back online.',
    retry: 'Try syncing again',
  },
  subscription: {
    title: 'Subscription',
    plans: {
      free: 'Free plan',
      pro: 'Nordet Pro',
      monthly: 'Nordet Pro, monthly',
      yearly: 'Nordet Pro, yearly',
    },
    manage: 'Manage subscription',
    stores: {
      'app-store': 'Change or cancel in the App\u00a0Store',
      'google-play': 'Change or cancel on Google\u00a0Play',
    },
    phases: {
      none: 'See what Nordet Pro adds',
      renewing: 'Renews {{day}}, {{year}}',
      renewalDue: 'Waiting for the store to confirm your renewal',
      ending: 'Ends {{day}}, {{year}} and won’t renew',
      grace: 'Payment problem. Pro ends {{day}}, {{year}} unless it’s fixed.',
      expired: 'Nordet Pro ended {{day}}, {{year}}',
    },
  },
  analytics: {
    title: 'Share usage statistics',
    message: 'Screens viewed and purchases. Never your location.',
  },
  signOut: {
    title: 'Sign out',
    message: 'Stops notifications on this phone',
    done: 'Signed out. Your places are still on this phone.',
  },
  deletion: {
    open: 'Delete account',
    title: 'Delete your account?',
    data: {
      title: 'This can’t be undone',
      message:
        'Everything we store about you is erased right away, and notifications stop on all your phones.',
    },
    places: {
      title: 'Your places stay on this phone',
      message: 'Radar, forecasts and warnings keep working in the app.',
    },
    billing: {
      title: 'Your subscription isn’t cancelled',
      message: 'Cancel Nordet Pro in your store account so you aren’t billed again.',
    },
    confirm: 'Delete my account',
    cancel: 'Keep my account',
    failed: 'Your account wasn’t deleted. {{reason}}',
    signedOut: 'You were already signed out. Sign in again to delete your account.',
    done: 'Account deleted. Your places are still on this phone.',
  },
  readOnly: {
    label: 'Read-only',
    title_one: '{{count}} place is read-only',
    title_other: '{{count}} places are read-only',
    message:
      'This place is past your limit of {{limit}}, so it can’t be edited and sends no notifications.',
    advice: {
      free: 'Only your first {{limit}} send notifications. Reorder or trim your list, or get Nordet\u00a0Pro.',
      pro: 'Only your first {{limit}} send notifications. Reorder or trim your list.',
    },
  },
  legal: {
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    openFailed: 'Couldn’t open this page.',
  },
  errors: {
    INVALID_CODE: 'That code isn’t right. Check the latest email and try again.',
    CODE_EXPIRED: 'This code has expired or was tried too often. Send a new one.',
    MAIL_UNAVAILABLE: 'We couldn’t send the email. Try again in a few minutes.',
    RATE_LIMITED: 'Too many tries. Try again in {{delay}}.',
    NETWORK: 'Can’t reach Nordet. Check your connection and try again.',
    TIMEOUT: 'Nordet is taking too long to answer. Try again.',
    server: 'Something went wrong on our side. Try again.',
    storage: 'Couldn’t save to this phone. Free up some space and try again.',
  },
};
