import { describe, expect, it } from 'vitest';

import { parseCapBulletins } from '../../../server/alertStream/capBulletins';
import { MONTREAL, OTTAWA } from '../../builders/points';
import {
  buildCapDocument,
  buildCapInfos,
  buildCapStorm,
  buildCapZone,
  CAP_FOG,
  CAP_TSUNAMI,
} from '../../builders/provider/capDocument';
import { buildSquare } from '../../builders/warning';

function parseRecords(xml: string) {
  return parseCapBulletins(xml).flatMap(({ records }) => records ?? []);
}

function parseAreas(xml: string) {
  return parseRecords(xml).map(({ area }) => area);
}

describe('fields', () => {
  it('reads an alert in both languages', () => {
    expect(parseRecords(buildCapDocument())).toEqual([
      {
        identity: {
          id: '2001',
          code: 'TRW',
          type: 'warning',
          event: 'tornado warning',
          eventFr: 'alerte de tornade',
        },
        area: {
          zoneId: '042800',
          nameEn: 'Ottawa North',
          nameFr: 'Ottawa-Nord',
          status: 'active',
          severityColour: 'red',
          textEn: 'A tornado is on the ground.\n\nTake cover.',
          textFr: 'Une tornade touche le sol.\n\nAbritez-vous.',
          issuedAt: '2027-07-13T20:40:00Z',
          expiresAt: '2027-07-13T22:00:00Z',
          hazardStartsAt: '2027-07-13T20:39:00Z',
          hazardEndsAt: '2027-07-13T21:30:00Z',
          polygon: buildSquare(),
        },
      },
    ]);
  });

  it('elides the French preposition before a vowel', () => {
    const name = { en: 'red warning - hurricane', fr: 'avertissement rouge - ouragan' };

    const [{ identity }] = parseRecords(buildCapDocument({ event: 'hurricane', name }));

    expect(identity.eventFr).toBe("avertissement d'ouragan");
  });

  it('omits the section separator from the text', () => {
    const description = { en: '\nFirst.\n\n\n###\n\nSecond.\n', fr: '' };

    const [area] = parseAreas(buildCapDocument({ description }));

    expect(area.textEn).toBe('First.\n\nSecond.\n\nTake cover.');
  });

  it('decodes character references once', () => {
    const xml = buildCapDocument().replace('Ottawa-Nord', 'Orl&#233;ans &amp;lt; l&apos;Est');

    expect(parseAreas(xml)[0].nameFr).toBe("Orléans &lt; l'Est");
  });

  it('pairs the languages by area, in any order', () => {
    const [ottawaEnglish, ottawaFrench] = buildCapInfos();
    const [montrealEnglish, montrealFrench] = buildCapInfos({
      areas: [buildCapZone(MONTREAL, '032400')],
      description: { en: 'Over Laval.', fr: 'Sur Laval.' },
    });
    const infos = [montrealFrench, ottawaFrench, ottawaEnglish, montrealEnglish];

    expect(parseAreas(buildCapDocument({ infos }))[1].textFr).toContain('Sur Laval.');
  });

  it('uses the English text when there is no French block', () => {
    const [area] = parseAreas(buildCapDocument({ infos: buildCapInfos().slice(0, 1) }));

    expect(area.textFr).toBe(area.textEn);
  });

  it.each([
    ['its own identifier', '', 'urn:oid:1.2'],
    ['its first reference', 'sender,urn:oid:1.0,time sender,urn:oid:1.1,time', 'urn:oid:1.0'],
  ])('identifies an alert without Parent_URI by %s', (_source, references, expectedId) => {
    const [bulletin] = parseCapBulletins(buildCapDocument({ alertId: null, references }));

    expect(bulletin.warningId).toBe(expectedId);
  });
});

