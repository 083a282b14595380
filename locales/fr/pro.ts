import type { pro as english } from '../en/pro';

export const pro: typeof english = {
  badge: 'Pro',
  locked: 'Inclus dans Nordet Pro',
  unlock: 'Passer à Nordet Pro',
  missingPlace: {
    title: 'Ce lieu n’est pas enregistré',
    message: 'Il a peut-être été supprimé sur un autre téléphone.',
    action: 'Voir mes lieux',
  },
};
