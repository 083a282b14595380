import type { upgrade as english } from '../en/upgrade';

export const upgrade: typeof english = {
  name: 'Nordet Pro',
  summary: 'Plus de lieux, 48\u00a0h de radar et l’historique',
  headline: 'Votre météo, plus en détail',
  staysFree: 'Le radar, les prévisions et les alertes restent gratuits.',
  loadingPrices: 'Chargement des prix',
  pricesUnavailable: 'Les prix sont indisponibles',
  pricesUnavailableMessage: 'La boutique ne répond pas. Vérifiez votre connexion et réessayez.',
  plansLabel: 'Forfaits',
  savings: '−{{savingsPct}}\u00a0%',
  plans: {
    yearly: {
      name: 'Annuel',
      period: 'par année',
      terms: '{{price}} par année, renouvelé jusqu’à annulation.',
    },
    monthly: {
      name: 'Mensuel',
      period: 'par mois',
      terms: '{{price}} par mois, renouvelé jusqu’à annulation.',
    },
  },
  features: {
    places: { headline: 'Surveillez jusqu’à 10\u00a0lieux', label: '10 lieux plutôt que 3' },
    interests: {
      headline: 'Surveillez ce qui compte à\u00a0chaque endroit',
      label: 'Des intérêts pour chaque lieu',
    },
    brief: {
      headline: 'Commencez la journée par\u00a0un\u00a0résumé',
      label: 'Un résumé chaque matin',
    },
    rewind: {
      headline: 'Revoyez 48\u00a0heures de\u00a0radar',
      label: '48 heures de radar à revoir',
    },
    history: {
      headline: 'Retrouvez 30\u00a0jours d’alertes',
      label: '30 jours d’alertes et de feux de forêt',
    },
    compass: {
      headline: 'Pointez votre téléphone vers\u00a0l’orage',
      label: 'Boussole des orages',
    },
    watch: {
      headline: 'Voyez venir les orages à\u00a0votre\u00a0poignet',
      label: 'Les orages sur votre montre',
    },
  },
};
