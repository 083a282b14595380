import type { Product } from './billingGateway';

const MONTHS_PER_YEAR = 12;

/** Returns the yearly plan's discount on twelve monthly payments, rounded down, or null if none. */
export function getYearlySavingsPct(products: Product[]): number | null {
  const yearly = products.find(({ plan }) => plan === 'yearly');
  const monthly = products.find(({ plan }) => plan === 'monthly');
  if (!yearly || !monthly) {
    return null;
  }
  const monthlyTotalMicros = MONTHS_PER_YEAR * monthly.priceMicros;
  const savingsPct = Math.floor(
    (100 * (monthlyTotalMicros - yearly.priceMicros)) / monthlyTotalMicros,
  );
  return savingsPct > 0 ? savingsPct : null;
}
