import type { ReadingFreshness } from '@nordet/core/feeds/readingFreshness';
import type { Timestamp } from '@nordet/core/time/timestamp';
import type { ReactNode } from 'react';

import { OfficialBadge, StaleBadge } from '../components/Badges';
import { CardHeading } from '../components/Card';

interface ReadingHeadingProps {
  title: string;
  /** When the reading was observed or issued. */
  time: Timestamp;
  freshness: ReadingFreshness;
}

export function ReadingHeading({ title, time, freshness }: ReadingHeadingProps): ReactNode {
  return (
    <CardHeading title={title}>
      {freshness !== 'current' && <StaleBadge time={time} />}
      <OfficialBadge />
    </CardHeading>
  );
}
