import { TransformRequestManager } from '@maplibre/maplibre-react-native';

import type { TileAuthorization } from './mapRenderer';

/** Applies to every map in the app. Returns the function that removes the header. */
export function addTileAuthorization({ path, token }: TileAuthorization): () => void {
  const headerId = TransformRequestManager.addHeader({
    match: path,
    name: 'Authorization',
    value: `Bearer ${token}`,
  });
  return () => TransformRequestManager.removeHeader(headerId);
}
