import type { Coordinates } from '@nordet/core/geo/coordinates';

export const RADAR_RANGE_KM = 240;

/** The approximate positions of Canada's weather radars. */
export const RADAR_SITES: Coordinates[] = [
  { lat: 49.02, lon: -122.49 }, // Aldergrove
  { lat: 49.53, lon: -123.85 }, // Halfmoon Peak
  { lat: 50.37, lon: -119.06 }, // Silver Star Mountain
  { lat: 53.61, lon: -122.95 }, // Prince George
  { lat: 55.69, lon: -119.23 }, // Spirit River
  { lat: 53.56, lon: -114.14 }, // Carvel
  { lat: 51.21, lon: -113.4 }, // Strathmore
  { lat: 50.31, lon: -110.2 }, // Schuler
  { lat: 56.38, lon: -111.22 }, // Fort McMurray
  { lat: 54.38, lon: -110.06 }, // Cold Lake
  { lat: 52.52, lon: -107.44 }, // Radisson
  { lat: 50.57, lon: -105.18 }, // Bethune
  { lat: 50.55, lon: -101.09 }, // Foxwarren
  { lat: 50.15, lon: -97.78 }, // Woodlands
  { lat: 49.86, lon: -92.8 }, // Dryden
  { lat: 48.6, lon: -89.1 }, // Superior West
  { lat: 47.25, lon: -84.6 }, // Montreal River
  { lat: 49.28, lon: -81.79 }, // Smooth Rock Falls
  { lat: 45.79, lon: -80.53 }, // Britt
  { lat: 43.37, lon: -81.38 }, // Exeter
  { lat: 43.96, lon: -79.57 }, // King City
  { lat: 45.04, lon: -76.12 }, // Franktown
  { lat: 48.55, lon: -77.81 }, // Landrienne
  { lat: 45.71, lon: -73.86 }, // Blainville
  { lat: 46.45, lon: -71.91 }, // Sainte-Françoise
  { lat: 47.98, lon: -71.43 }, // Mont Apica
  { lat: 48.48, lon: -67.6 }, // Val-d’Irène
  { lat: 46.22, lon: -65.7 }, // Chipman
  { lat: 45.1, lon: -63.7 }, // Gore
  { lat: 45.95, lon: -60.21 }, // Marion Bridge
  { lat: 48.93, lon: -57.83 }, // Marble Mountain
  { lat: 47.33, lon: -53.13 }, // Holyrood
];
