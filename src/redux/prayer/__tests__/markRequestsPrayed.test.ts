import { MINUTE_MS } from "contracts/timeZones";
import { markRequestsPrayed } from "src/redux/prayer/prayerThunks";
import { rowSlices } from "src/redux/rows/rowSlices";
import { patchRows, saveRows } from "src/redux/rows/writeRows";
import { buildPrayerRequest } from "test/support/builders/rows";
import { createInMemoryServer } from "test/sync/createInMemoryServer";

jest.useFakeTimers();

let phone;
let tablet;

async function syncDevices(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}

const getRequests = (device) => device.select(rowSlices.prayerRequests.selectAll);

beforeEach(async () => {
  const server = createInMemoryServer();
  [phone, tablet] = [await server.createDevice("owner"), await server.createDevice("owner")];
  await phone.dispatch(saveRows("prayerRequests", [buildPrayerRequest({ id: "request" })]));
  await syncDevices(phone, tablet);
  jest.advanceTimersByTime(MINUTE_MS);
});

it("syncs lastPrayedAt to another device", async () => {
  await phone.dispatch(markRequestsPrayed(["request"]));

  await syncDevices(phone, tablet);

  expect(getRequests(tablet)).toMatchObject([{ lastPrayedAt: Date.now() }]);
});

it.each([
  ["edit", { note: "Surgery on Friday" }, [{ note: "Surgery on Friday" }]],
  ["deletion", { deleted: true }, []],
])("keeps another device's earlier %s", async (_, changes, expectedRequests) => {
  await tablet.dispatch(patchRows("prayerRequests", ["request"], changes));
  jest.advanceTimersByTime(MINUTE_MS);
  await phone.dispatch(markRequestsPrayed(["request"]));

  await syncDevices(tablet, phone, tablet);

  expect(getRequests(tablet)).toMatchObject(expectedRequests);
});
