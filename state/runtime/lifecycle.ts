import { SECOND_MS } from '@nordet/core/time/durations';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import type { StoreApi } from 'zustand';

import type { ClockState } from '../time/clockStore';

const CLOCK_TICK_INTERVAL_MS = 15 * SECOND_MS;

function handleNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

function refreshNetworkState(): void {
  void getNetworkStateAsync().then(handleNetworkState);
}

/** Connects queries and the clock to the foreground and network state. Returns the unsubscriber. */
export function subscribeToLifecycle(clockStore: StoreApi<ClockState>): () => void {
  const { refreshTime } = clockStore.getState();

  function handleClockTick(): void {
    if (!focusManager.isFocused()) {
      return;
    }
    refreshTime();
    // Android sends no event when it unblocks the network of an app that was in the background.
    if (!onlineManager.isOnline()) {
      refreshNetworkState();
    }
  }

  function handleAppState(status: AppStateStatus): void {
    focusManager.setFocused(status === 'active');
    refreshTime();
    // A suspended app receives no network events.
    refreshNetworkState();
  }

  // When Android recreates the activity, focusManager survives and its "active" event is missed.
  handleAppState(AppState.currentState === 'background' ? 'background' : 'active');
  const networkSubscription = addNetworkStateListener(handleNetworkState);
  const appStateSubscription = AppState.addEventListener('change', handleAppState);
  const clockTimer = setInterval(handleClockTick, CLOCK_TICK_INTERVAL_MS);

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
    clearInterval(clockTimer);
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
