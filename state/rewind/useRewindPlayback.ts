import type { RadarFrame } from '@nordet/core/radar/radarFrame';
import {
  findNearestIndex,
  findNextPlayedIndex,
  selectFrameWindow,
  type RewindStep,
} from '@nordet/core/rewind/rewindSteps';
import { useEffect, useEffectEvent, useState } from 'react';

export const REWIND_FRAME_DURATION_MS = 280;
const SLOW_FRAME_DURATION_MS = 1200;
// A drag crosses hundreds of frames, so tiles load only where it pauses.
export const MOUNT_DEBOUNCE_MS = 100;

export interface RewindPlayback {
  /** The index of the selected step, or -1 without steps. */
  index: number;
  /** A bounded window, which lacks the selected frame until a fast drag pauses. */
  mountedFrames: RadarFrame[];
  isPlaying: boolean;
  togglePlayback(): void;
  /** Shows the step nearest to `timeMs` and pauses. */
  selectTime(timeMs: number): void;
}

interface PlaybackOptions {
  /** False while the screen is hidden. */
  isActive: boolean;
  areTilesSlow: boolean;
}

function useDebouncedTime(timeMs: number | null): number | null {
  const [debouncedTimeMs, setDebouncedTimeMs] = useState(timeMs);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedTimeMs(timeMs), MOUNT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [timeMs]);
  return debouncedTimeMs;
}

/** Selects by time, so that the selection holds while steps expire. It starts at the newest frame. */
export function useRewindPlayback(
  steps: RewindStep[],
  { isActive, areTilesSlow }: PlaybackOptions,
): RewindPlayback {
  const recordedSteps = steps.filter((step) => step.frame !== null);
  const [selectedTimeMs, setSelectedTimeMs] = useState<number | null>(null);
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const debouncedTimeMs = useDebouncedTime(selectedTimeMs);
  const newestTimeMs = recordedSteps.at(-1)?.timeMs ?? 0;
  const index = findNearestIndex(steps, selectedTimeMs ?? newestTimeMs);
  const nextIndex = findNextPlayedIndex(steps, index);
  const isPlaying = isPlayRequested && nextIndex !== null;

  const showStep = useEffectEvent((stepIndex: number) =>
    setSelectedTimeMs(steps[stepIndex]?.timeMs ?? null),
  );
  useEffect(() => {
    if (!isPlaying || !isActive) {
      return undefined;
    }
    const durationMs = areTilesSlow ? SLOW_FRAME_DURATION_MS : REWIND_FRAME_DURATION_MS;
    const timer = setTimeout(() => showStep(nextIndex), durationMs);
    return () => clearTimeout(timer);
  }, [isPlaying, isActive, nextIndex, areTilesSlow]);

  return {
    index,
    mountedFrames: selectFrameWindow(
      steps,
      findNearestIndex(steps, debouncedTimeMs ?? newestTimeMs),
    ),
    isPlaying,
    togglePlayback() {
      if (nextIndex === null) {
        setSelectedTimeMs(recordedSteps[0]?.timeMs ?? null);
      }
      setIsPlayRequested(!isPlaying);
    },
    selectTime(timeMs) {
      setSelectedTimeMs(timeMs);
      setIsPlayRequested(false);
    },
  };
}
