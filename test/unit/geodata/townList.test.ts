import { COMMUNITIES } from '@nordet/core/communities/communityList';
import { getTowns } from '@nordet/core/communities/townList';
import { isInCanada } from '@nordet/core/geo/canada';
import { describe, expect, it } from 'vitest';

const townNames = getTowns().map(({ name, province }) => `${name}, ${province}`);

describe('getTowns', () => {
  it.each(['Surrey, BC', 'Burnaby, BC', 'Brossard, QC', 'Saanich, BC', 'Scarborough, ON'])(
    'includes %s',
    (name) => {
      expect(townNames).toContain(name);
    },
  );

  it.each(['West End, BC', 'Yaletown, BC', 'Okanagan, BC'])(
    'omits %s, which is not a town',
    (name) => {
      expect(townNames).not.toContain(name);
    },
  );

  it('starts with the largest town', () => {
    expect(townNames[0]).toBe('Surrey, BC');
  });

  it('has no duplicate name in a province', () => {
    expect(new Set(townNames).size).toBe(townNames.length);
  });

  it('repeats no community', () => {
    const repeats = COMMUNITIES.filter(({ nameEn, province }) =>
      townNames.includes(`${nameEn}, ${province}`),
    );

    expect(repeats).toEqual([]);
  });

  it('omits a town whose community has a qualified name', () => {
    expect(townNames).not.toContain('Ottawa, ON');
  });

  it('positions every town in Canada', () => {
    expect(getTowns().filter((town) => !isInCanada(town))).toEqual([]);
  });
});
