const INTERCHANGEABLE_WORDS = [
  ['saint', 'sainte', 'st', 'ste'],
  ['mount', 'mont', 'mt'],
  ['fort', 'ft'],
];

/** Splits `text` into lowercase words without accents, apostrophes or punctuation. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`]/g, '')
    .replace(/œ/g, 'oe')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '');
}

/** Returns `words` in each spelling that people use: "st john", "saint john" and so on. */
export function listSpellings([firstWord, ...otherWords]: string[]): string[][] {
  if (firstWord === undefined) {
    return [[]];
  }
  const variants = INTERCHANGEABLE_WORDS.find((group) => group.includes(firstWord)) ?? [firstWord];
  const endings = listSpellings(otherWords);
  return variants.flatMap((variant) => endings.map((ending) => [variant, ...ending]));
}
