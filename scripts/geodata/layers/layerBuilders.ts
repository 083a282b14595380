import { buildPlaceLabels } from '../labels/placeLabels';
import { buildRegionLabels } from '../labels/regionLabels';
import { buildWaterLabels } from '../labels/waterLabels';
import { buildInternationalBorder, buildProvinceAndStateBorders } from './borders';
import { buildCanadianLand, buildForeignLand } from './land';
import type { LayerFeature } from './layerFeature';
import { buildRivers } from './rivers';
import { buildRoads } from './roads';
import { buildUrbanAreas } from './urbanAreas';
import { buildWater } from './water';

/** The builder of each source layer that ui/map/basemapLayers.ts draws. */
export const LAYER_BUILDERS: Record<string, () => LayerFeature[] | Promise<LayerFeature[]>> = {
  land: buildForeignLand,
  land_canada: buildCanadianLand,
  urban: buildUrbanAreas,
  water: buildWater,
  river: buildRivers,
  road: buildRoads,
  admin1: buildProvinceAndStateBorders,
  border: buildInternationalBorder,
  water_label: buildWaterLabels,
  region_label: buildRegionLabels,
  place: buildPlaceLabels,
};
