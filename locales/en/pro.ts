export const pro = {
  badge: 'Pro',
  locked: 'Part of Nordet Pro',
  unlock: 'Unlock with Nordet Pro',
  missingPlace: {
    title: 'This place isn’t saved',
    message: 'It may have been deleted on another phone.',
    action: 'Go to Places',
  },
};
