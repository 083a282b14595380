import { EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { FeedError } from '../feeds/feedError';
import {
  allowInvalid,
  wireKeywordSchema,
  wireTextSchema,
  wireTimestampSchema,
} from '../feeds/wireFields';

const REPEATED_TAG_NAMES = ['info', 'parameter', 'area', 'polygon', 'geocode'];

const textSchema = wireTextSchema.catch('');
const namedValuesSchema = z
  .array(z.object({ valueName: textSchema, value: textSchema }))
  .default([]);
type NamedValues = z.infer<typeof namedValuesSchema>;

const areaSchema = z.object({
  areaDesc: allowInvalid(wireTextSchema),
  polygon: z.array(textSchema).default([]),
  geocode: namedValuesSchema,
});
export type CapArea = z.infer<typeof areaSchema>;

/** A document has one `info` block for each language and each group of areas. */
const infoSchema = z.object({
  language: wireKeywordSchema.default('en-ca'),
  event: textSchema,
  urgency: textSchema,
  onset: allowInvalid(wireTimestampSchema),
  expires: allowInvalid(wireTimestampSchema),
  headline: textSchema,
  description: textSchema,
  instruction: textSchema,
  parameter: namedValuesSchema,
  area: z.array(areaSchema).default([]),
});
export type CapInfo = z.infer<typeof infoSchema>;

const documentSchema = z.object({
  identifier: wireTextSchema,
  sent: wireTimestampSchema,
  status: wireKeywordSchema,
  msgType: wireKeywordSchema,
  references: textSchema,
  info: z.array(infoSchema).default([]),
});
export type CapDocument = z.infer<typeof documentSchema>;

const xmlParser = new XMLParser({
  parseTagValue: false,
  removeNSPrefix: true,
  // The default decoder leaves numeric references such as "&#233;" in the text.
  entityDecoder: new EntityDecoder(),
  isArray: (tagName) => REPEATED_TAG_NAMES.includes(tagName),
});

/** Throws unless `xml` is a complete CAP document. It accepts no DTD, so it expands no entity. */
export function parseCapDocument(xml: string): CapDocument {
  if (xml.includes('<!DOCTYPE')) {
    throw new FeedError('CAP document has a DOCTYPE declaration');
  }
  if (!/<\/(\w+:)?alert\s*>/.test(xml)) {
    throw new FeedError('CAP document has no closing </alert> tag');
  }
  return documentSchema.parse(xmlParser.parse(xml).alert);
}

/** Finds a parameter or geocode in any layer version: "Colour" for "layer:EC-MSC-SMC:1.1:Colour". */
export function findNamedValue(namedValues: NamedValues, name: string): string | null {
  return (
    namedValues.findLast(({ valueName }) => valueName.split(':').includes(name))?.value || null
  );
}
