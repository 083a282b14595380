export const BASEMAP_SOURCE_ID = 'basemap';

/** The layers of assets/map/basemap.pmtiles. docs/geodata.md lists their properties. */
type SourceLayer =
  | 'land'
  | 'land_canada'
  | 'urban'
  | 'water'
  | 'river'
  | 'road'
  | 'admin1'
  | 'border'
  | 'water_label'
  | 'region_label'
  | 'place';

export function selectSourceLayer(name: SourceLayer): { source: string; 'source-layer': string } {
  return { source: BASEMAP_SOURCE_ID, 'source-layer': name };
}
