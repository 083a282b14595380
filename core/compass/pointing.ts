import { getTurnDeg } from '../geo/angles';
import type { Located } from '../geo/bearing';
import type { StormCell } from '../storms/stormCell';

/** A cell within this angle of the heading is pointed at. */
export const POINTING_TOLERANCE_DEG = 15;
// Hysteresis keeps an unsteady hand from repeating the haptic or switching views.
const POINTING_HYSTERESIS_DEG = 5;
const RAISED_TILT_DEG = 70;
const LOWERED_TILT_DEG = 55;
const BEHIND_TURN_DEG = 135;

/** Returns the first of `cells` that the phone points at. `previousId` is the last result's id. */
export function findPointedCell(
  cells: Located<StormCell>[],
  headingDeg: number,
  previousId: string | null,
): Located<StormCell> | null {
  const cell = cells.find(({ item, bearingDeg }) => {
    const hysteresisDeg = item.id === previousId ? POINTING_HYSTERESIS_DEG : 0;
    return Math.abs(getTurnDeg(headingDeg, bearingDeg)) <= POINTING_TOLERANCE_DEG + hysteresisDeg;
  });
  return cell ?? null;
}

export function getRelativeSide(
  headingDeg: number,
  bearingDeg: number,
): 'left' | 'right' | 'behind' {
  const turnDeg = getTurnDeg(headingDeg, bearingDeg);
  if (Math.abs(turnDeg) > BEHIND_TURN_DEG) {
    return 'behind';
  }
  return turnDeg < 0 ? 'left' : 'right';
}

export function isPhoneRaised(tiltDeg: number, wasRaised: boolean): boolean {
  return tiltDeg > (wasRaised ? LOWERED_TILT_DEG : RAISED_TILT_DEG);
}
