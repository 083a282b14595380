/** A provider's response is missing, incomplete or malformed. */
export class FeedError extends Error {
  override name = 'FeedError';
}
