import {
  COMMUNITIES,
  findCommunity,
  findNearestCommunity,
} from '@nordet/core/communities/communityList';
import { isInCanada } from '@nordet/core/geo/canada';
import { describe, expect, it } from 'vitest';

const PARLIAMENT_HILL = { lat: 45.4236, lon: -75.7009 };

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('COMMUNITIES', () => {
  it('has more than 800 communities', () => {
    expect(COMMUNITIES.length).toBeGreaterThan(800);
  });

  it('has no duplicate city code', () => {
    expect(findDuplicates(COMMUNITIES.map(({ code }) => code))).toEqual([]);
  });

  it('has no duplicate name in a province', () => {
    const names = COMMUNITIES.map(({ nameEn, province }) => `${nameEn}, ${province}`);

    expect(findDuplicates(names)).toEqual([]);
  });

  it('has no two communities at one position', () => {
    expect(findDuplicates(COMMUNITIES.map(({ lat, lon }) => `${lat},${lon}`))).toEqual([]);
  });

  it('lists Sudbury once', () => {
    const matches = COMMUNITIES.filter(({ nameEn }) => nameEn.includes('Sudbury'));

    expect(matches).toMatchObject([{ code: 'on-174', nameEn: 'Greater Sudbury' }]);
  });

  it('positions every community in Canada', () => {
    expect(COMMUNITIES.filter((community) => !isInCanada(community))).toEqual([]);
  });

  it.each([
    ['Arctic Bay', 'America/Iqaluit'],
    ['Atikokan', 'America/Atikokan'],
    ['Blanc-Sablon', 'America/Blanc-Sablon'],
    ['Cranbrook', 'America/Edmonton'],
    ['Kenora', 'America/Winnipeg'],
    ['Natashquan', 'America/Toronto'],
    ['Salluit', 'America/Toronto'],
    ["St. John's", 'America/St_Johns'],
  ])('puts %s in the time zone %s', (name, timeZone) => {
    expect(COMMUNITIES.find(({ nameEn }) => nameEn === name)).toMatchObject({ timeZone });
  });
});

describe('findCommunity', () => {
  it('returns the community with its accents', () => {
    expect(findCommunity('qc-147')).toMatchObject({ nameFr: 'Montréal', province: 'QC' });
  });

  it('returns null for an unknown code', () => {
    expect(findCommunity('on-9999')).toBeNull();
  });
});

describe('findNearestCommunity', () => {
  it('returns the nearest community and its distance', () => {
    expect(findNearestCommunity(PARLIAMENT_HILL)).toMatchObject({
      community: { code: 'on-118' },
      distanceKm: expect.closeTo(2.8, 1),
    });
  });

  it.each([
    ['Cambridge', 43.36, -80.31],
    ['Cochrane', 49.06, -81.02],
    ['Peace River', 56.23, -117.29],
    ['Valemount', 52.83, -119.26],
  ])('finds %s, which the provider misplaces, from its town center', (nameEn, lat, lon) => {
    expect(findNearestCommunity({ lat, lon })?.community).toMatchObject({ nameEn });
  });

  it('skips communities that fail the predicate', () => {
    const nearest = findNearestCommunity(PARLIAMENT_HILL, ({ province }) => province === 'QC');

    expect(nearest?.community.nameEn).toBe('Gatineau');
  });

  it('returns null when no community satisfies the predicate', () => {
    expect(findNearestCommunity(PARLIAMENT_HILL, () => false)).toBeNull();
  });
});
