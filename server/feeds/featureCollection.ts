import { z } from 'zod';

import { FeedError } from './feedError';

const featurePageSchema = z.object({ features: z.array(z.unknown()), numberMatched: z.int() });
export type FeaturePage = z.infer<typeof featurePageSchema>;

/** Parses one page of an OGC API or WFS response. Features stay unvalidated, to be read singly. */
export function parseFeaturePage(body: Uint8Array): FeaturePage {
  return featurePageSchema.parse(JSON.parse(new TextDecoder().decode(body)));
}

/** Returns the features of a response that must hold the whole collection. */
export function parseCompleteCollection(body: Uint8Array): unknown[] {
  const { features, numberMatched } = parseFeaturePage(body);
  if (features.length !== numberMatched) {
    throw new FeedError(
      `Received ${features.length} features, expected numberMatched=${numberMatched}`,
    );
  }
  return features;
}

export interface ParsedFeatures<Item> {
  items: Item[];
  unreadableFeatures: unknown[];
}

/** Skips features that do not match `schema`. Throws if none does, since the format has changed. */
export function parseFeatures<Item>(
  features: unknown[],
  schema: z.ZodType<Item>,
): ParsedFeatures<Item> {
  const results = features.map((feature) => schema.safeParse(feature));
  const items = results.filter((result) => result.success).map((result) => result.data);
  if (items.length === 0 && features.length > 0) {
    throw new FeedError(`None of ${features.length} features is readable`);
  }
  return { items, unreadableFeatures: features.filter((_, index) => !results[index].success) };
}
