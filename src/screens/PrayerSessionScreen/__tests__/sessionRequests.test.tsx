import { screen } from "@testing-library/react-native";

import { APP_SWITCHER } from "dev/fakes/fakeAppLifecycle";
import { JOURNAL_LOCK_DOCUMENT } from "src/redux/journalLock/journalLockThunks";
import { advanceTimeBy, launchApp, press } from "test/support/app/renderApp";
import { buildPrayerRequest } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import { switchToApp } from "test/support/steps/phoneSteps";

const ANY_NAME = /^(Recent|Older|Never|Archived|Answered)$/;

/** Opens the second step of the 2-minute intercession, whose `requestCount` is 2. */
async function openRequestStep({ isLockEnabled = false } = {}) {
  const phone = await createTestPhone({
    settings: { isReadAloudEnabled: true },
    prayerRequests: [
      buildPrayerRequest({ name: "Recent", lastPrayedAt: 2000 }),
      buildPrayerRequest({ name: "Older", lastPrayedAt: 1000 }),
      buildPrayerRequest({ name: "Never" }),
      buildPrayerRequest({ name: "Archived", status: "archived" }),
      buildPrayerRequest({ name: "Answered", status: "answered" }),
    ],
  });
  await phone.database.documents.write(JOURNAL_LOCK_DOCUMENT, { isEnabled: isLockEnabled });
  await launchApp(phone);
  await press("Prayer");
  await press("Someone on Your Heart, 2 minutes");
  await press("Skip step");
  return phone;
}

const getVisibleNames = () => screen.queryAllByText(ANY_NAME).map((text) => text.props.children);

async function readNamesPrayedToday(phone) {
  const requests = await phone.readStoredRows("prayerRequests");
  return requests.filter(({ lastPrayedAt }) => lastPrayedAt > 2000).map(({ name }) => name);
}

it("names the least recently prayed for, and keeps them for the whole step", async () => {
  await openRequestStep();

  await advanceTimeBy(10_000);

  expect(getVisibleNames()).toEqual(["Never", "Older"]);
});

it("reads the names aloud", async () => {
  const phone = await openRequestStep();

  expect(phone.speech.state.get().spokenText).toContain("Never.\nOlder.");
});

it("updates lastPrayedAt of only the names that were shown", async () => {
  const phone = await openRequestStep();

  await advanceTimeBy(10_000);

  expect(await readNamesPrayedToday(phone)).toEqual(["Older", "Never"]);
});

it("keeps lastPrayedAt if the step is skipped immediately", async () => {
  const phone = await openRequestStep();

  await press("Skip step");
  await advanceTimeBy(10_000);

  expect(await readNamesPrayedToday(phone)).toEqual([]);
});

describe("with the journal lock", () => {
  it("shows no request", async () => {
    await openRequestStep({ isLockEnabled: true });

    await advanceTimeBy(10_000);

    expect(getVisibleNames()).toEqual([]);
  });

  it("speaks no request", async () => {
    const phone = await openRequestStep({ isLockEnabled: true });

    await advanceTimeBy(10_000);

    expect(phone.speech.state.get().spokenText).not.toContain("Never");
  });

  it("updates lastPrayedAt of no request", async () => {
    const phone = await openRequestStep({ isLockEnabled: true });

    await advanceTimeBy(10_000);

    expect(await readNamesPrayedToday(phone)).toEqual([]);
  });

  it("shows the names after unlocking", async () => {
    await openRequestStep({ isLockEnabled: true });

    await press("Unlock your prayer list");

    expect(getVisibleNames()).toEqual(["Never", "Older"]);
  });

  it("hides the names in the app switcher", async () => {
    const phone = await openRequestStep({ isLockEnabled: true });
    await press("Unlock your prayer list");

    await switchToApp(phone, APP_SWITCHER);

    expect(getVisibleNames()).toEqual([]);
  });
});
