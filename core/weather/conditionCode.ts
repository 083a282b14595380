/** The provider's condition codes by trait. Codes 30 to 39 are the night forms of 0 to 9. */
const CODES_BY_TRAIT = {
  precipitation: [6, 7, 8, 9, 11, 12, 13, 14, 15, 16, 17, 18, 19, 27, 28, 36, 37, 38, 39, 46, 47],
  rain: [6, 7, 9, 12, 13, 14, 15, 19, 28, 36, 37, 39, 46],
  snow: [7, 8, 15, 16, 17, 18, 37, 38],
  blowingSnow: [25, 40],
  /** Freezing rain and ice pellets. Freezing drizzle shares code 28 with drizzle. */
  freezing: [14, 27],
  thunderstorm: [9, 19, 39, 46, 47],
  fog: [24],
  smoke: [44],
};

export type ConditionTrait = keyof typeof CODES_BY_TRAIT;

/** Returns false for a null or unknown `conditionCode`. */
export function hasConditionTrait(conditionCode: string | null, trait: ConditionTrait): boolean {
  return conditionCode !== null && CODES_BY_TRAIT[trait].includes(Number(conditionCode));
}

/** Also reads `summaryEn`, because no code distinguishes freezing drizzle from drizzle. */
export function isFreezingPrecipitation({
  conditionCode,
  summaryEn,
}: {
  conditionCode: string | null;
  summaryEn: string | null;
}): boolean {
  return (
    hasConditionTrait(conditionCode, 'freezing') || /freezing (rain|drizzle)/i.test(summaryEn ?? '')
  );
}
