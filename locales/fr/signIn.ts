import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  submit: 'Se connecter',
  invitation: {
    title: 'Connectez-vous pour recevoir les alertes',
    message: 'C’est gratuit. Un courriel suffit.',
  },
  email: {
    title: 'Connexion à Nordet',
    message:
      'Recevez les alertes pour vos lieux et retrouvez votre liste sur tous vos téléphones. C’est gratuit et sans mot de passe.',
    label: 'Courriel',
    placeholder: 'vous@exemple.com',
    invalid: 'Entrez une adresse comme vous@exemple.com.',
    submit: 'Envoyer un code',
    note: 'Première visite? Nous créerons votre compte et y conserverons vos lieux. En vous connectant, vous acceptez les conditions d’utilisation.',
  },
  code: {
    title: 'Vérifiez vos courriels',
    sentTo: 'Nous avons envoyé un code de {{length}}\u00a0chiffres à',
    resentTo: 'Nous avons envoyé un nouveau code de {{length}}\u00a0chiffres à',
    lifetime: 'Il est valide {{minutes}}\u00a0minutes.',
    label: 'Code de {{length}}\u00a0chiffres',
    resend: 'Envoyer un nouveau code',
    resendIn: 'Envoyer un nouveau code dans {{time}}',
    changeEmail: 'Utiliser une autre adresse',
  },
};
