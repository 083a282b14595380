export const pro = {
  badge: 'Pro',
  locked: 'Part of Nordet Pro',
  unlock: 'Unlock with Nordet Pro',
};
