import type { map as english } from '../en/map';

export const map: typeof english = {
  attribution: '© OpenStreetMap',
  loadFailed: 'Impossible de charger la carte.',
  warningArea: 'Carte de la zone visée par cette alerte',
  radarEstimateAt: 'Estimation radar · {{time}}',
  timeline: {
    label: 'Heure du radar',
    play: 'Animer le radar',
    pause: 'Mettre le radar en pause',
    start: '−{{minutes}}\u00a0min',
    now: 'Maintenant',
    end: '+60\u00a0min',
    observed: 'Radar observé',
    estimated: 'Radar estimé',
    loading: 'Chargement…',
    loadingEstimate: 'Estimation en cours…',
    failed: 'Échec du chargement',
  },
  unavailable: {
    title: 'Radar indisponible',
    message: 'Une carte vide ne signifie pas que le temps est sec.',
  },
  legend: {
    title: 'Légende',
    rain: 'Pluie',
    snow: 'Neige',
    mix: 'Mixte',
    mixInFull: 'Précipitations mixtes ou verglaçantes',
    light: 'Faible',
    heavy: 'Forte',
    precipitation: 'Précipitations',
    noCoverage: 'Aucune couverture radar',
    stormCell: 'Cellule orageuse',
    stormPath: 'Position estimée dans {{minutes}}\u00a0min',
    lightning: 'Foudre détectée, plus pâle avec le temps',
    wildfires: {
      'out-of-control': 'Feu hors de contrôle',
      'being-held': 'Feu contenu',
      'under-control': 'Feu maîtrisé',
    },
  },
};
