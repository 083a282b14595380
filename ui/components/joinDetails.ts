/** Joins the `details` that are present, as in "Home · Official · 4:00 pm". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join('\u00a0· ');
}
