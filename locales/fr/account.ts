import type { account as english } from '../en/account';

export const account: typeof english = {
  title: 'Compte',
  signedOut: 'Aucune session ouverte',
  sessionLost: 'Votre session a pris fin. Les notifications d’alerte sont désactivées.',
  tiers: { free: 'Compte gratuit', pro: 'Compte Nordet Pro' },
  sync: {
    done: 'Tout est synchronisé',
    running: 'Synchronisation…',
    failed: 'Synchronisation impossible',
    failedMessage:
      'Vos modifications sont conservées sur ce téléphone. Les notifications en tiendront compte après la synchronisation.',
    offlineMessage:
      'Vos modifications sont conservées sur ce téléphone et seront synchronisées au retour de la connexion.',
    retry: 'Synchroniser de nouveau',
  },
  subscription: {
    title: 'Abonnement',
    plans: {
      free: 'Forfait gratuit',
      pro: 'Nordet Pro',
      monthly: 'Nordet Pro, mensuel',
      yearly: 'Nordet Pro, annuel',
    },
    manage: 'Gérer l’abonnement',
    stores: {
      'app-store': 'Modifier ou annuler dans l’App\u00a0Store',
      'google-play': 'Modifier ou annuler sur Google\u00a0Play',
    },
    phases: {
      none: 'Découvrez Nordet Pro',
      renewing: 'Renouvellement le {{day}} {{year}}',
      renewalDue: 'Renouvellement à confirmer par la boutique',
      ending: 'Prend fin le {{day}} {{year}}, sans renouvellement',
      grace: 'Problème de paiement. S’il n’est pas réglé, Pro prendra fin le {{day}} {{year}}.',
      expired: 'Nordet Pro a pris fin le {{day}} {{year}}',
    },
  },
  analytics: {
    title: 'Partager des statistiques',
    message: 'Écrans consultés et achats. Jamais votre position.',
  },
  signOut: {
    title: 'Se déconnecter',
    message: 'Arrête les notifications sur ce téléphone',
    done: 'Session fermée. Vos lieux restent sur ce téléphone.',
  },
  deletion: {
    open: 'Supprimer le compte',
    title: 'Supprimer votre compte?',
    data: {
      title: 'C’est définitif',
      message:
        'Tout ce que nous conservons à votre sujet est effacé immédiatement, et les notifications cessent sur tous vos téléphones.',
    },
    places: {
      title: 'Vos lieux restent sur ce téléphone',
      message: 'Le radar, les prévisions et les alertes restent offerts dans l’application.',
    },
    billing: {
      title: 'Votre abonnement n’est pas annulé',
      message: 'Annulez Nordet Pro dans votre boutique d’applications pour éviter d’autres frais.',
    },
    confirm: 'Supprimer mon compte',
    cancel: 'Garder mon compte',
    failed: 'Votre compte n’a pas été supprimé. {{reason}}',
    signedOut: 'Votre session avait déjà pris fin. Reconnectez-vous pour supprimer votre compte.',
    done: 'Compte supprimé. Vos lieux restent sur ce téléphone.',
  },
  readOnly: {
    label: 'Lecture seule',
    title_one: '{{count}} lieu en lecture seule',
    title_other: '{{count}} lieux en lecture seule',
    message:
      'Ce lieu dépasse votre limite de {{limit}}. Il n’est pas modifiable et n’envoie aucune notification.',
    advice: {
      free: 'Seuls les {{limit}}\u00a0premiers envoient des notifications. Réorganisez ou raccourcissez la liste, ou passez à Nordet Pro.',
      pro: 'Seuls les {{limit}}\u00a0premiers envoient des notifications. Réorganisez ou raccourcissez la liste.',
    },
  },
  legal: {
    terms: 'Conditions',
    privacy: 'Confidentialité',
    openFailed: 'Impossible d’ouvrir cette page.',
  },
  errors: {
    INVALID_CODE: 'Ce code est incorrect. Vérifiez le dernier courriel reçu et réessayez.',
    CODE_EXPIRED: 'Ce code a expiré ou a été essayé trop souvent. Demandez-en un nouveau.',
    MAIL_UNAVAILABLE: 'Impossible d’envoyer le courriel. Réessayez dans quelques minutes.',
    RATE_LIMITED: 'Trop de tentatives. Réessayez dans {{delay}}.',
    NETWORK: 'Impossible de joindre Nordet. Vérifiez votre connexion et réessayez.',
    TIMEOUT: 'Nordet tarde à répondre. Réessayez.',
    server: 'Un problème est survenu de notre côté. Réessayez.',
    storage: 'Impossible d’enregistrer sur ce téléphone. Libérez de l’espace et réessayez.',
  },
};
