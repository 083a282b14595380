import {
  formatCapPolygon,
  formatCapXml,
  formatParentUri,
} from '../../../dev/provider/alerts/capXml';
import { OTTAWA } from '../points';
import { buildSquare } from '../warning';

export const CAP_TSUNAMI = {
  alertId: '7001',
  code: 'TSW',
  event: 'tsunami',
  name: { en: 'tsunami warning', fr: 'alerte de tsunami' },
  colour: null,
};

export const CAP_FOG = {
  code: 'FGA',
  event: 'fog',
  type: 'advisory',
  name: { en: 'yellow advisory - fog', fr: 'avis jaune - brouillard' },
};

function formatSquare(center: typeof OTTAWA, halfSideDeg: number) {
  return formatCapPolygon(buildSquare(center, halfSideDeg).coordinates[0][0]);
}

export function buildCapZone(center = OTTAWA, zoneId = '042800') {
  return {
    names: { en: 'Ottawa North', fr: 'Ottawa-Nord' },
    polygon: formatSquare(center, 0.2),
    geocodes: { '1.0:CLC': zoneId } as Record<string, string>,
  };
}

export function buildCapStorm(center = OTTAWA, status = 'issued') {
  return {
    names: { en: 'threat area', fr: 'threat area' },
    polygon: formatSquare(center, 0.05),
    geocodes: { 'DLC:1.1': status },
  };
}

const DEFAULT_GROUP = {
  alertId: '2001' as string | null,
  code: 'TRW',
  event: 'tornado',
  type: 'warning',
  name: { en: 'red warning - tornado', fr: 'alerte rouge - tornade' },
  colour: 'red' as string | null,
  locationStatus: 'active',
  description: { en: 'A tornado is on the ground.', fr: 'Une tornade touche le sol.' },
  instruction: { en: 'Take cover.', fr: 'Abritez-vous.' },
  expires: '2027-07-13T22:00:00-00:00',
  eventEndTime: '2027-07-13T21:30:00.000Z',
  areas: [buildCapZone()],
};

/** Builds the English and French `info` blocks of a tornado warning around Ottawa. */
export function buildCapInfos(overrides: Partial<typeof DEFAULT_GROUP> = {}) {
  const group = { ...DEFAULT_GROUP, ...overrides };
  return (['en', 'fr'] as const).map((locale) => ({
    fields: {
      language: `${locale}-CA`,
      event: group.event,
      onset: '2027-07-13T20:39:00-00:00',
      expires: group.expires,
      description: group.description[locale],
      instruction: group.instruction[locale],
    },
    parameters: {
      '1.0:Alert_Type': group.type,
      '1.0:Alert_Name': group.name[locale],
      '1.1:Parent_URI': group.alertId && formatParentUri(group.code, group.alertId),
      '1.1:Alert_Location_Status': group.locationStatus,
      '1.1:Event_End_Time': group.eventEndTime,
      '1.1:Colour': group.colour,
    },
    areas: group.areas.map(({ names, ...area }) => ({ areaDesc: names[locale], ...area })),
  }));
}

interface CapOverrides extends Partial<typeof DEFAULT_GROUP> {
  sent?: string;
  status?: string;
  msgType?: string;
  references?: string;
  infos?: ReturnType<typeof buildCapInfos>;
}

/** Builds a CAP document that is active at TEST_NOW. */
export function buildCapDocument({
  sent = '2027-07-13T20:40:00-00:00',
  status = 'Actual',
  msgType = 'Alert',
  references = '',
  infos,
  ...group
}: CapOverrides = {}) {
  const header = { identifier: 'urn:oid:1.2', sent, status, msgType, references };
  return formatCapXml(header, infos ?? buildCapInfos(group));
}
