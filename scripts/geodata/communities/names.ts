/** Reduces `name` to a key that ignores case, accents, punctuation and "Saint" abbreviations. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replace(/\b(sainte?|ste)\b/g, 'st')
    .replace(/[^a-z0-9]/g, '');
}
