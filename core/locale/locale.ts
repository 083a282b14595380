import { z } from 'zod';

export const localeSchema = z.enum(['en', 'fr']);
export type Locale = z.infer<typeof localeSchema>;

/** Returns `record[fieldEn]` or `record[fieldFr]`, as in `getLocalized(warning, 'text', 'fr')`. */
export function getLocalized<Field extends string, Text extends string | null>(
  record: Record<`${NoInfer<Field>}En` | `${NoInfer<Field>}Fr`, Text>,
  field: Field,
  locale: Locale,
): Text {
  return locale === 'fr' ? record[`${field}Fr`] : record[`${field}En`];
}
