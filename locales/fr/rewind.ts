import type { rewind as english } from '../en/rewind';

export const rewind: typeof english = {
  title: 'Revoir le radar',
  entry: 'Revoir 48\u00a0h',
  locked: 'Découvrez, image par image, quand un orage est passé et où il a frappé le plus fort.',
  map: 'Carte du radar des dernières heures',
  age: 'Il y a {{age}}',
  gap: 'Aucune image radar',
  stopped: 'Aucune image plus récente',
  previousFrame: 'Image précédente',
  nextFrame: 'Image suivante',
  hourEarlier: { text: '−1\u00a0h', label: 'Une heure plus tôt' },
  hourLater: { text: '+1\u00a0h', label: 'Une heure plus tard' },
  unavailable: {
    title: 'Images radar indisponibles',
    message: 'Une carte vide ne signifie pas que le temps était sec.',
  },
  offline: {
    title: '$t(common.offline)',
    message: 'Le radar s’affichera au retour de la connexion.',
  },
};
