import type { places as english } from '../en/places';

export const places: typeof english = {
  add: 'Ajouter un lieu',
  switcher: {
    title: 'Choisir un lieu',
    locating: 'Localisation…',
    change: '{{name}}. Changer de lieu',
    location: {
      loading: 'Recherche de votre position…',
      undetermined: 'Autorisez la localisation pour voir la météo autour de vous',
      denied: 'Activez la localisation dans les réglages du système',
      unavailable: 'Position introuvable. Réessayer',
      'outside-canada': 'Vous êtes à l’extérieur du Canada',
    },
  },
};
