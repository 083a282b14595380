import type { RadarFrame } from '@nordet/core/radar/radarFrame';
import { getFrameIndex, getNewestObservedIndex } from '@nordet/core/radar/radarTimeline';
import type { Timestamp } from '@nordet/core/time/timestamp';
import { useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useIsMotionReduced } from '../settings/useIsMotionReduced';

export const FRAME_DURATION_MS = 450;
const NEWEST_FRAME_DURATION_MS = 2000;
// Gives the older frames' tiles time to arrive, without letting one slow tile stop the loop.
export const LOADING_FRAME_DURATION_MS = 4000;

interface PlaybackState {
  /** Null follows the newest observed frame. */
  selectedTime: Timestamp | null;
  areTilesLoading: boolean;
}

export interface RadarPlayback {
  frames: RadarFrame[];
  isPlaying: boolean;
  /** True once the user has paused or scrubbed, until the loop plays again. */
  isPausedByUser: boolean;
  /** Holds what changes at every step, so that only its subscribers re-render. */
  store: StoreApi<PlaybackState>;
  togglePlayback(): void;
  /** Shows the frame at `index` and pauses. */
  selectFrame(index: number): void;
}

/** Steps through `frames`, starting from the selected one. Returns the function that stops it. */
function startLoop(store: StoreApi<PlaybackState>, frames: RadarFrame[]): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleStep(): void {
    const { selectedTime, areTilesLoading } = store.getState();
    const newestDurationMs = areTilesLoading ? LOADING_FRAME_DURATION_MS : NEWEST_FRAME_DURATION_MS;
    const isNewest = getFrameIndex(frames, selectedTime) === frames.length - 1;
    timer = setTimeout(showNextFrame, isNewest ? newestDurationMs : FRAME_DURATION_MS);
  }

  function showNextFrame(): void {
    const nextIndex = (getFrameIndex(frames, store.getState().selectedTime) + 1) % frames.length;
    store.setState({ selectedTime: frames[nextIndex]?.time ?? null });
    scheduleStep();
  }

  scheduleStep();
  return () => clearTimeout(timer);
}

interface PlaybackOptions {
  /** The frames that can be selected. */
  frames: RadarFrame[];
  /** The observed frames that play. A new array restarts the current step, so memoize it. */
  loopFrames: RadarFrame[];
  /** False while the screen is hidden. */
  isActive: boolean;
}

export function useRadarPlayback({ frames, loopFrames, isActive }: PlaybackOptions): RadarPlayback {
  const [store] = useState(() =>
    createStore<PlaybackState>(() => ({ selectedTime: null, areTilesLoading: true })),
  );
  const [isPlayRequested, setIsPlayRequested] = useState<boolean | null>(null);
  const isMotionReduced = useIsMotionReduced();
  const isPlaying = isPlayRequested ?? !isMotionReduced;

  useEffect(
    () =>
      isPlaying && isActive && loopFrames.length > 0 ? startLoop(store, loopFrames) : undefined,
    [isPlaying, isActive, loopFrames, store],
  );
  useEffect(() => {
    // A returning user must see the present first.
    if (!isActive) {
      store.setState({ selectedTime: null });
    }
  }, [isActive, store]);

  function selectFrame(index: number): void {
    const isNewest = index === getNewestObservedIndex(frames);
    store.setState({ selectedTime: isNewest ? null : (frames[index]?.time ?? null) });
    setIsPlayRequested(false);
  }

  function togglePlayback(): void {
    const index = getFrameIndex(frames, store.getState().selectedTime);
    if (isPlaying) {
      selectFrame(index);
      return;
    }
    if (index >= getNewestObservedIndex(frames)) {
      store.setState({ selectedTime: loopFrames[0]?.time ?? null });
    }
    setIsPlayRequested(true);
  }

  const isPausedByUser = isPlayRequested === false;
  return { frames, isPlaying, isPausedByUser, store, togglePlayback, selectFrame };
}

/** Returns the index of the frame on the map, or -1 without frames. Re-renders at every step. */
export function useFrameIndex({ frames, store }: RadarPlayback): number {
  return useStore(store, ({ selectedTime }) => getFrameIndex(frames, selectedTime));
}
