import { findShapeAtPoint } from '@nordet/core/warnings/warningShapes';
import { useState, type ReactNode } from 'react';

import type { Translator } from '../../locales/translator';
import type { MapPress } from '../../services/map/mapRenderer';
import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { listNearbyHazards, type HazardLayers } from '../../state/radar/useHazardLayers';
import type { LiveRadar } from '../../state/radar/useLiveRadar';
import { useTranslator } from '../../state/settings/preferences';
import {
  findPressedHazard,
  isClusterPressed,
  type HazardSelection,
} from '../hazards/hazardSelection';
import { HazardSheet } from '../hazards/HazardSheet';
import { RadarMap } from '../map/RadarMap';
import type { PlaceCamera } from '../map/usePlaceCamera';
import { openWarning } from '../warnings/openWarning';
import { useTodayOverlays } from './useTodayOverlays';

interface TodayMapProps {
  place: SelectablePlace | null;
  radar: LiveRadar;
  layers: HazardLayers;
  placeCamera: PlaceCamera;
}

/** Names only the hazards that exist: a count of zero could come from a failed feed. */
function describeMap(place: SelectablePlace | null, layers: HazardLayers, t: Translator): string {
  if (place === null) {
    return t('today.summary.national');
  }
  const { storms, wildfires } = listNearbyHazards(layers, place.point);
  const sentences = [
    t('today.summary.place', { place: place.name }),
    storms.length > 0 && t('today.summary.storms', { count: storms.length }),
    wildfires.length > 0 && t('today.summary.wildfires', { count: wildfires.length }),
    storms.length + wildfires.length > 0 && t('today.summary.hint'),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function TodayMap({ place, radar, layers, placeCamera }: TodayMapProps): ReactNode {
  const t = useTranslator();
  const overlays = useTodayOverlays(layers, place?.point ?? null);
  const [selection, setSelection] = useState<HazardSelection | null>(null);

  function handlePress(press: MapPress): void {
    const { isVisible, items: shapes } = layers.warnings;
    const hazard = findPressedHazard(press, layers);
    const shape = isVisible ? findShapeAtPoint(shapes, press.coordinates) : null;
    if (hazard) {
      setSelection(hazard);
    } else if (isClusterPressed(press)) {
      placeCamera.zoomToPoint(press.coordinates);
    } else if (shape) {
      openWarning(shape.id);
    }
  }

  return (
    <>
      <RadarMap
        playback={radar.playback}
        tileFailures={radar.tileFailures}
        overlays={overlays}
        camera={placeCamera.camera}
        accessibilityLabel={describeMap(place, layers, t)}
        hasAttribution={false}
        onPress={handlePress}
        onCameraChange={placeCamera.handleCameraChange}
      />
      {selection && (
        <HazardSheet
          selection={selection}
          layers={layers}
          place={place}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
