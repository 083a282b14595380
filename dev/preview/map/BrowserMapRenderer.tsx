import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as BrowserMap, setMaxParallelImageRequests, type MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import {
  NO_PADDING,
  convertToCameraStop,
  useCameraMoves,
  type CameraStop,
} from '../../../services/map/cameraMoves';
import { buildPressBox, getPressableLayerIds } from '../../../services/map/mapPresses';
import {
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapRendererProps,
} from '../../../services/map/mapRenderer';
import { addMapIcons, registerAssetProtocols } from './browserMapAssets';
import { BrowserOverlay, StyledMapContext } from './BrowserOverlay';
import { convertStyle } from './styleConversion';

const ASSET_URLS = registerAssetProtocols();

// A browser opens 6 connections to a host. API requests would time out behind queued tiles.
setMaxParallelImageRequests(4);

function moveCamera(map: BrowserMap, stop: CameraStop, duration: number): void {
  if ('bounds' in stop) {
    // fitBounds adds its padding to the padding that the last move left on the map.
    map.setPadding(NO_PADDING);
    map.fitBounds(stop.bounds, { padding: stop.padding, duration, linear: true });
  } else {
    map.easeTo({ ...stop, duration });
  }
}

/** Draws with maplibre-gl. Its element's data attributes describe the canvas to browser tests. */
export function BrowserMapRenderer(props: MapRendererProps): ReactNode {
  const { buildStyle, overlays, renderOverlays, camera } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [readyMap, setReadyMap] = useState<BrowserMap | null>(null);
  const styledMap = useMemo(
    () => readyMap && { map: readyMap, style: convertStyle(buildStyle(ASSET_URLS)) },
    [readyMap, buildStyle],
  );

  const handleClick = useEffectEvent(({ target, point, lngLat }: MapMouseEvent) => {
    const layers = styledMap ? getPressableLayerIds(overlays) : [];
    props.onPress?.({
      coordinates: { lat: lngLat.lat, lon: lngLat.wrap().lng },
      features: target.queryRenderedFeatures(buildPressBox(point.x, point.y), { layers }),
    });
  });

  const handleMoveEnd = useEffectEvent((map: BrowserMap, isUserInteraction: boolean) => {
    const { lat, lng: lon } = map.getCenter().wrap();
    map.getContainer().dataset.center = `${lat.toFixed(2)},${lon.toFixed(2)}`;
    props.onCameraChange?.({ center: { lat, lon }, zoom: map.getZoom(), isUserInteraction });
  });

  const handleRender = useEffectEvent((map: BrowserMap) => {
    const isLoading = styledMap === null || !map.isStyleLoaded() || !map.areTilesLoaded();
    map.getContainer().dataset.loading = String(isLoading);
    props.onRender?.(isLoading);
  });

  const handleError = useEffectEvent((event: { error: unknown; sourceId?: string }) => {
    if (event.sourceId === undefined) {
      console.warn(event.error);
    } else {
      props.onTileError?.(event.sourceId);
    }
  });

  const handleLoadError = useEffectEvent(() => props.onLoadError());

  const authorizeRequest = useEffectEvent((url: string) => {
    const { tileAuthorization } = props;
    return tileAuthorization && url.includes(tileAuthorization.path)
      ? { url, headers: { Authorization: `Bearer ${tileAuthorization.token}` } }
      : { url };
  });

  const createMap = useEffectEvent((container: HTMLElement) => {
    const map = new BrowserMap({
      container,
      style: convertStyle(buildStyle(ASSET_URLS)),
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM,
      interactive: props.isInteractive,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      transformRequest: (url) => authorizeRequest(url),
    });
    map.touchZoomRotate.disableRotation();
    map.on('click', (event) => handleClick(event));
    map.on('moveend', (event) => handleMoveEnd(map, event.originalEvent !== undefined));
    map.on('render', () => handleRender(map));
    map.on('error', (event) => {
      handleError(event);
      // A failed tile causes no render, so the map would still be reported as loading.
      map.triggerRepaint();
    });
    map.once('style.load', () => {
      addMapIcons(map).then(
        () => setReadyMap(map),
        () => handleLoadError(),
      );
    });
    moveCamera(map, convertToCameraStop(camera), 0);
    return map;
  });

  useEffect(() => {
    const map = containerRef.current && createMap(containerRef.current);
    return () => map?.remove();
  }, []);

  // A layout effect runs before the overlays' effects, which add them to the new style.
  useLayoutEffect(() => {
    styledMap?.map.setStyle(styledMap.style);
  }, [styledMap]);

  useCameraMoves(props, readyMap !== null, (stop, durationMs) => {
    if (readyMap) {
      moveCamera(readyMap, stop, durationMs);
    }
  });

  return (
    <StyledMapContext value={styledMap}>
      <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0 }} />
      {overlays.map((overlay) => (
        <BrowserOverlay key={overlay.id} {...overlay} />
      ))}
      {renderOverlays?.(BrowserOverlay)}
    </StyledMapContext>
  );
}
