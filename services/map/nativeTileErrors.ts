import { LogManager } from '@maplibre/maplibre-react-native';

// MapLibre Native reports a failed tile only in its log.
const TILE_ERROR_PATTERN = /Failed to load tile \S+ for source ([\w-]+)/;

type TileErrorListener = (sourceId: string) => void;

// LogManager has one handler for every map in the app.
const listeners = new Set<TileErrorListener>();

/** Returns true for a tile error, which keeps it out of the console. */
function handleLog({ message }: { message: string }): boolean {
  const sourceId = TILE_ERROR_PATTERN.exec(message)?.[1];
  if (sourceId === undefined) {
    return false;
  }
  listeners.forEach((listener) => listener(sourceId));
  return true;
}

export function subscribeToTileErrors(listener: TileErrorListener): () => void {
  LogManager.onLog(handleLog);
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
