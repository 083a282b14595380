import type { AlertKind } from '../../controls/weatherControls';
import type { Bilingual } from '../wireFormat';

/** The paragraphs of each sample alert. None is an official text. */
export const ALERT_TEXTS: Record<AlertKind, Bilingual<string[]>> = {
  'tornado-warning': {
    en: [
      'A severe thunderstorm that is producing a tornado is moving east at 50 km/h. This is a life-threatening situation.',
      'Take cover now. Go to a basement or to an interior room on the lowest floor, away from windows. Leave vehicles, tents and mobile homes for a solid building.',
    ],
    fr: [
      "Un orage violent qui produit une tornade se déplace vers l'est à 50 km/h. Cette situation met des vies en danger.",
      "Mettez-vous à l'abri immédiatement. Rendez-vous au sous-sol ou dans une pièce intérieure à l'étage le plus bas, loin des fenêtres. Quittez les véhicules, les tentes et les maisons mobiles pour un bâtiment solide.",
    ],
  },
  'thunderstorm-warning': {
    en: [
      'A line of severe thunderstorms is approaching from the west at 60 km/h.',
      'Hazards:\nWind gusts up to 100 km/h.\nHail up to the size of a toonie.\nRainfall of 30 to 50 mm in one hour.',
      'Strong gusts can break branches, bring down power lines and overturn boats. Downpours can flood underpasses and low-lying roads.',
      'Go indoors as soon as you hear thunder, and stay away from windows until the storm has passed.',
    ],
    fr: [
      "Une ligne d'orages violents approche par l'ouest à 60 km/h.",
      "Dangers :\nRafales atteignant 100 km/h.\nGrêle pouvant atteindre la taille d'une pièce de deux dollars.\nDe 30 à 50 mm de pluie en une heure.",
      'Les fortes rafales peuvent casser des branches, faire tomber des lignes électriques et renverser des embarcations. Les pluies torrentielles peuvent inonder les passages inférieurs et les routes basses.',
      "Rentrez dès que vous entendez le tonnerre et restez loin des fenêtres jusqu'à la fin de l'orage.",
    ],
  },
  'thunderstorm-watch': {
    en: [
      'Hot, humid air ahead of a cold front may produce severe thunderstorms with strong gusts, large hail and heavy rain.',
      'Secure loose objects and be ready to go indoors. A warning will be issued if a severe storm develops.',
    ],
    fr: [
      "L'air chaud et humide à l'avant d'un front froid pourrait produire des orages violents accompagnés de fortes rafales, de grosse grêle et de pluie forte.",
      'Rangez les objets non fixés et préparez-vous à rentrer. Un avertissement sera émis si un orage violent se forme.',
    ],
  },
  'heat-warning': {
    en: [
      'Daytime highs near 31 and humidex values near 40 are expected, with little relief at night.',
      'Drink water often, spend time in a cool place and check on older neighbours. Never leave a person or a pet in a parked vehicle.',
    ],
    fr: [
      'On prévoit des maximums de près de 31 et un humidex de près de 40, avec peu de répit la nuit.',
      "Buvez souvent de l'eau, passez du temps au frais et prenez des nouvelles de vos voisins âgés. Ne laissez jamais une personne ou un animal dans un véhicule stationné.",
    ],
  },
  'air-quality-warning': {
    en: [
      'Wildfire smoke is causing very poor air quality and reduced visibility.',
      'Limit your time outdoors and keep windows closed if your home stays cool. Seek medical care for chest pain or difficulty breathing.',
    ],
    fr: [
      "La fumée des feux de forêt cause une très mauvaise qualité de l'air et réduit la visibilité.",
      'Limitez le temps passé dehors et gardez les fenêtres fermées si votre logement reste frais. Consultez un médecin en cas de douleur à la poitrine ou de difficulté à respirer.',
    ],
  },
  'fog-advisory': {
    en: [
      'Dense fog is reducing visibility to near zero in places.',
      'If you drive, slow down and leave more room to stop.',
    ],
    fr: [
      'Un brouillard dense rend la visibilité presque nulle par endroits.',
      'Si vous conduisez, ralentissez et prévoyez une plus grande distance de freinage.',
    ],
  },
  'special-statement': {
    en: [
      'A deepening low may bring westerly gusts of 70 to 90 km/h.',
      'Its track is still uncertain. Warnings may be issued as it approaches.',
    ],
    fr: [
      "Une dépression qui se creuse pourrait donner des rafales d'ouest de 70 à 90 km/h.",
      'Sa trajectoire demeure incertaine. Des avertissements pourraient être émis à son approche.',
    ],
  },
  'snowfall-warning': {
    en: [
      'A winter storm is bringing 25 to 35 cm of snow, at times at a rate of 4 cm an hour. Ice pellets may mix in.',
      'Roads and sidewalks will be hard to use, and blowing snow will reduce visibility. Consider postponing travel.',
    ],
    fr: [
      "Une tempête hivernale laissera de 25 à 35 cm de neige, parfois au rythme de 4 cm à l'heure. Du grésil pourrait s'y mêler.",
      'Les routes et les trottoirs seront difficilement praticables, et la poudrerie réduira la visibilité. Envisagez de reporter vos déplacements.',
    ],
  },
  'freezing-rain-warning': {
    en: [
      'Several hours of freezing rain will leave 10 to 15 mm of ice.',
      'Surfaces will be very slippery. Falling branches may cause long power outages.',
    ],
    fr: [
      'Plusieurs heures de pluie verglaçante laisseront de 10 à 15 mm de verglas.',
      'Les surfaces seront très glissantes. La chute de branches pourrait causer de longues pannes de courant.',
    ],
  },
  'blizzard-warning': {
    en: [
      'Snow and northerly gusts of 90 km/h are reducing visibility to zero.',
      'Do not travel. If you are stranded in a vehicle, stay inside it and call for help.',
    ],
    fr: [
      'La neige et des rafales du nord de 90 km/h rendent la visibilité nulle.',
      "Ne vous déplacez pas. Si votre véhicule est immobilisé, restez à l'intérieur et appelez les secours.",
    ],
  },
  'winter-storm-watch': {
    en: [
      'An approaching storm may bring 20 to 30 cm of snow and strong northeasterly winds.',
      'Plan for difficult travel and possible closures.',
    ],
    fr: [
      'Une tempête qui approche pourrait apporter de 20 à 30 cm de neige et de forts vents du nord-est.',
      'Prévoyez des déplacements difficiles et des fermetures possibles.',
    ],
  },
  'tsunami-warning': {
    en: [
      'A strong offshore earthquake has produced a tsunami. Dangerous waves and currents may continue for many hours.',
      'Move to high ground or inland now. Stay away from beaches and harbours until officials say that it is safe.',
    ],
    fr: [
      'Un fort séisme au large a produit un tsunami. Des vagues et des courants dangereux pourraient persister pendant plusieurs heures.',
      "Gagnez immédiatement un terrain élevé ou l'intérieur des terres. Évitez les plages et les ports jusqu'à nouvel ordre.",
    ],
  },
};
