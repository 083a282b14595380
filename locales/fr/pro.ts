import type { pro as english } from '../en/pro';

export const pro: typeof english = {
  badge: 'Pro',
  locked: 'Inclus dans Nordet Pro',
  unlock: 'Passer à Nordet Pro',
};
