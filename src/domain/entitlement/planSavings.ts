import type { StoreProduct } from "src/services/storeBilling/StoreBilling";

const MONTHS_PER_YEAR = 12;

/** Returns how much less the yearly plan costs than 12 monthly payments, rounded down, or 0. */
export function getYearlySavingsPercent(products: StoreProduct[]): number {
  const monthly = products.find(({ period }) => period === "month");
  const yearly = products.find(({ period }) => period === "year");
  if (!monthly?.priceMicros || monthly.currencyCode !== yearly?.currencyCode) {
    return 0;
  }
  const fullPriceMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor((100 * (fullPriceMicros - yearly.priceMicros)) / fullPriceMicros));
}
