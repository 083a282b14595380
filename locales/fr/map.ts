import type { map as english } from '../en/map';

export const map: typeof english = {
  attribution: '© OpenStreetMap',
  loadFailed: 'Impossible de charger la carte.',
  warningArea: 'Carte de la zone visée par cette alerte',
  radarEstimateAt: 'Estimation radar · {{time}}',
};
