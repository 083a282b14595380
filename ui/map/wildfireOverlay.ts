import { wildfireStageSchema, type Wildfire } from '@nordet/core/wildfires/wildfire';
import type { Feature } from 'geojson';

import { MAP_ICON_SCALE, type MapIconName } from '../../services/map/mapIcons';
import type { MapOverlay, OverlayLayer } from '../../services/map/mapRenderer';
import { MARKER_COLORS } from '../../theme/markerColors';
import { buildGeoJsonSource, buildPointFeature } from './geoJson';
import { ANCHOR_IDS } from './mapStyle';

const SOURCE_ID = 'wildfires';
const CLUSTER_OPTIONS = { cluster: true, clusterRadius: 44, clusterMaxZoom: 6 };
const MIN_MARKER_SCALE = 0.65;
const SCALE_PER_TENFOLD_AREA = 0.09;

const LAYERS: OverlayLayer[] = [
  {
    beforeId: ANCHOR_IDS.wildfires,
    isPressable: true,
    specification: {
      id: 'wildfire-marker',
      type: 'symbol',
      source: SOURCE_ID,
      filter: ['has', 'wildfireId'],
      layout: {
        'icon-image': ['get', 'icon'],
        'icon-size': ['get', 'iconSize'],
        'icon-allow-overlap': true,
        'symbol-sort-key': ['get', 'sortKey'],
      },
    },
  },
  {
    beforeId: ANCHOR_IDS.wildfires,
    isPressable: true,
    specification: {
      id: 'wildfire-cluster',
      type: 'symbol',
      source: SOURCE_ID,
      filter: ['has', 'point_count'],
      layout: {
        'icon-image': 'fire-cluster',
        'icon-size': 1.35 * MAP_ICON_SCALE,
        'icon-allow-overlap': true,
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': ['Figtree-SemiBold'],
        'text-size': 11,
        'text-offset': [0.6, 0],
        'text-allow-overlap': true,
      },
      paint: { 'text-color': MARKER_COLORS.halo },
    },
  },
];

function buildWildfireFeature(wildfire: Wildfire): Feature {
  const { id, stage, hectares } = wildfire;
  const icon: MapIconName = `fire-${stage}`;
  const scale = MIN_MARKER_SCALE + SCALE_PER_TENFOLD_AREA * Math.log10(Math.max(1, hectares ?? 1));
  return buildPointFeature(wildfire, {
    wildfireId: id,
    icon,
    iconSize: scale * MAP_ICON_SCALE,
    // The highest key is drawn on top, and the first stage is "out-of-control".
    sortKey: -wildfireStageSchema.options.indexOf(stage),
  });
}

export function buildWildfireOverlay(wildfires: Wildfire[]): MapOverlay {
  const source = { ...buildGeoJsonSource(wildfires.map(buildWildfireFeature)), ...CLUSTER_OPTIONS };
  return { id: SOURCE_ID, source, layers: LAYERS };
}