describe('areas', () => {
  it('uses the storm polygon instead of the zones', () => {
    const xml = buildCapDocument({ areas: [buildCapZone(), buildCapStorm()] });

    expect(parseAreas(xml)).toMatchObject([{ nameEn: null, polygon: buildSquare(OTTAWA, 0.05) }]);
  });

  it.each([
    ['empty', ''],
    ['not closed', '45,-75 46,-75 46,-76 45,-76'],
    ['a line', '45,-75 46,-75 46,-75 45,-75'],
    ['not numeric', '45,-75 46, 46,-76 45,-75'],
    ['out of range', '45,-75 146,-75 46,-76 45,-75'],
  ])('falls back to the zones when the storm polygon is %s', (_problem, polygon) => {
    const xml = buildCapDocument({ areas: [buildCapZone(), { ...buildCapStorm(), polygon }] });

    expect(parseAreas(xml)).toMatchObject([{ zoneId: '042800', status: 'active' }]);
  });

  it('keeps the status of each storm polygon', () => {
    const areas = [buildCapStorm(OTTAWA, 'ended'), buildCapStorm(MONTREAL, 'continued')];

    const statuses = parseAreas(buildCapDocument({ areas })).map(({ status }) => status);

    expect(statuses).toEqual(['ended', 'active']);
  });

  it.each([
    ['ended', 'ended'],
    ['cancelled', 'ended'],
    ['transitioned_out', 'ended'],
    ['extended', 'active'],
  ])('reads the location status "%s" as %s', (locationStatus, expectedStatus) => {
    expect(parseAreas(buildCapDocument({ locationStatus }))[0].status).toBe(expectedStatus);
  });

  it('ends the areas of a Cancel message', () => {
    expect(parseAreas(buildCapDocument({ msgType: 'Cancel' }))[0].status).toBe('ended');
  });
});

describe('selection', () => {
  it.each(['Test', 'Exercise', 'System', 'Draft'])('ignores a message with status=%s', (status) => {
    expect(parseCapBulletins(buildCapDocument({ status }))).toEqual([]);
  });

  it.each([
    ['tornado', 1],
    ['severe thunderstorm', 1],
    ['hurricane', 1],
    ['tsunami', 1],
    ['hurricane force wind', 0],
    ['squall', 0],
    ['freezing rain', 0],
  ])('gives a %s alert %i records', (event, expectedCount) => {
    const name = { en: `red warning - ${event}`, fr: 'avertissement' };

    expect(parseRecords(buildCapDocument({ event, name }))).toHaveLength(expectedCount);
  });

  it.each([
    ['fog', true, CAP_FOG],
    ['tsunami', false, CAP_TSUNAMI],
    ['marine', false, { areas: [buildCapZone(OTTAWA, '007310')] }],
  ])('sets isExpectedInCollection of a %s alert to %s', (_kind, isExpected, overrides) => {
    const [bulletin] = parseCapBulletins(buildCapDocument(overrides));

    expect(bulletin.isExpectedInCollection).toBe(isExpected);
  });
});

describe('unreadable documents', () => {
  it.each([
    ['an external', '<!ENTITY text SYSTEM "missing.txt">'],
    ['an internal', '<!ENTITY text "expanded">'],
  ])('rejects %s entity', (_kind, declaration) => {
    const xml = buildCapDocument().replace('<alert', `<!DOCTYPE alert [${declaration}]><alert`);

    expect(() => parseCapBulletins(xml)).toThrow('DOCTYPE');
  });

  it('rejects a document that is truncated after an info block', () => {
    const [firstPart] = buildCapDocument().split('</info>');

    expect(() => parseCapBulletins(`${firstPart}</info>`)).toThrow('no closing');
  });

  it('rejects 1,000 nested elements', () => {
    const xml = `<alert>${'<a>'.repeat(1000)}${'</a>'.repeat(1000)}</alert>`;

    expect(() => parseCapBulletins(xml)).toThrow(/nested/i);
  });

  it('rejects an active zone without a polygon', () => {
    const xml = buildCapDocument({ areas: [{ ...buildCapZone(), polygon: '' }] });

    expect(() => parseCapBulletins(xml)).toThrow('no valid polygon');
  });
});
