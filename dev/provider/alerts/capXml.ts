import escapeHtml from 'escape-html';

/** Maps tag names, or parameter names, to their text. A null value is omitted. */
type TextFields = Record<string, string | null>;

interface CapAreaFields {
  areaDesc: string;
  polygon: string;
  geocodes: TextFields;
}

export interface CapInfoFields {
  fields: TextFields;
  parameters: TextFields;
  areas: CapAreaFields[];
}

function formatElements(fields: TextFields): string {
  return Object.entries(fields)
    .map(([tag, text]) => (text === null ? '' : `<${tag}>${escapeHtml(text)}</${tag}>`))
    .join('');
}

function formatNamedValues(tag: string, valuesByName: TextFields): string {
  return Object.entries(valuesByName)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => formatElements({ valueName: `layer:EC-MSC-SMC:${name}`, value }))
    .map((content) => `<${tag}>${content}</${tag}>`)
    .join('');
}

function formatArea({ geocodes, ...fields }: CapAreaFields): string {
  return `<area>${formatElements(fields)}${formatNamedValues('geocode', geocodes)}</area>`;
}

function formatInfo({ fields, parameters, areas }: CapInfoFields): string {
  const children = [
    formatElements(fields),
    formatNamedValues('parameter', parameters),
    ...areas.map(formatArea),
  ];
  return `<info>${children.join('')}</info>`;
}

export function formatCapPolygon(ring: number[][]): string {
  return ring.map(([lon, lat]) => `${lat},${lon}`).join(' ');
}

export function formatParentUri(code: string, alertId: string): string {
  return `msc/alert/environment/hazard/00_01_LAND/${code}/${alertId}_00_01_LAND/actual`;
}

/** Returns a path in the Datamart's layout, relative to its base URL. */
export function formatCapPath(fileStem: string): string {
  return `20270713/WXO-DD/alerts/cap/20270713/LAND/20/${fileStem}.cap`;
}

export function formatCapXml(fields: TextFields, infos: CapInfoFields[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">',
    formatElements(fields),
    ...infos.map(formatInfo),
    '</alert>',
  ].join('\n');
}
