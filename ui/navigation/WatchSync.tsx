import { useWatchSync } from '../../state/watch/useWatchSync';

/** A component of its own, so that a change of places does not render the navigator again. */
export function WatchSync(): null {
  useWatchSync();
  return null;
}
