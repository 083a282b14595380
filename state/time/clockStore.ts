import { MINUTE_MS } from '@nordet/core/time/durations';
import { createStore, type StoreApi } from 'zustand';

import { loadClockOffsetMs, saveClockOffsetMs } from '../../services/storage/clockStorage';

// Smaller differences from the server's clock are network latency, not a wrong phone clock.
const MIN_CLOCK_OFFSET_MS = MINUTE_MS;

export interface ClockState {
  /** The phone's time corrected by `offsetMs`, as of the last `refreshTime`. */
  nowMs: number;
  offsetMs: number;
  refreshTime(): void;
  applyServerTime(serverTimeMs: number): void;
}

/** Starts from the stored offset, so that an offline launch also has the right time. */
export async function loadClockStore(): Promise<StoreApi<ClockState>> {
  const storedOffsetMs = await loadClockOffsetMs();
  return createStore<ClockState>((set, get) => ({
    nowMs: Date.now() + storedOffsetMs,
    offsetMs: storedOffsetMs,
    refreshTime: () => set({ nowMs: Date.now() + get().offsetMs }),
    applyServerTime(serverTimeMs) {
      const offsetMs = serverTimeMs - Date.now();
      if (Math.abs(offsetMs - get().offsetMs) >= MIN_CLOCK_OFFSET_MS) {
        set({ offsetMs, nowMs: serverTimeMs });
        saveClockOffsetMs(offsetMs).catch((error) =>
          console.warn('Failed to store clockOffsetMs', error),
        );
      }
    },
  }));
}
