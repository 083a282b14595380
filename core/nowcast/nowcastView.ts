import type { FeedView } from '../feeds/feedView';
import type { Nowcast } from './nowcast';
import { classifyNowcast, type NowcastOutlook } from './nowcastOutlook';

export type NowcastView =
  | { status: 'loading' | 'not-covered' | 'unavailable' | 'outdated' }
  | { status: 'ready'; nowcast: Nowcast; outlook: NowcastOutlook; isStale: boolean };

/** After a failed request, an estimate of precipitation stays, flagged; a dry one is withdrawn. */
export function resolveNowcastView(
  { status, data, isRevalidating }: FeedView<Nowcast>,
  nowMs: number,
): NowcastView {
  if (status === 'loading' || status === 'not-covered') {
    return { status };
  }
  if (isRevalidating) {
    return { status: 'loading' };
  }
  if (data === null) {
    return { status: status === 'stale' ? 'outdated' : 'unavailable' };
  }
  const outlook = classifyNowcast(data, nowMs);
  if (outlook.trend === 'outdated') {
    return { status: 'outdated' };
  }
  const isStale = status !== 'fresh';
  const hasPrecipitation = outlook.trend !== 'dry' && outlook.trend !== 'incomplete';
  if (isStale && !hasPrecipitation) {
    return { status: 'unavailable' };
  }
  return { status: 'ready', nowcast: data, outlook, isStale };
}
