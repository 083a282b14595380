import type { today as english } from '../en/today';

export const today: typeof english = {
  recenter: 'Recentrer la carte',
  useLocation: 'Utiliser votre position',
  lastFrames: 'Dernières images reçues',
  summary: {
    place: 'Carte météo\u00a0: {{place}} et les environs.',
    national: 'Carte météo du Canada.',
    storms_one: '1 cellule orageuse à proximité.',
    storms_other: '{{count}} cellules orageuses à proximité.',
    wildfires_one: '1 feu de forêt à proximité.',
    wildfires_other: '{{count}} feux de forêt à proximité.',
    hint: 'Ouvrez Couches de la carte pour la liste.',
  },
  offline: {
    message: 'Le radar reviendra avec la connexion.',
    observed: 'Observé {{time}}',
  },
  layers: {
    title: 'Couches de la carte',
    names: {
      warnings: 'Zones d’alerte',
      wildfires: 'Feux de forêt',
      storms: 'Cellules orageuses',
      lightning: 'Foudre',
    },
    updated: '{{label}} · Actualisé {{time}}',
    stale: 'Périmé · Actualisé {{time}}',
    unavailable: 'Indisponible pour le moment',
    notCovered: 'Aucune couverture dans ce secteur',
    needsPlace: 'Choisissez d’abord un lieu',
    problem_one: '{{name}}\u00a0: mise à jour impossible',
    problem_other: '{{count}} couches non mises à jour',
  },
};
