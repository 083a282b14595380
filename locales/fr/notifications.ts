import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  off: 'Notifications désactivées',
  more: 'Autres options',
  summary: {
    loading: 'Vérification…',
    'signed-out': 'Connectez-vous, c’est gratuit.',
    undetermined: 'Activez-les pour recevoir les alertes.',
    denied: 'À activer dans les réglages système.',
    failed: 'Impossible de connecter ce téléphone.',
    on_zero: 'Aucun lieu choisi',
    on_one: 'Activées pour {{count}}\u00a0lieu',
    on_other: 'Activées pour {{count}}\u00a0lieux',
  },
  signedOut: {
    title: 'Les alertes, dès leur émission',
    message:
      'Avec un compte gratuit, Nordet surveille vos lieux enregistrés et vous avise, même quand l’application est fermée.',
    quietHours: 'Des heures calmes, au besoin',
    privacy: 'Ni mot de passe ni pistage',
    privacyMessage:
      'Les notifications utilisent vos lieux enregistrés, jamais la position du téléphone.',
  },
  undetermined: {
    title: 'Recevez les alertes sur ce téléphone',
    message:
      'Nordet a besoin de votre autorisation pour vous aviser quand une alerte touche un de vos lieux.',
    action: 'Activer les notifications',
  },
  denied: {
    title: 'Ce téléphone ne reçoit pas les alertes',
    message: 'Les notifications de Nordet sont désactivées.',
    action: 'Ouvrir les réglages',
  },
  failed: {
    title: 'Vous pourriez manquer des notifications',
    message: 'Impossible de connecter ce téléphone. Vérifiez votre connexion et réessayez.',
  },
  places: {
    title: 'Alertes pour',
    toggle: 'Alertes pour {{name}}',
    readOnly: 'Lecture seule\u00a0: au-delà de votre limite de\u00a0{{limit}}',
    empty: 'Enregistrez un lieu pour recevoir ses alertes.',
  },
  quietHours: {
    title: 'Heures calmes',
    message: 'Reporte la plupart des alertes',
    from: 'De',
    to: 'à',
    start: 'Début des heures calmes',
    end: 'Fin des heures calmes',
    emptyRange: 'Le début et la fin sont identiques\u00a0: aucune alerte ne sera reportée.',
    override:
      'Les avertissements de tornade, d’orages violents, d’ouragan et de tsunami vous parviennent quand même. Les réglages du téléphone s’appliquent toujours.',
  },
  test: {
    title: 'Envoyer une notification d’essai',
    idle: 'Vérifiez que les alertes vous parviennent',
    pending: 'Envoi en cours…',
    success: 'Envoyée. Elle devrait arriver sous peu.',
    error: 'Non envoyée. {{reason}}',
    noToken: 'Ce téléphone n’a pas pu joindre son service de notifications.',
    needsPermission: 'Activez d’abord les notifications',
  },
  channels: {
    critical: {
      name: 'Avertissements critiques',
      description: 'Avertissements de tornade, d’orages violents, d’ouragan et de tsunami',
    },
    warnings: {
      name: 'Autres alertes météo',
      description: 'Avertissements, veilles, avis et bulletins pour vos lieux enregistrés',
    },
    brief: { name: 'Résumé du matin', description: 'Un résumé quotidien de vos lieux enregistrés' },
  },
};
