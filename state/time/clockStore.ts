import { MINUTE_MS } from '@nordet/core/time/durations';
import { createStore, type StoreApi } from 'zustand';

// Smaller differences from the server's clock are network latency, not a wrong phone clock.
const MIN_CLOCK_OFFSET_MS = MINUTE_MS;

export interface ClockState {
  /** The phone's time corrected by `offsetMs`, as of the last `refreshTime`. */
  nowMs: number;
  offsetMs: number;
  refreshTime(): void;
  applyServerTime(serverTimeMs: number): void;
}

export function createClockStore(): StoreApi<ClockState> {
  return createStore<ClockState>((set, get) => ({
    nowMs: Date.now(),
    offsetMs: 0,
    refreshTime: () => set({ nowMs: Date.now() + get().offsetMs }),
    applyServerTime(serverTimeMs) {
      const offsetMs = serverTimeMs - Date.now();
      if (Math.abs(offsetMs - get().offsetMs) >= MIN_CLOCK_OFFSET_MS) {
        set({ offsetMs, nowMs: serverTimeMs });
      }
    },
  }));
}
