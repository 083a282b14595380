import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import type { Coordinates } from '@nordet/core/geo/coordinates';

/** Returns what the feed's route answers for a rounded `point`, without a request. */
export type PointReader<Data> = (point: Coordinates) => FeedEnvelope<Data>;

/** Does not validate `data`, which this server serialized. */
export function deserializeEnvelope<Data>(envelope: FeedEnvelope<Buffer>): FeedEnvelope<Data> {
  return { ...envelope, data: envelope.data && JSON.parse(envelope.data.toString()) };
}
