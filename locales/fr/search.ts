import type { search as english } from '../en/search';

export const search: typeof english = {
  label: 'Rechercher un lieu',
  placeholder: 'Ville ou village',
  clear: 'Effacer la recherche',
  headings: {
    default: 'Suggestions',
    exact: 'Localités',
    partial: 'Localités',
    none: 'Vouliez-vous dire',
  },
  notFound: '«\u00a0{{query}}\u00a0» est introuvable',
  noExactMatch: 'Aucun résultat exact pour «\u00a0{{query}}\u00a0»',
  distance: '{{distance}}\u00a0km',
  saved: 'Enregistré',
  dropPin: 'Placer un repère sur la carte',
  dropPinHint: 'Pour un chalet, un champ ou un chantier',
  pin: {
    hint: 'Déplacez ou touchez la carte',
    mapLabel: 'Carte avec le repère en son centre',
    communityDistance: '{{province}} · à {{distance}}\u00a0km du repère',
    outsideCanada: 'Ce repère est hors du Canada',
    save: 'Enregistrer le lieu',
    syncNote: 'Conservé sur ce téléphone. Il faut un compte gratuit pour synchroniser un repère.',
  },
};
