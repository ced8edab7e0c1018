import { DAY_MS } from "contracts/timeZones";
import { purgeDeletedRows } from "src/redux/sync/purgeDeletedRows";
import { createInMemoryServer } from "test/sync/createInMemoryServer";

jest.useFakeTimers();

let server;
let device;

beforeEach(async () => {
  server = createInMemoryServer();
  device = await server.createDevice("owner");
});

describe("the local purge", () => {
  async function countStoredEntriesAfter(dayCount) {
    device.clock.skipTime(dayCount * DAY_MS);
    await device.dispatch(purgeDeletedRows());
    return [...device.storage.values.keys()].filter((key) => key.includes("journalEntries")).length;
  }

  beforeEach(async () => {
    await device.saveEntry("a", "A");
    device.clock.skipTime(DAY_MS);
  });

  it.each([
    [29, 1],
    [30, 0],
  ])("on a device without an account, after %i days leaves %i rows", async (dayCount, rowCount) => {
    await device.deleteEntry("a");

    expect(await countStoredEntriesAfter(dayCount)).toBe(rowCount);
  });

  it("keeps a row that is not deleted", async () => {
    expect(await countStoredEntriesAfter(60)).toBe(1);
  });

  it("removes a deletion that has synced", async () => {
    await device.deleteEntry("a");
    await device.sync();

    expect(await countStoredEntriesAfter(30)).toBe(0);
  });

  it("keeps a deletion that the account has not received", async () => {
    await device.sync();
    device.switchAccount(null);
    await device.deleteEntry("a");

    expect(await countStoredEntriesAfter(60)).toBe(1);
  });
});
