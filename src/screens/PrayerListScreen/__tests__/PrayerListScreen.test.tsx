import { screen } from "@testing-library/react-native";

import { PRAYER_REQUEST_NAME_MAX_LENGTH } from "contracts/rows";
import { launchApp, press, renderApp, typeText } from "test/support/app/renderApp";
import { buildPrayerRequest } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import { lockJournal } from "test/support/steps/accountSteps";

/** Already January 4 in UTC. */
const CREATED_AT = Date.parse("2027-01-03T22:00:00-05:00");

async function openList(prayerRequests = []) {
  const phone = await renderApp({ prayerRequests });
  await press("Prayer");
  await press(/^Prayer list/);
  return phone;
}

async function openRequest(overrides = {}) {
  const request = buildPrayerRequest({ name: "My sister", createdAt: CREATED_AT, ...overrides });
  const phone = await openList([request]);
  await press(/My sister/);
  return phone;
}

async function typeNewRequest(name) {
  const phone = await openList();
  await press("Add a person or need");
  await typeText("Person or need", name);
  return phone;
}

const readRequests = (phone) => phone.readStoredRows("prayerRequests");
const failRequestWrites = (phone) => {
  phone.storage.shouldFailWrite = (key) => key.includes("prayerRequests");
};

describe("adding a request", () => {
  it("shows it in the list", async () => {
    await typeNewRequest("  My sister ");

    await press("Save");

    expect(screen.getByRole("button", { name: /^My sister/ })).toBeOnTheScreen();
  });

  it.each([
    ["a blank name", "   ", "Add a name or a few words."],
    [
      "a long name",
      "a".repeat(PRAYER_REQUEST_NAME_MAX_LENGTH + 2),
      "This is 2 characters too long.",
    ],
  ])("rejects %s", async (_title, name, expectedError) => {
    const phone = await typeNewRequest(name);

    await press("Save");

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(await readRequests(phone)).toEqual([]);
  });

  it("keeps the text after a failed write", async () => {
    failRequestWrites(await typeNewRequest("My sister"));

    await press("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByDisplayValue("My sister")).toBeOnTheScreen();
  });

  it("asks before discarding typed text", async () => {
    await typeNewRequest("My sister");

    await press("Back");

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });
});

describe("a request", () => {
  it("keeps its dates when it is edited", async () => {
    const phone = await openRequest({ lastPrayedAt: CREATED_AT + 1 });

    await press("Edit");
    await typeText("Note (optional)", "For rest");
    await press("Save");

    expect(await readRequests(phone)).toMatchObject([
      { name: "My sister", note: "For rest", createdAt: CREATED_AT, lastPrayedAt: CREATED_AT + 1 },
    ]);
  });

  it("leaves the active list when it is archived", async () => {
    await openRequest();

    await press("Archive");

    expect(screen.queryByText("My sister")).toBeNull();
  });

  it("can be restored from the archive", async () => {
    const phone = await openList([buildPrayerRequest({ name: "My sister", status: "archived" })]);

    await press("Archived", "tab");
    await press(/My sister/);
    await press("Pray for this again");

    expect(await readRequests(phone)).toMatchObject([{ status: "active" }]);
  });

  it("is deleted only after confirmation", async () => {
    const phone = await openRequest();

    await press("Delete");
    expect(await readRequests(phone)).toMatchObject([{ deleted: false }]);

    await press("Delete");
    expect(await readRequests(phone)).toMatchObject([{ deleted: true }]);
  });

  it("reports a failed change", async () => {
    failRequestWrites(await openRequest());

    await press("Archive");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be saved/);
  });
});

describe("Mark answered", () => {
  it("writes an answered prayer since the local date of the request", async () => {
    const phone = await openRequest();

    await press("Mark answered");
    await typeText("Entry", "She is home.");
    await press("Save");

    expect(await phone.readStoredRows("journalEntries")).toMatchObject([
      { kind: "answered_prayer", title: "My sister", prayedSince: "2027-01-03" },
    ]);
    expect(await readRequests(phone)).toMatchObject([{ status: "answered" }]);
  });

  it("leaves the request active until the entry is saved", async () => {
    const phone = await openRequest();

    await press("Mark answered");

    expect(await readRequests(phone)).toMatchObject([{ status: "active" }]);
  });
});

it("shows no request while the journal is locked", async () => {
  const phone = await createTestPhone({
    prayerRequests: [buildPrayerRequest({ name: "Private" })],
  });
  await lockJournal(phone);
  await launchApp(phone);

  await press("Prayer");
  await press(/^Prayer list/);

  expect(screen.getByRole("button", { name: "Unlock" })).toBeOnTheScreen();
  expect(screen.queryByText("Private", { includeHiddenElements: true })).toBeNull();
});
