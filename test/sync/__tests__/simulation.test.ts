import fc from "fast-check";

import { simulateDevices, STEP_WEIGHTS } from "test/sync/simulateDevices";

const SEED_COUNT = Number(process.env.SYNC_SIMULATION_SEED_COUNT ?? 100);
const STEP_COUNT = 80;

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  deviceIndex: fc.nat(2),
  index: fc.nat(999),
});

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 0, 1) }));
afterEach(() => jest.useRealTimers());

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  "converges on three devices and loses no text with seed %i",
  async (seed) => {
    const steps = fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: STEP_COUNT });

    const { expectedTexts, serverEntries, deviceEntries, dirtyEntries } =
      await simulateDevices(steps);

    expect(dirtyEntries).toEqual([]);
    expect(deviceEntries).toEqual([serverEntries, serverEntries, serverEntries]);
    expect(serverEntries.map(({ body }) => body)).toEqual(expect.arrayContaining(expectedTexts));
  },
);
