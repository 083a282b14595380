import type { HeadingReading } from '@nordet/core/compass/orientation';
import { isPhoneRaised } from '@nordet/core/compass/pointing';
import { getTurnDeg, normalizeAngle } from '@nordet/core/geo/angles';
import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { useServices } from '../runtime/runtimeContext';
import { useIsScreenActive } from '../runtime/useIsScreenActive';

const TURN_ANIMATION = { duration: 160, easing: Easing.out(Easing.quad) };

export type HeadingState =
  | { status: 'waiting' | 'unavailable'; headingDeg: null; isRaised: false }
  | { status: 'accurate' | 'inaccurate'; headingDeg: number; isRaised: boolean };

export type Heading = HeadingState & {
  /** Animated on the UI thread. It is unbounded, so that it crosses north by the shorter turn. */
  animatedHeadingDeg: SharedValue<number>;
};

const WAITING_STATE: HeadingState = { status: 'waiting', headingDeg: null, isRaised: false };
const UNAVAILABLE_STATE: HeadingState = { ...WAITING_STATE, status: 'unavailable' };

/** Returns `previous` itself unless the whole degree or a flag has changed. */
function applyReading(previous: HeadingState, reading: HeadingReading): HeadingState {
  const state: HeadingState = {
    status: reading.isAccurate ? 'accurate' : 'inaccurate',
    headingDeg: normalizeAngle(Math.round(reading.headingDeg)),
    isRaised: isPhoneRaised(reading.tiltDeg, previous.isRaised),
  };
  return shallow(previous, state) ? previous : state;
}

/** Follows the true heading. The sensors run only while the screen is visible. */
export function useHeading(): Heading {
  const { location } = useServices();
  const isActive = useIsScreenActive();
  const [state, setState] = useState<HeadingState>(WAITING_STATE);
  const animatedHeadingDeg = useSharedValue(0);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let targetDeg = animatedHeadingDeg.get();
    const subscription = location
      .watchHeading((reading) => {
        targetDeg += getTurnDeg(targetDeg, reading.headingDeg);
        animatedHeadingDeg.set(withTiming(targetDeg, TURN_ANIMATION));
        setState((previous) => applyReading(previous, reading));
      })
      .catch(() => setState(UNAVAILABLE_STATE));
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [location, isActive, animatedHeadingDeg]);

  return { ...state, animatedHeadingDeg };
}
