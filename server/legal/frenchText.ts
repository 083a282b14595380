import type { ENGLISH_TEXT } from './englishText';

export const FRENCH_TEXT: typeof ENGLISH_TEXT = {
  languageName: 'Français',
  contact: 'Questions ou demandes\u00a0:',
  disclaimer: 'Nordet ne remplace pas les alertes d’urgence officielles.',
  pages: {
    privacy: {
      title: 'Politique de confidentialité',
      summary: 'Aucune publicité. Aucun pistage. Vos données ne sont jamais vendues.',
      sections: [
        {
          heading: 'Votre position',
          text: 'Votre position exacte reste sur votre téléphone. Pour obtenir la météo et les alertes, l’application n’envoie qu’une zone approximative d’environ 1\u00a0km, que nous ne conservons pas. Vos recherches ne quittent jamais votre téléphone.',
        },
        {
          heading: 'Si vous créez un compte',
          text: 'Nous conservons votre adresse courriel, votre langue, vos champs d’intérêt, vos réglages de notification ainsi que le nom et les coordonnées de vos lieux, pour les synchroniser et vous envoyer leurs alertes. Nous gardons aussi les jetons de notification de vos téléphones et un relevé des notifications envoyées.',
        },
        {
          heading: 'Si vous vous abonnez',
          text: 'Apple ou Google traite votre paiement. Nous conservons votre forfait, sa date d’échéance et l’identifiant de transaction de la boutique. Nous ne voyons jamais votre carte.',
        },
        {
          heading: 'Statistiques d’utilisation',
          text: 'Les statistiques, achats compris, sont désactivées tant que vous ne les activez pas dans Compte. Elles ne vont qu’à notre serveur, ne contiennent aucun lieu et sont conservées 90\u00a0jours. Si vous les désactivez, elles sont supprimées.',
        },
        {
          heading: 'Qui d’autre traite vos données',
          text: 'Nos fournisseurs d’hébergement et de courriel ne traitent les données que pour faire fonctionner Nordet. Apple ou Google achemine vos notifications. Pour limiter les abus, nous conservons pendant environ un jour, sous une forme brouillée, l’adresse courriel et l’adresse IP qui ont servi à demander un code.',
        },
        {
          heading: 'Vos choix',
          text: 'Vous pouvez utiliser Nordet sans compte et supprimer votre compte en tout temps, dans l’application ou sur ce site. Écrivez-nous pour obtenir une copie de vos données ou les corriger.',
        },
      ],
    },
    terms: {
      title: 'Conditions d’utilisation',
      summary: 'Ce que vous pouvez attendre de Nordet et ce que nous attendons de vous.',
      sections: [
        {
          heading: 'Nordet n’est pas un service d’urgence',
          text: 'Les prévisions, les alertes et les notifications peuvent être en retard, erronées ou absentes. Gardez les alertes d’urgence de votre téléphone activées et suivez les consignes des autorités locales.',
        },
        {
          heading: 'Données officielles et estimations',
          text: 'Les renseignements marqués «\u00a0Officiel\u00a0» proviennent d’organismes publics, qui ne cautionnent pas Nordet. Ceux marqués «\u00a0Estimation\u00a0» sont les nôtres, calculés à partir du radar. Nordet ne couvre que le Canada.',
        },
        {
          heading: 'Votre compte',
          text: 'Utilisez une adresse courriel qui vous appartient et gardez vos codes pour vous. Nous pouvons fermer un compte qui sert à perturber le service ou à nuire à autrui.',
        },
        {
          heading: 'Nordet Pro',
          text: 'Apple ou Google facture votre abonnement chaque mois ou chaque année, au prix affiché à l’achat. Il se renouvelle jusqu’à ce que vous l’annuliez dans la boutique, au moins 24\u00a0heures avant la période suivante. La boutique gère les remboursements.',
        },
        {
          heading: 'Notre responsabilité',
          text: 'Nordet est fourni tel quel, dans la mesure permise par la loi. Rien dans ces conditions ne limite vos droits en vertu des lois sur la protection du consommateur de votre province ou territoire.',
        },
      ],
    },
    'account-deletion': {
      title: 'Supprimer votre compte',
      summary:
        'Faites-le ici, ou touchez votre adresse courriel dans les Réglages de l’application.',
      sections: [
        {
          heading: 'Ce qui est supprimé',
          text: 'Votre adresse courriel, vos lieux synchronisés, vos réglages, le relevé de vos notifications et vos statistiques sont supprimés immédiatement, et les notifications cessent. Les lieux enregistrés sur votre téléphone y restent.',
        },
        {
          heading: 'Si vous avez Nordet Pro',
          text: 'Supprimer votre compte n’annule pas votre abonnement. Annulez-le dans l’App\u00a0Store ou sur Google\u00a0Play pour éviter d’autres frais.',
        },
      ],
    },
  },
  deletionForm: {
    emailHeading: 'Confirmez votre identité',
    emailText:
      'Entrez l’adresse courriel de votre compte. Nous vous enverrons un code de 6\u00a0chiffres.',
    emailLabel: 'Courriel',
    sendCode: 'Envoyer un code',
    codeHeading: 'Vérifiez vos courriels',
    codeText: 'La suppression est définitive. Pour continuer, entrez le code envoyé à',
    codeLabel: 'Code de 6\u00a0chiffres',
    confirm: 'Supprimer définitivement',
    restart: 'Obtenir un nouveau code',
    deleted: {
      heading: 'Votre compte a été supprimé',
      text: 'Nous ne détenons plus aucune donnée à votre sujet et vous ne recevrez plus de notifications.',
    },
    notFound: {
      heading: 'Il n’y a rien à supprimer',
      text: 'Aucun compte Nordet n’utilise cette adresse courriel.',
    },
    errors: {
      email: 'Entrez une adresse comme vous@exemple.com.',
      code: 'Ce code est incorrect ou expiré.',
      rateLimited: 'Trop de tentatives. Revenez plus tard.',
      unavailable:
        'Un problème est survenu de notre côté et rien n’a été supprimé. Réessayez sous peu.',
    },
  },
};
