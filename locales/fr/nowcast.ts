import type { nowcast as english } from '../en/nowcast';

export const nowcast: typeof english = {
  generated: 'Calculée {{time}}',
  loading: 'Chargement de la prochaine heure',
  precipitation: {
    rain: { light: 'Faible pluie', moderate: 'Pluie', heavy: 'Forte pluie' },
    snow: { light: 'Faible neige', moderate: 'Neige', heavy: 'Forte neige' },
    mix: {
      light: 'Faible pluie mêlée de neige',
      moderate: 'Pluie mêlée de neige',
      heavy: 'Forte pluie mêlée de neige',
    },
    freezingRain: {
      light: 'Faible pluie verglaçante',
      moderate: 'Pluie verglaçante',
      heavy: 'Forte pluie verglaçante',
    },
    unknown: {
      light: 'Faibles précipitations',
      moderate: 'Précipitations',
      heavy: 'Fortes précipitations',
    },
  },
  sentences: {
    dry: 'Temps sec pour l’heure à venir',
    incomplete: 'Le radar ne couvre pas toute l’heure à venir',
    outdated: 'Radar trop ancien pour une estimation',
    starting: '{{precipitation}} dans ~{{minutes}}\u00a0min',
    stopping: '{{precipitation}} cessant dans ~{{minutes}}\u00a0min',
    continuing: '{{precipitation}} pour l’heure à venir',
    continuingAtLeast: '{{precipitation}} pendant au moins {{minutes}}\u00a0min',
    intermittent: '{{precipitation}} par moments dans l’heure à venir',
    intermittentLater: '{{precipitation}} par moments, débutant dans ~{{minutes}}\u00a0min',
  },
  unavailable: 'Aucune estimation pour l’heure à venir',
  uncertain: 'De la pluie ou de la neige reste possible.',
  notCovered: {
    title: 'Aucune couverture radar ici',
    message: 'Impossible d’estimer l’heure à venir.',
  },
  officialHours: {
    issued: 'Prévisions émises {{time}}',
    unavailable: 'Les prévisions horaires officielles sont aussi indisponibles.',
  },
};
