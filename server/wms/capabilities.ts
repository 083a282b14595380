import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp, timestampSchema, type Timestamp } from '@nordet/core/time/timestamp';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { FeedError } from '../feeds/feedError';

const MAX_STEP_COUNT = 1000;

const layerSchema = z.object({
  Name: z.string().optional(),
  Dimension: z.array(z.object({ name: z.string(), '#text': z.string() })).optional(),
  get Layer() {
    return z.array(layerSchema).optional();
  },
});
type Layer = z.infer<typeof layerSchema>;

const capabilitiesSchema = z.object({ WMS_Capabilities: z.object({ Capability: layerSchema }) });

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  processEntities: false,
  isArray: (tagName) => tagName === 'Layer' || tagName === 'Dimension',
});

function flattenLayers(layer: Layer): Layer[] {
  return [layer, ...(layer.Layer ?? []).flatMap(flattenLayers)];
}

/** Expands one item of a time dimension: a single time, or "start/end/PT6M". */
function expandTimeInterval(interval: string): Timestamp[] {
  const [start, end = start, period = 'PT1M'] = interval.trim().split('/');
  const startMs = Date.parse(timestampSchema.parse(start));
  const endMs = Date.parse(timestampSchema.parse(end));
  const stepMs = Number(/^PT(\d+)M$/.exec(period)?.[1]) * MINUTE_MS;
  const stepCount = Math.floor((endMs - startMs) / stepMs) + 1;
  if (!(stepCount >= 1 && stepCount <= MAX_STEP_COUNT)) {
    throw new FeedError(`Time interval "${interval}" must have 1 to ${MAX_STEP_COUNT} steps`);
  }
  return Array.from({ length: stepCount }, (_, index) => formatTimestamp(startMs + index * stepMs));
}

/** Returns the times that a GetCapabilities document advertises for `layerName`, oldest first. */
export function parseLayerTimes(body: Buffer, layerName: string): Timestamp[] {
  const capabilities = capabilitiesSchema.parse(xmlParser.parse(body.toString(), true));
  const dimension = flattenLayers(capabilities.WMS_Capabilities.Capability)
    .find((layer) => layer.Name === layerName)
    ?.Dimension?.find(({ name }) => name === 'time');
  if (dimension === undefined) {
    throw new FeedError(`The capabilities have no time dimension for layer="${layerName}"`);
  }
  const times: Timestamp[] = [];
  for (const interval of dimension['#text'].split(',')) {
    times.push(...expandTimeInterval(interval));
    if (times.length > MAX_STEP_COUNT) {
      throw new FeedError(`layer="${layerName}" advertises more than ${MAX_STEP_COUNT} steps`);
    }
  }
  return [...new Set(times)].sort();
}
