import * as v from "valibot";

import { rowSchemas, TABLE_NAMES } from "contracts/rows";
import { generateSampleData } from "dev/sampleData/generateSampleData";

const OPTIONS = {
  size: "oneMonth",
  now: Date.UTC(2026, 2, 10, 15),
  timeZone: "America/New_York",
  installationId: "phone",
};

it.each(TABLE_NAMES)("generates valid %s with distinct ids", (table) => {
  const rows = generateSampleData(OPTIONS)[table];

  expect(rows).not.toHaveLength(0);
  expect(rows.filter((row) => !v.is(rowSchemas[table], row))).toEqual([]);
  expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
});

it("generates the same rows for the same options", () => {
  expect(generateSampleData(OPTIONS)).toEqual(generateSampleData(OPTIONS));
});

it("generates no row later than now", () => {
  const rows = Object.values(generateSampleData(OPTIONS)).flat();

  expect(rows.filter(({ updatedAt }) => updatedAt > OPTIONS.now)).toEqual([]);
});
