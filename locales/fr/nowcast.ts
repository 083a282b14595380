import type { nowcast as english } from '../en/nowcast';

export const nowcast: typeof english = {
  generated: 'Calculée {{time}}',
  loading: 'Chargement de l’heure à venir',
  unavailable: 'Aucune estimation pour l’heure à venir',
  uncertain: 'Il pourrait quand même pleuvoir ou neiger.',
  notCovered: {
    title: 'Aucune couverture radar ici',
    message: 'Impossible d’estimer l’heure à venir.',
  },
  officialHours: {
    issued: 'Prévisions émises {{time}}',
    unavailable: 'Les prévisions horaires officielles sont aussi indisponibles.',
  },
};
