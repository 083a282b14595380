import type { upgrade as english } from '../en/upgrade';

export const upgrade: typeof english = {
  name: 'Nordet Pro',
  summary: 'Plus de lieux, 48\u00a0h de radar et l’historique',
  headline: 'Allez plus loin avec\u00a0votre\u00a0météo',
  subscriberHeadline: 'Merci de soutenir\u00a0Nordet',
  subscribe: 'S’abonner',
  signIn: 'Se connecter pour s’abonner',
  restore: 'Restaurer les achats',
  restoring: 'Restauration…',
  verifyAgain: 'Vérifier de nouveau',
  done: 'Terminé',
  staysFree: 'Radar, prévisions et alertes restent gratuits.',
  loadingPrices: 'Chargement des prix',
  pricesUnavailable: 'Prix indisponibles',
  pricesUnavailableMessage: 'La boutique ne répond pas. Vérifiez votre connexion et réessayez.',
  plansLabel: 'Forfaits',
  savings: '−{{savingsPct}}\u00a0%',
  plans: {
    yearly: {
      name: 'Annuel',
      period: 'par an',
      subscribe: 'S’abonner pour {{price}} par\u00a0an',
      terms: 'Renouvelé à {{price}} par an, sauf annulation.',
    },
    monthly: {
      name: 'Mensuel',
      period: 'par mois',
      subscribe: 'S’abonner pour {{price}} par\u00a0mois',
      terms: 'Renouvelé à {{price}} par mois, sauf annulation.',
    },
  },
  noRadar: {
    title: 'Aucune couverture radar\u00a0: {{names}}',
    message:
      'Impossible d’y revoir le radar ou d’y suivre les orages avec la boussole ou la montre.',
  },
  outcomes: {
    subscribed: { title: 'Nordet Pro est activé', message: 'Votre achat est lié à ce compte.' },
    pending: {
      title: 'Votre achat est en attente',
      message:
        'La boutique attend une approbation ou un paiement. Pro s’activera ensuite automatiquement.',
    },
    unverified: {
      title: 'Nous confirmons votre achat',
      message:
        'C’est plus long que d’habitude. Inutile d’acheter de nouveau\u00a0: Pro s’activera dès la confirmation.',
    },
    cancelled: { title: 'Achat annulé', message: 'Rien ne vous a été facturé.' },
    failed: {
      title: 'L’achat a échoué',
      message:
        'Vous gardez le forfait gratuit. Vérifiez votre connexion et votre mode de paiement.',
    },
    refused: {
      title: 'Impossible de valider cet achat',
      message:
        'Votre forfait n’a pas changé. Si l’achat a été facturé, restaurez-le plus tard ou demandez un remboursement à la boutique.',
    },
    'already-owned': {
      title: 'Cet abonnement est lié à un autre compte',
      message: 'Déconnectez-vous, puis connectez-vous avec le courriel utilisé pour l’abonnement.',
    },
    'not-found': {
      title: 'Aucun abonnement actif',
      message: 'Vérifiez que ce téléphone utilise le compte de boutique qui a servi à l’achat.',
    },
    'restore-cancelled': {
      title: 'Restauration annulée',
      message: 'Votre forfait n’a pas changé.',
    },
    'restore-failed': {
      title: 'Impossible de restaurer les achats',
      message: '$t(upgrade.pricesUnavailableMessage)',
    },
  },
  features: {
    places: {
      headline: 'Surveillez jusqu’à 10\u00a0lieux',
      label: '10 lieux, conseils sur mesure',
    },
    interests: {
      headline: 'Surveillez ce qui compte à\u00a0chaque endroit',
      label: 'Conseils adaptés à 10 lieux',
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
      label: '30 jours d’alertes et de feux',
    },
    compass: {
      headline: 'Pointez votre téléphone vers\u00a0l’orage',
      label: 'Boussole des orages',
    },
    watch: {
      headline: 'Voyez venir l’orage sur\u00a0votre\u00a0montre',
      label: 'Les orages sur votre montre',
    },
  },
};
