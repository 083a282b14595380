export const OTTAWA = { lat: 45.4215, lon: -75.6972 };
export const MONTREAL = { lat: 45.5088, lon: -73.5542 };
export const VANCOUVER = { lat: 49.2827, lon: -123.1207 };
export const KELOWNA = { lat: 49.888, lon: -119.496 };
/** Has no radar coverage and no AQHI location. */
export const BAKER_LAKE = { lat: 64.3176, lon: -96.0217 };
export const SEATTLE = { lat: 47.6062, lon: -122.3321 };
export const WINDSOR = { lat: 42.3171, lon: -83.0364 };
