export const notifications = {
  title: 'Notifications',
  off: 'Notifications are off',
  more: 'More',
  summary: {
    loading: 'Checking…',
    'signed-out': 'Sign in to get them. It’s free.',
    undetermined: 'Turn them on to hear about warnings.',
    denied: 'Enable in system settings.',
    failed: 'Couldn’t connect this phone.',
    on_zero: 'No places selected',
    on_one: 'On for {{count}} place',
    on_other: 'On for {{count}} places',
  },
  signedOut: {
    title: 'Know when a warning is issued',
    message: 'With a free account, Nordet watches your saved places, even when the app is closed.',
    quietHours: 'Quiet hours, if you want them',
    privacy: 'No password, no tracking',
    privacyMessage: 'Notifications use your saved places, never your phone’s location.',
  },
  undetermined: {
    title: 'Get warnings on this phone',
    message: 'Nordet needs your permission to tell you when a warning covers a saved place.',
    action: 'Turn on notifications',
  },
  denied: {
    title: 'Warnings can’t reach this phone',
    message: 'Notifications for Nordet are turned off.',
    action: 'Open system settings',
  },
  failed: {
    title: 'Notifications may not arrive',
    message: 'We couldn’t connect this phone. Check your connection and try again.',
  },
  places: {
    title: 'Warnings for',
    toggle: 'Warnings for {{name}}',
    readOnly: 'Read-only: past your limit of {{limit}}',
    empty: 'Save a place to be notified of its warnings.',
  },
  quietHours: {
    title: 'Quiet hours',
    message: 'Holds most alerts for later',
    from: 'From',
    to: 'to',
    start: 'Start of quiet hours',
    end: 'End of quiet hours',
    emptyRange: 'The start and end are the same, so no alert will wait.',
    override:
      'Tornado, severe thunderstorm, hurricane and tsunami warnings come through anyway. Your phone’s own settings still apply.',
  },
  test: {
    title: 'Send a test notification',
    idle: 'Check that warnings reach this phone',
    pending: 'Sending…',
    success: 'Sent. It should arrive in a few seconds.',
    error: 'Not sent. {{reason}}',
    noToken: 'This phone couldn’t reach its notification service.',
    needsPermission: 'Available once notifications are on',
  },
  channels: {
    critical: {
      name: 'Critical warnings',
      description: 'Tornado, severe thunderstorm, hurricane and tsunami warnings',
    },
    warnings: {
      name: 'Other weather alerts',
      description: 'Warnings, watches, advisories and statements for your saved places',
    },
    brief: { name: 'Morning brief', description: 'One daily summary of your saved places' },
  },
};
