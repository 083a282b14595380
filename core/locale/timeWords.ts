export const TIME_WORDS = {
  en: {
    yesterday: 'yesterday',
    today: 'today',
    tomorrow: 'tomorrow',
    days: 'days',
    weekdays: {
      short: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
      long: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
    },
    months: {
      short: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
      long: 'January February March April May June July August September October November December'.split(
        ' ',
      ),
    },
  },
  fr: {
    yesterday: 'hier',
    today: 'aujourd’hui',
    tomorrow: 'demain',
    days: 'jours',
    weekdays: {
      short: 'dim. lun. mar. mer. jeu. ven. sam.'.split(' '),
      long: 'dimanche lundi mardi mercredi jeudi vendredi samedi'.split(' '),
    },
    months: {
      short: 'janv. févr. mars avr. mai juin juill. août sept. oct. nov. déc.'.split(' '),
      long: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre'.split(
        ' ',
      ),
    },
  },
};
