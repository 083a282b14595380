/** Markers are drawn over radar, so they keep their colors in both appearances. */
export const MARKER_COLORS = {
  halo: '#FFFFFF',
  outline: '#0D2446',
  position: '#0F6A96',
  noCoverage: '#808896',
  storm: '#4B2FA3',
  lightning: '#FFF3A8',
  fire: {
    'out-of-control': '#C93A12',
    'being-held': '#F7B267',
    'under-control': '#4F7A63',
    cluster: '#63291A',
  },
};
