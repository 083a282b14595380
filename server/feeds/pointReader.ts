import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import type { Coordinates } from '@nordet/core/geo/coordinates';

/** Returns what the feed's route answers for a rounded `point`, without a request. */
export type PointReader<Data> = (point: Coordinates) => FeedEnvelope<Data>;

/** Parses each buffer once, so callers share the result. It does not validate this server's JSON. */
export function createCachingDeserializer<Data>(): (
  envelope: FeedEnvelope<Buffer>,
) => FeedEnvelope<Data> {
  const dataByJson = new WeakMap<Buffer, Data>();
  function parseOnce(json: Buffer): Data {
    const data: Data = dataByJson.get(json) ?? JSON.parse(json.toString());
    dataByJson.set(json, data);
    return data;
  }
  return ({ data, ...metadata }) => ({ ...metadata, data: data && parseOnce(data) });
}
