export const map = {
  attribution: '© OpenStreetMap',
  loadFailed: 'The map couldn’t load.',
  warningArea: 'Map of the area under this alert',
  radarEstimateAt: 'Radar estimate · {{time}}',
};
