// In core rather than theme, because the server sends these colors to the watch.

/** Reserved for official alerts and the "warnings unavailable" state, in both appearances. */
export const ALERT_COLORS = {
  yellow: { fill: '#FFD93B', content: '#241C00' },
  orange: { fill: '#FF9A2E', content: '#2A1400' },
  red: { fill: '#C5221F', content: '#FFFFFF' },
  statement: { fill: '#59677B', content: '#FFFFFF' },
};

/** The issuer's colors for AQHI 1 to 10, then 10+. */
export const AQHI_COLORS = [
  '#00CCFF',
  '#0099CC',
  '#006699',
  '#FFFF00',
  '#FFCC00',
  '#FF9933',
  '#FF6666',
  '#FF0000',
  '#CC0000',
  '#990000',
  '#660000',
];

/** The same temperature has the same color in every chart and season. Stops are evenly spaced. */
export const TEMPERATURE_RAMP = {
  minC: -35,
  maxC: 35,
  colors: [
    '#8A4FC7',
    '#6F5BD6',
    '#4F6FE0',
    '#3F8BE6',
    '#45A8E8',
    '#55C3E3',
    '#5FC7A8',
    '#A9CF5B',
    '#F2C13D',
    '#F28A30',
    '#DE4536',
  ],
};
