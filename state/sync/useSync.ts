import { MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsForeground } from '../runtime/lifecycle';
import { useRuntime } from '../runtime/runtimeContext';
import type { SyncState } from './syncStore';

const SYNC_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

export function useSync(): SyncState {
  return useStore(useRuntime().syncStore);
}

/** Syncs at launch, after each place edit, on return or reconnection, and on a timer. */
export function useSyncSchedule(): void {
  const { syncStore, placesStore } = useRuntime();
  const requestSync = useStore(syncStore, (state) => state.requestSync);
  const hasFailed = useStore(syncStore, (state) => state.hasFailed);
  const isForeground = useIsForeground();

  useEffect(() => {
    function requestSyncIf(condition: boolean): void {
      if (condition) {
        void requestSync();
      }
    }

    void requestSync();
    const unsubscribers = [
      focusManager.subscribe(requestSyncIf),
      onlineManager.subscribe(requestSyncIf),
      placesStore.subscribe((state, previousState) =>
        requestSyncIf(state.pendingEdits.length > previousState.pendingEdits.length),
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [placesStore, requestSync]);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const timer = setInterval(requestSync, hasFailed ? RETRY_INTERVAL_MS : SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground, hasFailed, requestSync]);
}
