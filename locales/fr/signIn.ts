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
      'Recevez les alertes de vos lieux et retrouvez-les sur tous vos téléphones. C’est gratuit et sans mot de passe.',
    label: 'Courriel',
    placeholder: 'vous@exemple.com',
    invalid: 'Entrez une adresse comme vous@exemple.com.',
    submit: 'Envoyer un code',
    note: 'Première visite? Vous créez ainsi votre compte et acceptez les conditions d’utilisation. Vos lieux y seront enregistrés.',
  },
  code: {
    title: 'Vérifiez vos courriels',
    sentTo: 'Nous avons envoyé un code à {{length}}\u00a0chiffres à',
    resentTo: 'Nous avons envoyé un nouveau code à {{length}}\u00a0chiffres à',
    lifetime: 'Il est valide {{minutes}}\u00a0minutes.',
    label: 'Code à {{length}}\u00a0chiffres',
    resend: 'Envoyer un nouveau code',
    resendIn: 'Envoyer un nouveau code dans {{time}}',
    changeEmail: 'Utiliser une autre adresse',
  },
};
