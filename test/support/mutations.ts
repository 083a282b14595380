import fc from 'fast-check';

/** Values that pass a type check, but that PostgreSQL or date arithmetic may not accept. */
export const EDGE_VALUES = [
  '',
  '\0',
  '\ud800',
  'NaN',
  '1e999',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-05:00',
  -1,
  0.5,
  1e308,
  null,
];

/** Lists one function for each value nested in `value`, which returns a copy with it replaced. */
function listReplacers(value: unknown): ((replacement: unknown) => unknown)[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => {
    const replaceChild = (replacement: unknown) =>
      Object.assign(structuredClone(value), { [key]: replacement });
    const nestedReplacers = listReplacers(child).map(
      (replaceNested) => (replacement: unknown) => replaceChild(replaceNested(replacement)),
    );
    return [replaceChild, ...nestedReplacers];
  });
}

/** Generates copies of `document` in which one value, at any depth, is replaced. */
export function createMutationArbitrary(document: object) {
  const replacements = fc.oneof(fc.constantFrom(...EDGE_VALUES), fc.jsonValue({ maxDepth: 2 }));
  return fc
    .tuple(fc.noBias(fc.constantFrom(...listReplacers(document))), replacements)
    .map(([replaceValue, replacement]) => replaceValue(replacement));
}
