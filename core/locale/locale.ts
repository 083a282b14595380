import { z } from 'zod';

export const localeSchema = z.enum(['en', 'fr']);
export type Locale = z.infer<typeof localeSchema>;

/** Returns `record[fieldEn]` or `record[fieldFr]`, as in `getLocalized(warning, 'text', 'fr')`. */
export function getLocalized<
  Field extends string,
  Source extends Record<`${Field}En` | `${Field}Fr`, string | null>,
>(record: Source, field: Field, locale: Locale): Source[`${Field}En`] | Source[`${Field}Fr`] {
  return locale === 'fr' ? record[`${field}Fr`] : record[`${field}En`];
}
