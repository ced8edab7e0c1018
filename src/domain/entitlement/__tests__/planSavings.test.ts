import { getYearlySavingsPercent } from "src/domain/entitlement/planSavings";

const monthly = { period: "month", priceMicros: 5_000_000, currencyCode: "USD" };
const yearly = { period: "year", priceMicros: 30_100_000, currencyCode: "USD" };

it("rounds the savings down", () => {
  expect(getYearlySavingsPercent([monthly, yearly])).toBe(49);
});

it.each([
  ["the yearly plan costs more", [monthly, { ...yearly, priceMicros: 70_000_000 }]],
  ["the currencies differ", [monthly, { ...yearly, currencyCode: "EUR" }]],
  ["the monthly plan is missing", [yearly]],
  ["the yearly plan is missing", [monthly]],
])("returns 0 if %s", (_condition, products) => {
  expect(getYearlySavingsPercent(products)).toBe(0);
});
