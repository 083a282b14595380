import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { findShapeAtPoint } from '@nordet/core/warnings/warningShapes';
import { expect, it } from 'vitest';

import { buildLightningOverlay } from '../../../ui/map/lightningOverlay';
import { buildMapStyle } from '../../../ui/map/mapStyle';
import { buildPositionOverlay } from '../../../ui/map/positionOverlay';
import { buildCoverageOverlay, buildFrameOverlay } from '../../../ui/map/radarOverlays';
import { buildStormOverlay } from '../../../ui/map/stormOverlay';
import { buildWarningOverlay } from '../../../ui/map/warningOverlay';
import { buildWildfireOverlay } from '../../../ui/map/wildfireOverlay';
import { buildLightningCell, buildStormCell, buildWildfire } from '../../builders/hazards';
import { MONTREAL, OTTAWA } from '../../builders/points';
import { buildObservedFrames } from '../../builders/radarFrames';
import { buildWarning } from '../../builders/warning';
import { TEST_NOW_MS } from '../../support/fakeClock';

const ASSET_URLS = {
  basemapUrl: 'pmtiles://basemap',
  glyphsUrl: 'file:///{fontstack}/{range}.pbf',
};
const BASE_STYLE = buildMapStyle(ASSET_URLS, 'light', 'en');
const [FRAME] = buildObservedFrames(1);
const ADVISORY = buildWarning({
  id: 'advisory',
  code: 'FGA',
  type: 'advisory',
  event: 'fog advisory',
  severityColour: 'yellow',
});

const OVERLAYS = {
  coverage: buildCoverageOverlay(FRAME),
  radar: buildFrameOverlay(FRAME, true),
  warnings: buildWarningOverlay([buildWarning()]),
  lightning: buildLightningOverlay([buildLightningCell()], TEST_NOW_MS),
  storms: buildStormOverlay([buildStormCell()]),
  wildfires: buildWildfireOverlay([buildWildfire()]),
  position: buildPositionOverlay(OTTAWA),
};

function listProperty({ source }, name) {
  return source.data.features.map((feature) => feature.properties[name]);
}

it('makes a valid style with every overlay', () => {
  const overlays = Object.values(OVERLAYS);
  const sources = Object.fromEntries(overlays.map(({ id, source }) => [id, source]));
  const layers = overlays.flatMap((overlay) => overlay.layers.map((layer) => layer.specification));

  const errors = validateStyleMin({
    ...BASE_STYLE,
    sources: { ...BASE_STYLE.sources, ...sources },
    layers: [...BASE_STYLE.layers, ...layers],
  });

  expect(errors).toEqual([]);
});

it('draws radar between warning fills and outlines, and markers above labels', () => {
  const { coverage, radar, warnings, lightning, storms, wildfires, position } = OVERLAYS;
  const expectedIds = [
    ...[coverage, warnings, radar].map((overlay) => overlay.layers[0].beforeId),
    warnings.layers.at(-1).beforeId,
    'basemap-place-large-name',
    ...[lightning, storms, wildfires, position].map((overlay) => overlay.layers[0].beforeId),
  ];

  const layerIds = BASE_STYLE.layers.map(({ id }) => id);

  expect(layerIds.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
});

it('gives a frame a new source when its tile URL changes', () => {
  const revisedFrame = { ...FRAME, tileTemplate: `${FRAME.tileTemplate}?revision=2` };

  expect(buildFrameOverlay(revisedFrame, true).id).not.toBe(OVERLAYS.radar.id);
});

it('draws the most severe warning last', () => {
  const overlay = buildWarningOverlay([buildWarning({ severityColour: 'red' }), ADVISORY]);

  expect(listProperty(overlay, 'color')).toEqual(['#FFD93B', '#C5221F']);
});

it('finds the most severe of the warnings at a point', () => {
  const shapes = [ADVISORY, buildWarning({ id: 'thunderstorm' })];

  expect(findShapeAtPoint(shapes, OTTAWA)?.id).toBe('thunderstorm');
});

it('finds no warning outside every area', () => {
  expect(findShapeAtPoint([ADVISORY], MONTREAL)).toBeNull();
});

it('draws no path for a cell whose motion is unknown', () => {
  const overlay = buildStormOverlay([buildStormCell({ motionDeg: null, track: [] })]);

  expect(listProperty(overlay, 'part')).toEqual(['cell']);
});

it('draws a larger marker for a larger fire', () => {
  const fires = [null, 5000].map((hectares) => buildWildfire({ hectares }));

  const [unknownSize, largeSize] = listProperty(buildWildfireOverlay(fires), 'iconSize');

  expect(largeSize).toBeGreaterThan(unknownSize);
});

// maplibre-react-native's MLRNStyleFactory.kt reads this property only as an array, and throws.
it('sets no numeric icon-padding on an overlay', () => {
  const paddings = Object.values(OVERLAYS)
    .flatMap((overlay) => overlay.layers)
    .map(({ specification }) => specification.layout?.['icon-padding']);

  expect(paddings).not.toContainEqual(expect.any(Number));
});
