import { type Wildfire, type WildfireStage } from '@nordet/core/wildfires/wildfire';
import { z } from 'zod';

import { parseFeaturePage, parseFeatures } from '../feeds/featureCollection';
import {
  allowInvalid,
  wireKeywordSchema,
  wireNumberSchema,
  wireTextSchema,
  wireTimestampSchema,
} from '../feeds/wireFields';
import type { WorkerTask } from '../workers/workerPool';

export type WildfireSource = Wildfire['source'];

interface WildfirePageInput {
  body: Uint8Array;
  source: WildfireSource;
  nowMs: number;
}

export interface WildfirePage {
  /** The current, active wildfires among the page's features. */
  fires: Wildfire[];
  featureCount: number;
  /** The fire id of each unreadable record, or null if the id is unreadable too. */
  unreadableIds: (string | null)[];
  numberMatched: number;
}

const STAGES_BY_CODE = {
  oc: 'out-of-control',
  bh: 'being-held',
  uc: 'under-control',
} satisfies Record<string, WildfireStage>;

const extinguishedSchema = z.object({ stage: wireKeywordSchema.pipe(z.enum(['out', 'ex'])) });
const prescribedSchema = z.object({ wasPrescribed: wireNumberSchema.pipe(z.literal(1)) });

const activeFireSchema = z.object({
  id: wireTextSchema,
  // Canada's bounding box. A position outside it is a data entry error.
  lat: wireNumberSchema.pipe(z.number().min(41).max(84)),
  lon: wireNumberSchema.pipe(z.number().min(-142).max(-52)),
  // -1 means unknown.
  hectares: allowInvalid(wireNumberSchema.pipe(z.number().min(0))),
  stage: wireKeywordSchema
    .pipe(z.enum(['oc', 'bh', 'uc']))
    .transform((code) => STAGES_BY_CODE[code]),
  agencyCode: allowInvalid(wireTextSchema.toUpperCase()),
  updatedAt: wireTimestampSchema,
  validFrom: allowInvalid(wireTimestampSchema),
  validUntil: allowInvalid(wireTimestampSchema),
});

/** Null for a record that is readable but is not an active wildfire. */
const recordSchema = z.union([
  z.union([extinguishedSchema, prescribedSchema]).transform(() => null),
  activeFireSchema,
]);

type Properties = Record<string, unknown>;

/** The geometry is not used, because its projection depends on the request. */
const PROPERTY_READERS: Record<WildfireSource, (properties: Properties) => unknown> = {
  ciffc: (properties) => ({
    id: properties.field_system_fire_id,
    lat: properties.field_latitude,
    lon: properties.field_longitude,
    hectares: properties.field_fire_size,
    stage: properties.field_stage_of_control_status,
    wasPrescribed: properties.field_fire_was_prescribed,
    agencyCode: properties.field_agency_code,
    updatedAt: properties.field_status_date ?? properties.field_situation_report_date,
  }),
  nrcan: (properties) => ({
    id: properties.national_fire_id,
    lat: properties.latitude,
    lon: properties.longitude,
    hectares: properties.fire_size,
    stage: properties.stage_of_control_status,
    wasPrescribed: properties.fire_was_prescribed,
    agencyCode: properties.agency_code,
    updatedAt: properties.status_date ?? properties.situation_report_date,
    // This layer keeps every superseded version of a record.
    validFrom: properties.record_start,
    validUntil: properties.record_end,
  }),
};

/** Parses one WFS page. It repeats the request's filter, in case the service ignored it. */
export function parseWildfirePage({ body, source, nowMs }: WildfirePageInput): WildfirePage {
  const { features, numberMatched } = parseFeaturePage(body);
  const fieldsSchema = z
    .object({ properties: z.looseObject({}) })
    .transform(({ properties }) => PROPERTY_READERS[source](properties));
  const identitySchema = fieldsSchema.pipe(activeFireSchema.pick({ id: true }));
  const { items, unreadableFeatures } = parseFeatures(features, fieldsSchema.pipe(recordSchema));
  const unreadableIds = unreadableFeatures.map(
    (feature) => identitySchema.safeParse(feature).data?.id ?? null,
  );
  const fires = items
    .filter((record) => record !== null)
    .flatMap(({ validFrom, validUntil, ...fire }) => {
      const hasStarted = validFrom === null || Date.parse(validFrom) <= nowMs;
      const isSuperseded = validUntil !== null && Date.parse(validUntil) <= nowMs;
      return hasStarted && !isSuperseded ? { ...fire, source } : [];
    });
  return { fires, featureCount: features.length, unreadableIds, numberMatched };
}

export const WILDFIRE_PAGE_TASK: WorkerTask<WildfirePageInput, WildfirePage> = {
  moduleUrl: import.meta.url,
  runTask: parseWildfirePage,
};
