import type { compass as english } from '../en/compass';

export const compass: typeof english = {
  title: 'Boussole des orages',
  locked:
    'Voyez la direction, la distance et la trajectoire de chaque orage à moins de 150\u00a0km.',
  points: { N: 'N', NE: 'NE', E: 'E', SE: 'SE', S: 'S', SW: 'SO', W: 'O', NW: 'NO' },
  intensities: { weak: 'Faible', moderate: 'Modéré', strong: 'Fort', veryStrong: 'Très fort' },
  ahead: {
    weak: 'Orage faible devant',
    moderate: 'Orage modéré devant',
    strong: 'Orage fort devant',
    veryStrong: 'Orage très fort devant',
  },
  sides: {
    left: 'Orage à votre gauche',
    right: 'Orage à votre droite',
    behind: 'Orage derrière vous',
  },
  overhead: 'Orage au-dessus de vous',
  stormCount_one: '{{count}} orage à proximité',
  stormCount_other: '{{count}} orages à proximité',
  facing: 'Cap {{degrees}}°\u00a0{{point}}',
  waiting: 'Recherche du nord…',
  radarTime: 'Radar {{time}}',
  distance: '{{distance}}\u00a0km',
  dial: 'Cadran des cellules orageuses énumérées ci-dessous',
  sky: 'Vue du ciel des cellules orageuses énumérées ci-dessous',
  raiseHint: 'Levez le téléphone pour voir l’horizon.',
  lowerHint: 'Tenez le téléphone à plat pour voir le cadran.',
  location: {
    title: 'Repérez les orages autour de\u00a0vous',
    message: 'La boussole a besoin de votre position pour indiquer la direction des orages.',
  },
  openForecast: 'Voir les prévisions',
  noSensor: {
    title: 'Aucune boussole sur ce téléphone',
    message: 'Les directions sont en degrés, dans le sens horaire à partir du nord géographique.',
  },
  inaccurate: {
    title: 'Boussole imprécise',
    message:
      'Éloignez-vous du métal et des aimants, dessinez un huit avec le téléphone, puis tenez-le droit.',
  },
  empty: {
    title: 'Aucun orage à proximité',
    message: 'Le radar n’en détecte aucun à moins de 150\u00a0km',
  },
  unavailable: {
    title: 'Radar indisponible',
    message:
      'Impossible de situer les orages pour le moment. Cela ne signifie pas qu’il n’y en a pas.',
  },
  'not-covered': {
    title: 'Aucune couverture radar\u00a0ici',
    message: 'Impossible de situer les orages sans radar. Suivez les alertes officielles.',
  },
};
