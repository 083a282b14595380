import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, ReactNode } from 'react';

export const MIN_MAP_ZOOM = 1;
export const MAX_MAP_ZOOM = 10;

export type MapBounds = [west: number, south: number, east: number, north: number];

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map moves when any value changes. Change `requestId` to repeat a move. */
export type MapCamera = ({ center: Coordinates; zoom: number } | { bounds: MapBounds }) & {
  padding?: MapPadding;
  requestId?: number;
};

export interface GeoJsonSource {
  type: 'geojson';
  data: FeatureCollection;
  cluster?: boolean;
  clusterRadius?: number;
  clusterMaxZoom?: number;
}

interface RasterSource {
  type: 'raster';
  tiles: string[];
  tileSize: number;
  maxzoom: number;
}

export interface OverlayLayer {
  /** The layer of the base style that this one is drawn under. */
  beforeId: string;
  specification: LayerSpecification;
  isPressable?: boolean;
}

/** A source with its layers. Only GeoJSON data and paint properties may change under one `id`. */
export interface MapOverlay {
  id: string;
  source: GeoJsonSource | RasterSource;
  layers: OverlayLayer[];
}

/** Draws one overlay on the map that contains it. Its `key` must be the overlay's `id`. */
export type OverlayComponent = ComponentType<MapOverlay>;

export interface MapAssetUrls {
  basemapUrl: string;
  glyphsUrl: string;
}

export interface MapPress {
  coordinates: Coordinates;
  /** The features of pressable layers at or beside the press. */
  features: Feature[];
}

export interface MapViewport {
  center: Coordinates;
  zoom: number;
  isUserInteraction: boolean;
}

export interface MapEventHandlers {
  onPress?(press: MapPress): void;
  /** Called when a move ends. */
  onCameraChange?(viewport: MapViewport): void;
  /** Called after each drawn frame, with whether tiles in view are still loading. */
  onRender?(isLoading: boolean): void;
  onTileError?(overlayId: string): void;
}

/** Sends `token` as the bearer token of each request whose URL contains `path`. */
export interface TileAuthorization {
  path: string;
  token: string;
}

export interface MapRendererProps extends MapEventHandlers {
  /** The style reloads when this function's identity changes. */
  buildStyle(assetUrls: MapAssetUrls): StyleSpecification;
  overlays: MapOverlay[];
  /** Renders overlays that have their own state, so that they change without the map. */
  renderOverlays?(Overlay: OverlayComponent): ReactNode;
  camera: MapCamera;
  cameraDurationMs: number;
  isInteractive: boolean;
  tileAuthorization?: TileAuthorization;
  onLoadError(): void;
}

export type MapRenderer = ComponentType<MapRendererProps>;
