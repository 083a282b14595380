import { useEffect, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';

// Shorter loads happen at every pan, and naming them would make the label blink.
const SLOW_LOAD_MS = 600;

export function useAreTilesSlow<State extends { areTilesLoading: boolean }>({
  store,
}: {
  store: StoreApi<State>;
}): boolean {
  const areTilesLoading = useStore(store, (state) => state.areTilesLoading);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!areTilesLoading) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [areTilesLoading]);
  return isSlow;
}
