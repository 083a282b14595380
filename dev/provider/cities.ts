export const BRANDON = { lat: 49.85, lon: -99.95 };
export const EDMONTON = { lat: 53.55, lon: -113.49 };
export const KELOWNA = { lat: 49.89, lon: -119.5 };
export const OTTAWA = { lat: 45.42, lon: -75.7 };
export const ST_JOHNS = { lat: 47.56, lon: -52.71 };
export const TORONTO = { lat: 43.65, lon: -79.38 };
export const VANCOUVER = { lat: 49.28, lon: -123.12 };
export const WINNIPEG = { lat: 49.9, lon: -97.14 };
