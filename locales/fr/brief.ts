import type { brief as english } from '../en/brief';

export const brief: typeof english = {
  title: 'Résumé du matin',
  groupTitle: 'Chaque jour',
  description: 'Tous vos lieux en une notification',
  locked: 'Un résumé à {{time}}',
  paused: 'En pause jusqu’au renouvellement',
  noPlaces: 'Commence dès qu’un lieu est enregistré',
  time: 'Heure',
  timeHint: 'Même pendant les heures calmes',
  timeLabel: 'Heure du résumé du matin',
  onlyWhenNeeded: 'Seulement au besoin',
  onlyWhenNeededHint: 'Aucun résumé s’il n’y a rien à surveiller',
  preview: 'Aperçu',
  notNeeded: 'Rien à surveiller\u00a0: vous ne recevriez pas de résumé.',
};
