import { describe, expect, it } from 'vitest';

import { parseLayerTimes } from '../../../server/wms/capabilities';
import { buildCapabilities, WMS_EXCEPTION } from '../../builders/wms';

const INTERVAL = '2027-07-13T23:50:00Z/2027-07-14T00:04:00Z/PT7M';

function parseRainTimes(document: string) {
  return parseLayerTimes(Buffer.from(document), 'RAIN');
}

describe('parseLayerTimes', () => {
  it('expands an interval by its advertised step', () => {
    const times = parseRainTimes(buildCapabilities('RAIN', INTERVAL));

    expect(times).toEqual(['2027-07-13T23:50:00Z', '2027-07-13T23:57:00Z', '2027-07-14T00:04:00Z']);
  });

  it('sorts a list of times, oldest first', () => {
    const times = parseRainTimes(
      buildCapabilities('RAIN', '2027-07-13T20:06:00Z, 2027-07-13T20:00:00Z'),
    );

    expect(times).toEqual(['2027-07-13T20:00:00Z', '2027-07-13T20:06:00Z']);
  });

  it.each([
    ['an exception report', WMS_EXCEPTION],
    ['a truncated document', buildCapabilities('RAIN', INTERVAL).slice(0, -40)],
    ['the capabilities of another layer', buildCapabilities('SNOW', INTERVAL)],
    ['a step of zero', buildCapabilities('RAIN', INTERVAL.replace('PT7M', 'PT0M'))],
    ['an interval of many years', buildCapabilities('RAIN', INTERVAL.replace('2027', '1990'))],
    ['an unreadable time', buildCapabilities('RAIN', 'current')],
  ])('rejects %s', (_description, document) => {
    expect(() => parseRainTimes(document)).toThrow();
  });
});
