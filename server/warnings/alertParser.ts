import { provinceSchema, type Province } from '@nordet/core/communities/community';
import type { MultiPolygon } from '@nordet/core/geo/geometry';
import {
  severityColourSchema,
  warningTypeSchema,
  type WarningArea,
  type WarningType,
} from '@nordet/core/warnings/warning';
import type { WarningIdentity } from '@nordet/core/warnings/warningAreas';
import { z } from 'zod';

import { parseCompleteCollection } from '../feeds/featureCollection';
import {
  allowInvalid,
  wireKeywordSchema,
  wireTextSchema,
  wireTimestampSchema,
} from '../feeds/wireFields';
import { alertGeometrySchema } from './alertGeometry';

// Live areas are "issued" or "continued", and the list is open: any other status is active.
const TERMINAL_STATUSES = ['ended', 'cancelled'];

/** One area of one alert, which is what a record of the provider's collection holds. */
export interface AlertRecord {
  identity: WarningIdentity;
  area: WarningArea;
}

/** What can be learned of a record that cannot be shown. */
export interface UnreadableAlert {
  warningId: string | null;
  province: Province | null;
  polygon: MultiPolygon | null;
}

export interface ParsedAlerts {
  records: AlertRecord[];
  unreadableAlerts: UnreadableAlert[];
}

const textSchema = allowInvalid(wireTextSchema);
const timeSchema = allowInvalid(wireTimestampSchema);

const propertiesSchema = z.object({
  id: textSchema,
  alert_code: textSchema,
  alert_type: allowInvalid(wireKeywordSchema.pipe(warningTypeSchema)),
  alert_name_en: textSchema,
  alert_name_fr: textSchema,
  alert_text_en: textSchema,
  alert_text_fr: textSchema,
  status_en: wireKeywordSchema.catch(''),
  risk_colour_en: allowInvalid(wireKeywordSchema.pipe(severityColourSchema)),
  publication_datetime: timeSchema,
  expiration_datetime: timeSchema,
  validity_datetime: timeSchema,
  event_end_datetime: timeSchema,
  feature_id: textSchema,
  feature_name_en: textSchema,
  feature_name_fr: textSchema,
  province: allowInvalid(provinceSchema),
});

const featureSchema = z.compile(
  z.object({
    id: textSchema,
    geometry: allowInvalid(alertGeometrySchema),
    properties: allowInvalid(propertiesSchema),
  }),
);
type AlertFeature = z.infer<typeof featureSchema>;

const EMPTY_FEATURE: AlertFeature = { id: null, geometry: null, properties: null };

/** A feature's id is `{alertId}_{areaId}`. */
function getAlertId({ id, properties }: AlertFeature): string | null {
  return (id ?? properties?.id)?.split('_')[0] || null;
}

/** Reads the type from a name such as "frost advisory", and otherwise assumes the most severe. */
export function inferType(event: string): WarningType {
  return warningTypeSchema.options.find((type) => event.toLowerCase().includes(type)) ?? 'warning';
}

/** Returns null unless the feature has an alert id, a geometry, a name and its bulletin's times. */
function convertFeature(feature: AlertFeature): AlertRecord | null {
  const { geometry: polygon, properties } = feature;
  const id = getAlertId(feature);
  if (id === null || polygon === null || properties === null) {
    return null;
  }
  const event = properties.alert_name_en ?? properties.alert_name_fr;
  const issuedAt = properties.publication_datetime;
  const expiresAt = properties.expiration_datetime ?? properties.event_end_datetime;
  if (event === null || issuedAt === null || expiresAt === null) {
    return null;
  }
  return {
    identity: {
      id,
      code: properties.alert_code ?? '',
      type: properties.alert_type ?? inferType(event),
      event,
      eventFr: properties.alert_name_fr ?? event,
    },
    area: {
      zoneId: properties.feature_id,
      nameEn: properties.feature_name_en ?? properties.feature_name_fr,
      nameFr: properties.feature_name_fr ?? properties.feature_name_en,
      status: TERMINAL_STATUSES.includes(properties.status_en) ? 'ended' : 'active',
      severityColour: properties.risk_colour_en,
      textEn: properties.alert_text_en ?? properties.alert_text_fr ?? '',
      textFr: properties.alert_text_fr ?? properties.alert_text_en ?? '',
      issuedAt,
      expiresAt,
      hazardStartsAt: properties.validity_datetime,
      hazardEndsAt: properties.event_end_datetime,
      polygon,
    },
  };
}

/** Parses the `weather-alerts` collection. Every feature is in exactly one of the two lists. */
export function parseAlerts(body: Uint8Array): ParsedAlerts {
  const records: AlertRecord[] = [];
  const unreadableAlerts: UnreadableAlert[] = [];
  for (const item of parseCompleteCollection(body)) {
    const feature = featureSchema.safeParse(item).data ?? EMPTY_FEATURE;
    const record = convertFeature(feature);
    if (record === null) {
      unreadableAlerts.push({
        warningId: getAlertId(feature),
        province: feature.properties?.province ?? null,
        polygon: feature.geometry,
      });
    } else {
      records.push(record);
    }
  }
  return { records, unreadableAlerts };
}
