import { findPointedCell } from '@nordet/core/compass/pointing';
import type { Located } from '@nordet/core/geo/bearing';
import type { StormCell } from '@nordet/core/storms/stormCell';
import { impactAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';

import type { HeadingState } from './useHeading';

/** Returns the nearest cell that an accurate heading points at, with a haptic at each new one. */
export function usePointedCell(
  cells: Located<StormCell>[],
  heading: HeadingState,
): Located<StormCell> | null {
  const [previousId, setPreviousId] = useState<string | null>(null);
  const cell =
    heading.status === 'accurate' ? findPointedCell(cells, heading.headingDeg, previousId) : null;
  const cellId = cell?.item.id ?? null;
  if (cellId !== previousId) {
    setPreviousId(cellId);
  }
  useEffect(() => {
    if (cellId !== null) {
      void impactAsync();
    }
  }, [cellId]);
  return cell;
}
