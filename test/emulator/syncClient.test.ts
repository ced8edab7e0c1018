import { DAY_MS, HOUR_MS } from "contracts/timeZones";
import { waitUntil } from "dev/waitUntil";
import { purgeDeletedRows } from "functions/src/sync/purgeDeletedRows";
import { deleteAccount } from "src/redux/account/deleteAccount";
import { signOut } from "src/redux/account/signOut";
import { mergeIntoCurrentAccount } from "src/redux/sync/syncThunks";
import { createSignedOutClient } from "test/emulator/support/clients";
import { createUniqueEmail } from "test/support/builders/createUniqueEmail";
import { createEmulatorDevice } from "test/sync/createEmulatorDevice";
import "test/emulator/support/admin";

let email;
let phone;
let tablet;

async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}

async function readAccountBodies(accountEmail) {
  const device = await createEmulatorDevice(createSignedOutClient());
  await device.signIn(accountEmail);
  await device.sync();
  device.stop();
  return device.getStatus() === "idle" ? device.getBodies() : device.loggedErrors;
}

beforeEach(async () => {
  email = createUniqueEmail();
  phone = await createEmulatorDevice(createSignedOutClient());
  tablet = await createEmulatorDevice(createSignedOutClient());
});

afterEach(() => {
  phone.stop();
  tablet.stop();
});

it("shows 3 entries that were written while signed out on a second device", async () => {
  for (const body of ["A", "B", "C"]) {
    await phone.saveEntry(body, body);
  }
  phone.startTriggers();
  tablet.startTriggers();

  await phone.signIn(email);
  await waitUntil(() => phone.getPendingCount() === 0);
  await tablet.signIn(email);
  await waitUntil(() => tablet.getEntries().length > 0);

  expect(tablet.getBodies()).toEqual(["A", "B", "C"]);
});

describe("two devices that share an entry", () => {
  beforeEach(async () => {
    await Promise.all([phone.signIn(email), tablet.signIn(email)]);
    await phone.saveEntry("entry", "original");
    await syncInOrder(phone, tablet);
  });

  it("keep an edit pending in airplane mode, and sync it on reconnecting", async () => {
    phone.startTriggers();
    phone.setOnline(false);
    await phone.editEntry("entry", "edited");
    await phone.sync();
    expect([phone.getStatus(), phone.getPendingCount()]).toEqual(["offline", 1]);

    phone.setOnline(true);
    await waitUntil(() => phone.getPendingCount() === 0);

    expect(await readAccountBodies(email)).toEqual(["edited"]);
  });

  it("both drop the entry after one deletes it", async () => {
    await phone.deleteEntry("entry");

    await syncInOrder(phone, tablet);

    expect([phone.getBodies(), tablet.getBodies()]).toEqual([[], []]);
  });

  it.each([
    ["ahead", HOUR_MS],
    ["behind", -HOUR_MS],
  ])("keep both texts of a conflict when one clock is an hour %s", async (_, offsetMs) => {
    tablet.clock.skipTime(offsetMs);
    await phone.editEntry("entry", "phone");
    await tablet.editEntry("entry", "tablet");

    await syncInOrder(phone, tablet, phone);

    expect(phone.getBodies()).toEqual(["phone", "tablet"]);
    expect(tablet.getBodies()).toEqual(["phone", "tablet"]);
  });

  it("give the loser of a conflict the winning row", async () => {
    await tablet.editEntry("entry", "earlier");
    phone.clock.skipTime(HOUR_MS);
    await phone.editEntry("entry", "later");
    await phone.sync();
    tablet.backend.dropNextResponse("syncPull");

    await tablet.sync();

    expect(tablet.getEntries()).toEqual(phone.getEntries());
  });

  it.each([
    ["before", -HOUR_MS],
    ["after", HOUR_MS],
  ])("keep a text that was edited offline %s the other's delete", async (_, offsetMs) => {
    phone.clock.skipTime(1000);
    tablet.clock.skipTime(offsetMs);
    await tablet.editEntry("entry", "edited");
    await phone.deleteEntry("entry");

    await syncInOrder(phone, tablet, phone);

    expect([phone.getBodies(), tablet.getBodies()]).toEqual([["edited"], ["edited"]]);
  });

  it("restore no deleted entry after one was offline for 60 days", async () => {
    await phone.deleteEntry("entry");
    await phone.sync();
    await purgeDeletedRows(Date.now() + 60 * DAY_MS);
    tablet.clock.skipTime(60 * DAY_MS);

    await syncInOrder(tablet, phone);

    expect([phone.getBodies(), tablet.getBodies()]).toEqual([[], []]);
  });

  it("make no duplicate after a lost response and a restart", async () => {
    await phone.editEntry("entry", "first");
    phone.backend.dropNextResponse("syncPush");
    await phone.sync();
    await phone.restart();
    await phone.editEntry("entry", "second");

    await syncInOrder(phone, tablet);

    expect([phone.getBodies(), tablet.getBodies()]).toEqual([["second"], ["second"]]);
  });

  it("keep an edit pending that was made during a push", async () => {
    await phone.editEntry("entry", "first");
    phone.backend.runBeforeNextResponse("syncPush", () => phone.editEntry("entry", "second"));

    await phone.sync();

    expect(phone.getEntries()).toMatchObject([{ body: "second", dirty: true, serverVersion: 2 }]);
  });

  it("keep an unsynced row through a sign-out", async () => {
    await phone.editEntry("entry", "edited");

    await phone.dispatch(signOut());
    await phone.restart();
    await phone.signIn(email);
    await syncInOrder(phone, tablet);

    expect(tablet.getBodies()).toEqual(["edited"]);
  });

  it("upload everything to a new account after the account is deleted", async () => {
    await phone.dispatch(deleteAccount("keep"));

    await phone.signIn(email);
    await phone.sync();

    expect(await readAccountBodies(email)).toEqual(["original"]);
  });

  it("move no row between accounts when one switches during a pull", async () => {
    const otherEmail = createUniqueEmail();
    await tablet.saveEntry("private", "private");
    await tablet.sync();
    phone.backend.runBeforeNextResponse("syncPull", () => phone.signIn(otherEmail));

    await syncInOrder(phone, phone);
    expect(await readAccountBodies(otherEmail)).toEqual([]);
    await phone.dispatch(mergeIntoCurrentAccount());

    expect(await readAccountBodies(otherEmail)).toEqual(["original"]);
  });

  it("upload no row with the token of an account that signs in before a push is sent", async () => {
    const otherEmail = createUniqueEmail();
    await phone.editEntry("entry", "private");
    phone.backend.interceptNext("syncPush", async (send) => {
      await phone.signIn(otherEmail);
      return send();
    });

    await phone.sync();

    expect(await readAccountBodies(otherEmail)).toEqual([]);
  });
});
