import type { Timestamp } from '@nordet/core/time/timestamp';
import { severityColourSchema, warningTypeSchema } from '@nordet/core/warnings/warning';
import type { WarningIdentity } from '@nordet/core/warnings/warningAreas';
import type { z } from 'zod';

import { FeedError } from '../feeds/feedError';
import { wireKeywordSchema, wireTimestampSchema } from '../feeds/wireFields';
import { inferType, type AlertRecord } from '../warnings/alertParser';
import { findZoneId, isInfoActive, selectAreas } from './capAreas';
import { findNamedValue, parseCapDocument, type CapDocument, type CapInfo } from './capDocument';
import { formatAlertName, formatAlertText, getInfoLocale } from './capWording';

const ALERT_MESSAGE_TYPES = ['alert', 'update', 'cancel'];
/** "Hurricane force wind" is a separate, marine event. */
const STREAM_HAZARD_PATTERN = /tornado|thunderstorm|hurricane(?!.force)|tsunami/i;
/** `Parent_URI` contains "/{code}/{alertId}_{designation}/". */
const PARENT_URI_PATTERN = /\/(?<code>[A-Z]+)\/(?<id>\d+)_/;
const MARINE_ZONE_PREFIX = '00';

/** What one document says about one alert. It replaces every earlier bulletin of that alert. */
export interface CapBulletin {
  warningId: string;
  issuedAt: Timestamp;
  /** Null if no area is active. */
  expiresAt: Timestamp | null;
  /** False for tsunami and marine alerts, which the collection is not known to list. */
  isExpectedInCollection: boolean;
  /** Null unless the hazard is one that the stream adds. */
  records: AlertRecord[] | null;
}

/** Without a `Parent_URI`, the id is the identifier of the first message in the reference chain. */
function getAlertKey(document: CapDocument, info: CapInfo): Pick<WarningIdentity, 'id' | 'code'> {
  const parentUri = findNamedValue(info.parameter, 'Parent_URI') ?? '';
  const groups = PARENT_URI_PATTERN.exec(parentUri)?.groups;
  const [, firstIdentifier = document.identifier] = document.references.split(',');
  return { id: groups?.id ?? firstIdentifier, code: groups?.code ?? '' };
}

function parseParameter<Value>(
  info: CapInfo,
  name: string,
  schema: z.ZodType<Value>,
): Value | null {
  return schema.safeParse(findNamedValue(info.parameter, name)).data ?? null;
}

function serializeAreas({ area: areas }: CapInfo): string {
  return areas
    .map((area) => JSON.stringify([area.polygon, findZoneId(area)]))
    .sort()
    .join();
}

function findFrenchInfo(document: CapDocument, info: CapInfo): CapInfo | undefined {
  return document.info.find(
    (candidate) =>
      getInfoLocale(candidate) === 'fr' &&
      getAlertKey(document, candidate).id === getAlertKey(document, info).id &&
      serializeAreas(candidate) === serializeAreas(info),
  );
}

/** A storm polygon's `areaDesc`, such as "new active threat area", is not a place name. */
function indexZoneNames(info: CapInfo): Map<string | null, string | null> {
  const zones = info.area.filter((area) => findZoneId(area) !== null);
  return new Map(zones.map((zone) => [findZoneId(zone), zone.areaDesc]));
}

function convertInfo(document: CapDocument, info: CapInfo): AlertRecord[] {
  const frenchInfo = findFrenchInfo(document, info) ?? info;
  const event = formatAlertName(info);
  const type = parseParameter(info, 'Alert_Type', wireKeywordSchema.pipe(warningTypeSchema));
  const identity = {
    ...getAlertKey(document, info),
    type: type ?? inferType(event),
    event,
    eventFr: formatAlertName(frenchInfo),
  };
  const hazardEndsAt = parseParameter(info, 'Event_End_Time', wireTimestampSchema);
  const expiresAt = info.expires ?? hazardEndsAt;
  if (expiresAt === null && isInfoActive(document, info)) {
    throw new FeedError(`CAP identifier=${document.identifier} has no expiry`);
  }
  const namesEn = indexZoneNames(info);
  const namesFr = indexZoneNames(frenchInfo);
  const severityColour = parseParameter(
    info,
    'Colour',
    wireKeywordSchema.pipe(severityColourSchema),
  );
  return selectAreas(document, info).map(({ zoneId, isActive, polygon }) => ({
    identity,
    area: {
      zoneId,
      nameEn: namesEn.get(zoneId) ?? null,
      nameFr: namesFr.get(zoneId) ?? null,
      status: isActive ? 'active' : 'ended',
      severityColour,
      textEn: formatAlertText(info),
      textFr: formatAlertText(frenchInfo),
      issuedAt: document.sent,
      expiresAt: expiresAt ?? document.sent,
      hazardStartsAt: info.onset,
      hazardEndsAt,
      polygon,
    },
  }));
}

function isStreamHazard(info: CapInfo): boolean {
  return STREAM_HAZARD_PATTERN.test(`${info.event}, ${formatAlertName(info)}`);
}

function isExpectedInCollection(info: CapInfo): boolean {
  const zoneIds = info.area.flatMap((area) => findZoneId(area) ?? []);
  const isMarine = zoneIds.length > 0 && zoneIds.every((id) => id.startsWith(MARINE_ZONE_PREFIX));
  return !isMarine && !/tsunami/i.test(info.event);
}

/** Returns no bulletin for a test or an exercise. Throws if the document cannot be read. */
export function parseCapBulletins(xml: string): CapBulletin[] {
  const document = parseCapDocument(xml);
  if (document.status !== 'actual' || !ALERT_MESSAGE_TYPES.includes(document.msgType)) {
    return [];
  }
  const englishInfos = document.info.filter((info) => getInfoLocale(info) === 'en');
  if (englishInfos.length === 0) {
    throw new FeedError(`CAP identifier=${document.identifier} has no English info block`);
  }
  const warningIds = new Set(englishInfos.map((info) => getAlertKey(document, info).id));
  return [...warningIds].map((warningId) => {
    const infos = englishInfos.filter((info) => getAlertKey(document, info).id === warningId);
    return {
      warningId,
      issuedAt: document.sent,
      expiresAt: infos.find((info) => isInfoActive(document, info))?.expires ?? null,
      isExpectedInCollection: infos.some(isExpectedInCollection),
      records: infos.some(isStreamHazard)
        ? infos.flatMap((info) => convertInfo(document, info))
        : null,
    };
  });
}
