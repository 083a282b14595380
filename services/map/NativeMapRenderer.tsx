import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as MapView,
  RasterSource,
  type CameraRef,
  type MapRef,
  type PressEvent,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';

import { convertToCameraStop, useCameraMoves } from './cameraMoves';
import { loadMapAssetUrls } from './deviceMapAssets';
import { MAP_ICONS } from './mapIcons';
import { buildPressBox, getPressableLayerIds } from './mapPresses';
import {
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapAssetUrls,
  type MapOverlay,
  type MapRendererProps,
} from './mapRenderer';
import { addTileAuthorization } from './nativeTileAuthorization';
import { subscribeToTileErrors } from './nativeTileErrors';

const ICON_IMAGES = Object.fromEntries(
  Object.entries(MAP_ICONS).map(([name, source]) => [name, { source, sdf: false }]),
);

// Memoized, because GeoJSONSource serializes its data on every render.
const NativeOverlay = memo(function NativeOverlay({ id, source, layers }: MapOverlay): ReactNode {
  const children = layers.map(({ specification, beforeId }) => (
    <Layer key={specification.id} {...specification} beforeId={beforeId} />
  ));
  if (source.type === 'raster') {
    const { tiles, tileSize, maxzoom } = source;
    return (
      <RasterSource id={id} tiles={tiles} tileSize={tileSize} maxzoom={maxzoom}>
        {children}
      </RasterSource>
    );
  }
  return (
    <GeoJSONSource
      id={id}
      data={source.data}
      cluster={source.cluster}
      clusterRadius={source.clusterRadius}
      clusterMaxZoom={source.clusterMaxZoom}
    >
      {children}
    </GeoJSONSource>
  );
});

function NativeMap({
  assetUrls,
  buildStyle,
  overlays,
  renderOverlays,
  camera,
  cameraDurationMs,
  isInteractive,
  onPress,
  onCameraChange,
  onRender,
  onTileError,
  onLoadError,
}: MapRendererProps & { assetUrls: MapAssetUrls }): ReactNode {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => convertToCameraStop(camera));
  const [isMapReady, setIsMapReady] = useState(false);
  const mapStyle = useMemo(() => JSON.stringify(buildStyle(assetUrls)), [buildStyle, assetUrls]);

  useCameraMoves({ camera, cameraDurationMs }, isMapReady, (stop, duration) => {
    void cameraRef.current?.setStop({ ...stop, duration, easing: 'ease' });
  });
  useEffect(() => onTileError && subscribeToTileErrors(onTileError), [onTileError]);

  async function handlePress({ lngLat: [lon, lat], point: [x, y] }: PressEvent): Promise<void> {
    const layers = getPressableLayerIds(overlays);
    // An empty `layers` would query every layer.
    const features =
      layers.length > 0
        ? await mapRef.current?.queryRenderedFeatures(buildPressBox(x, y), { layers })
        : [];
    onPress?.({ coordinates: { lat, lon }, features: features ?? [] });
  }

  function handleRegionChange({ center, zoom, userInteraction }: ViewStateChangeEvent): void {
    const [lon, lat] = center;
    onCameraChange?.({ center: { lat, lon }, zoom, isUserInteraction: userInteraction });
  }

  return (
    <MapView
      ref={mapRef}
      testID="map"
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onPress={({ nativeEvent }) => void handlePress(nativeEvent)}
      onRegionDidChange={({ nativeEvent }) => handleRegionChange(nativeEvent)}
      onDidFailLoadingMap={() => onLoadError()}
      onDidFinishLoadingStyle={() => setIsMapReady(true)}
      onDidFinishRenderingFrame={() => onRender?.(true)}
      onDidFinishRenderingFrameFully={() => onRender?.(false)}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_MAP_ZOOM}
        maxZoom={MAX_MAP_ZOOM}
      />
      <Images images={ICON_IMAGES} />
      {overlays.map((overlay) => (
        <NativeOverlay key={overlay.id} {...overlay} />
      ))}
      {renderOverlays?.(NativeOverlay)}
    </MapView>
  );
}

export function NativeMapRenderer(props: MapRendererProps): ReactNode {
  const { onLoadError, tileAuthorization } = props;
  const [assetUrls, setAssetUrls] = useState<MapAssetUrls | null>(null);
  useEffect(() => {
    loadMapAssetUrls().then(setAssetUrls, onLoadError);
  }, [onLoadError]);
  useEffect(
    () => tileAuthorization && addTileAuthorization(tileAuthorization),
    [tileAuthorization],
  );
  return assetUrls && <NativeMap {...props} assetUrls={assetUrls} />;
}
