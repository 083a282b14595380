import type { history as english } from '../en/history';

export const history: typeof english = {
  title: 'Historique',
  entry: '30 jours d’alertes et de feux',
  locked:
    'Consultez 30\u00a0jours d’alertes officielles et de feux de forêt à proximité, même pour un lieu enregistré aujourd’hui.',
  period: '30 derniers jours',
  alertCount_one: '{{count}}\u00a0alerte',
  alertCount_other: '{{count}}\u00a0alertes',
  fireCount_one: '{{count}}\u00a0feu de forêt',
  fireCount_other: '{{count}}\u00a0feux de forêt',
  overview: '30 jours',
  alertDays_one: 'Une alerte était en vigueur pendant {{count}} des 30 derniers jours.',
  alertDays_other: 'Des alertes étaient en vigueur pendant {{count}} des 30 derniers jours.',
  wildfireLegend: 'Mise à jour sur un feu de forêt',
  unrecorded: 'Données incomplètes ({{dates}})\u00a0: des alertes ou des feux peuvent manquer.',
  dateRange: 'du {{start}} au {{end}}',
  timeRange: '{{start}} à {{end}}',
  timeRangeAcrossDays: '{{start}} – {{end}}',
  since: 'Début\u00a0: {{start}}',
  wildfire: 'Feu à {{position}}',
  firstReported: 'Premier signalement',
  fireEnded: 'N’est plus répertorié',
  fireEndedMessage: 'Voici le dernier rapport officiel sur ce feu.',
  updated: 'Mis à jour {{time}}',
  empty: {
    title: '30 jours de calme',
    message:
      'Aucune alerte n’a visé ce lieu et aucun feu de forêt n’a été signalé à moins de 100\u00a0km.',
  },
  emptyIncomplete: {
    title: 'Rien d’enregistré',
    message: 'Les données sont incomplètes\u00a0: il a pu y avoir des alertes ou des feux.',
  },
  failed: {
    title: 'Impossible de charger l’historique',
    message: 'Le service ne répond pas pour le moment.',
  },
  updateFailed: 'Impossible d’actualiser l’historique',
  offlineMessage: 'L’historique s’affichera au retour de la connexion.',
};
