import type { interests as english } from '../en/interests';

export const interests: typeof english = {
  title: 'Champs d’intérêt',
  notChosen: 'Choisissez quoi surveiller',
  heading: 'Que faut-il surveiller?',
  introduction:
    'Choisissez un profil pour voir dans Lieux des conseils sur les 24\u00a0prochaines heures. Les alertes officielles, elles, s’affichent toujours.',
  rulesTitle: 'Quand un conseil s’affiche',
  clear: 'Désactiver ce profil',
  locked: 'Prévoyez le gel au chalet ou la pluie au départ pour l’école.',
  place: {
    groupTitle: 'Pour chaque lieu',
    none: 'Ajoutez le gel, le vent et plus',
    paused: 'En pause · {{names}}',
    noPlaces: 'Avec Pro, chaque lieu a ses champs d’intérêt',
    introduction:
      'Choisissez quoi surveiller ici. Les conseils s’affichent dans Lieux et dans votre résumé du matin.',
    introductionWithProfile:
      'Complétez votre profil {{profile}}, pour ce lieu seulement. Les conseils s’affichent dans Lieux et dans votre résumé du matin.',
    fromProfile: 'Profil',
    dropOffTime: 'Heure du départ',
    dropOffHint: 'Dans le fuseau horaire du lieu',
  },
  profiles: {
    parents: 'Parent',
    drivers: 'Automobiliste',
    gardeners: 'Jardinage',
    cyclists: 'Cycliste',
    seniors: 'Personne aînée',
    'outdoor-workers': 'Travail à l’extérieur',
  },
  rules: {
    frost: {
      name: 'Gel',
      threshold:
        'Minimum de {{frostLowC}}° ou moins après une journée à plus de {{frostPreviousHighC}}°',
    },
    heat: { name: 'Chaleur', threshold: '{{heatC}}° ou plus, ou humidex de {{humidex}}' },
    cold: {
      name: 'Froid',
      threshold: 'Température ou refroidissement éolien de {{coldC}} ou moins',
    },
    'air-quality': { name: 'Qualité de l’air', threshold: 'Cote air santé de {{aqhi}} ou plus' },
    wind: {
      name: 'Vent',
      threshold: '{{windKmh}}\u00a0km/h ou plus, ou rafales de {{gustKmh}}\u00a0km/h',
    },
    precipitation: {
      name: 'Précipitations',
      threshold: 'Probabilité de {{popPct}}\u00a0% ou plus d’ici 12\u00a0heures',
    },
    'slippery-roads': {
      name: 'Routes glissantes',
      threshold: 'Neige ou précipitations verglaçantes d’ici 12\u00a0heures',
    },
    'school-drop-off': {
      name: 'Départ pour l’école',
      threshold: 'Précipitations, froid ou air pollué à {{time}} en semaine',
    },
  },
};
