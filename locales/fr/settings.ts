import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  groups: { personal: 'Pour vous', display: 'Affichage', about: 'À propos' },
  saveFailed: 'Ce réglage n’a pas pu être enregistré. Il durera jusqu’à la fermeture de Nordet.',
  language: 'Langue',
  languages: { system: 'Système', en: 'English', fr: 'Français' },
  systemLanguageHint: 'Comme votre téléphone',
  theme: 'Thème',
  themes: { system: 'Auto', light: 'Clair', dark: 'Sombre' },
  sources: {
    title: 'Sources des données',
    status: 'État',
    summary: {
      loading: 'Vérification…',
      ok: 'Tout est à jour',
      degraded: 'Des données sont en retard ou indisponibles',
      offline: 'Vous êtes hors ligne',
      unreachable: 'Le serveur de Nordet est injoignable',
    },
    unknown: 'Impossible de savoir si les données sont à jour.',
    states: { fresh: 'À jour', stale: 'Périmé', unavailable: 'Indisponible' },
    updated: 'Mis à jour il y a {{age}}',
    justUpdated: 'Mis à jour à l’instant',
    neverUpdated: 'Aucune donnée reçue',
    feeds: {
      warnings: 'Alertes',
      alertStream: 'Alertes urgentes et de tsunami',
      weather: 'Prévisions',
      aqhi: 'Qualité de l’air',
      radar: 'Radar',
      nowcast: 'Estimation de l’heure à venir',
      storms: 'Cellules orageuses',
      lightning: 'Foudre',
      wildfires: 'Feux de forêt',
    },
  },
  creditGroups: {
    data: 'Météo et feux de forêt',
    map: 'Carte et noms de lieux',
    design: 'Icônes, police et logiciels',
  },
  credits: {
    eccc: {
      title: 'Source des données\u00a0: Environnement et Changement climatique Canada',
      detail:
        'Alertes, prévisions, qualité de l’air, radar et foudre, selon la licence d’utilisation finale de ses serveurs de données. Nordet tire de ce radar ses propres estimations et cellules orageuses.',
    },
    ciffc: {
      title: 'Centre interservices des feux de forêt du Canada',
      detail: 'Feux de forêt actifs',
    },
    nrcan: {
      title: 'Ressources naturelles Canada',
      detail:
        'Données de relève sur les feux. Contient de l’information visée par la Licence du gouvernement ouvert – Canada.',
    },
    openStreetMap: {
      title: '© les contributeurs d’OpenStreetMap',
      detail:
        'Côtes, lacs, frontières et fuseaux horaires, par geo-maps et timezone-boundary-builder. Offerts sous licence Open Database (ODbL 1.0).',
    },
    geoNames: {
      title: 'GeoNames',
      detail: 'Noms et positions des localités. CC BY 4.0, données modifiées.',
    },
    naturalEarth: {
      title: 'Réalisé avec Natural Earth',
      detail: 'Routes, rivières et provinces. Domaine public.',
    },
    meteocons: {
      title: 'Meteocons',
      detail: '© 2020–2021 Bas Milius. Licence MIT, icônes modifiées.',
    },
    ionicons: { title: 'Ionicons', detail: '© Ionic. Licence MIT.' },
    figtree: {
      title: 'Figtree',
      detail: '© 2022 The Figtree Project Authors. Licence SIL Open Font 1.1.',
    },
    mapLibre: {
      title: 'MapLibre Native',
      detail: '© les contributeurs de MapLibre. Licence BSD à 2 clauses.',
    },
  },
  privacy: {
    title: 'Confidentialité',
    summary: 'Aucune publicité. Aucun\u00a0pistage.',
    neverSold: 'Vos données ne sont jamais vendues.',
    topics: {
      location: {
        title: 'Votre position exacte reste sur ce téléphone',
        text: 'Pour obtenir la météo et les alertes, Nordet n’envoie qu’une zone d’environ 1\u00a0km de côté.',
      },
      places: {
        title: 'Lieux enregistrés',
        text: 'Sans compte, votre liste reste sur ce téléphone. Si vous vous connectez, les coordonnées de vos lieux sont conservées avec votre compte pour vous envoyer leurs alertes.',
      },
      search: {
        title: 'Vos recherches restent privées',
        text: 'Les noms de lieux et la carte sont intégrés à l’application. Ce que vous cherchez n’est jamais envoyé.',
      },
      analytics: {
        title: 'Des statistiques seulement avec votre accord',
        text: 'Les statistiques d’utilisation, achats compris, sont désactivées tant que vous ne les activez pas.',
      },
    },
  },
  about: {
    title: 'À propos de Nordet',
    version: 'Version {{version}}',
    tagline:
      'Radar, prévisions et alertes pour le Canada. Nordet doit son nom au vent du nord-est.',
    emergencyAdvice:
      'L’information peut être en retard ou incomplète. Gardez les alertes d’urgence de votre téléphone activées et suivez les consignes des autorités locales.',
    licenses: 'Sources et licences',
    independence: 'Nordet n’est ni affilié au gouvernement du Canada ni approuvé par celui-ci.',
  },
  notFound: {
    title: 'Cette page n’existe pas',
    message: 'Le lien n’est peut-être plus valide.',
    action: 'Aller à Aujourd’hui',
  },
};
