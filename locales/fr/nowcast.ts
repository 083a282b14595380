import type { nowcast as english } from '../en/nowcast';

export const nowcast: typeof english = {
  generated: 'Calculée {{time}}',
  loading: 'Chargement de la prochaine heure',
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
