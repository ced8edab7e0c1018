import { Query, Transaction } from "firebase-admin/firestore";

import { ALL_WEEKDAYS } from "contracts/fields";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "contracts/timeZones";
import { grantPurchase } from "functions/src/purchases/grantPurchase";
import { saveInstallation } from "functions/src/push/installations";
import { sendDueReminders } from "functions/src/push/sendDueReminders";
import { buildRegistration } from "test/emulator/support/buildRegistration";
import { firestore } from "test/emulator/support/isolatedFirestore";
import { buildPublishedThought } from "test/emulator/support/publishedContent";
import { buildSubscription, createMockVerifier } from "test/emulator/support/purchases";
import { writeDocuments } from "test/emulator/support/writeDocuments";

const UID = "user";
/** A Monday, at the time of the default reminder. */
const DUE_AT = Date.parse("2027-02-01T08:00:00Z");

let verifier;
let send;

function runScheduler(now) {
  return sendDueReminders(() => verifier, { send }, now);
}

async function registerInstallation({ uid = UID, now = DUE_AT - HOUR_MS, ...overrides } = {}) {
  const registration = buildRegistration(overrides);
  await saveInstallation(uid, registration, now);
  return registration;
}

/** Runs the scheduler twice at each step and returns the time of each push. */
async function collectSendTimes(startAt, endAt, stepMs) {
  const sendTimes = [];
  for (let now = startAt; now <= endAt; now += stepMs) {
    send.mockImplementation(async () => sendTimes.push(new Date(now).toISOString()));
    await runScheduler(now);
    await runScheduler(now);
  }
  return sendTimes;
}

function getSentIds() {
  return send.mock.calls.map(([message]) => message.data.thoughtId);
}

beforeEach(async () => {
  verifier = createMockVerifier();
  send = jest.fn().mockResolvedValue("sent");
  const purchase = { store: "apple", purchaseId: "purchase", subscription: buildSubscription() };
  await grantPurchase({ uid: UID, isAnonymous: false }, purchase, 0);
  await writeDocuments("thoughts", [
    buildPublishedThought({ id: "older", publishedAt: 1000 }),
    buildPublishedThought({ id: "newer", publishedAt: 2000, title: "Rest", premium: true }),
    buildPublishedThought({ id: "future", publishedAt: Date.parse("2099-01-01") }),
  ]);
});

afterEach(() => jest.restoreAllMocks());

describe("schedule", () => {
  it.each([
    ["02:30", "2027-03-14", "2027-03-14T07:30:00.000Z"],
    ["01:30", "2027-11-07", "2027-11-07T05:30:00.000Z"],
  ])("sends one push for %s New York time on %s", async (time, date, expectedTime) => {
    const startAt = Date.parse(`${date}T04:00:00Z`);
    await registerInstallation({
      now: startAt,
      timeZone: "America/New_York",
      reminders: [{ time, days: ALL_WEEKDAYS }],
    });

    const sendTimes = await collectSendTimes(startAt, startAt + 6 * HOUR_MS, 30 * MINUTE_MS);

    expect(sendTimes).toEqual([expectedTime]);
  });

  it("sends only on the weekdays of the reminder's time zone", async () => {
    await registerInstallation({
      timeZone: "Asia/Tokyo",
      reminders: [{ time: "08:00", days: 0b10 }],
    });
    const startAt = Date.parse("2027-02-01T23:00:00Z");

    const sendTimes = await collectSendTimes(startAt, startAt + 13 * DAY_MS, DAY_MS);

    expect(sendTimes).toEqual(["2027-02-07T23:00:00.000Z", "2027-02-14T23:00:00.000Z"]);
  });

  it("sends one push when two runs are concurrent", async () => {
    await registerInstallation();

    await Promise.all([runScheduler(DUE_AT), runScheduler(DUE_AT + 1)]);

    expect(send).toHaveBeenCalledTimes(1);
  });

  it.each([
    [HOUR_MS, 1],
    [HOUR_MS + 1, 0],
  ])("with a delay of %i ms sends %i pushes", async (delayMs, pushCount) => {
    await registerInstallation();

    await runScheduler(DUE_AT + delayMs);

    expect(send).toHaveBeenCalledTimes(pushCount);
  });

  it("sends today's reminder after yesterday's was missed", async () => {
    await registerInstallation();

    await runScheduler(DUE_AT + DAY_MS);

    expect(send).toHaveBeenCalledTimes(1);
  });

  it("keeps a due reminder when the installation registers again before the run", async () => {
    await registerInstallation();
    await registerInstallation({ now: DUE_AT + 1 });

    await runScheduler(DUE_AT + 2);

    expect(send).toHaveBeenCalledTimes(1);
  });

  it("does not resend when a registration that started before the run commits after it", async () => {
    await registerInstallation();
    await runScheduler(DUE_AT);
    await registerInstallation({ now: DUE_AT - 1 });

    await runScheduler(DUE_AT + MINUTE_MS);

    expect(send).toHaveBeenCalledTimes(1);
  });

  it("reads only the installations that are due", async () => {
    await registerInstallation();
    await registerInstallation({
      installationId: "later",
      reminders: [{ time: "08:01", days: ALL_WEEKDAYS }],
    });
    await registerInstallation({ installationId: "unscheduled", reminders: [] });
    const spies = [jest.spyOn(Query.prototype, "get"), jest.spyOn(Transaction.prototype, "get")];

    await runScheduler(DUE_AT);

    const results = await Promise.all(
      spies.flatMap((spy) => spy.mock.results.map(({ value }) => value)),
    );
    const paths = results.flatMap((result) => result.docs ?? [result]).map(({ ref }) => ref.path);
    expect(new Set(paths.filter((path) => path.includes("/installations/")))).toEqual(
      new Set([`users/${UID}/installations/phone`]),
    );
  });
});

describe("content", () => {
  it("sends the id and title of the thought and no other part of it", async () => {
    const { token } = await registerInstallation();

    await runScheduler(DUE_AT);

    expect(send).toHaveBeenCalledWith({
      platform: "ios",
      token,
      title: "A thought for you, whenever you're ready",
      body: "Rest",
      data: { thoughtId: "newer" },
      timeToLiveMs: HOUR_MS,
    });
  });

  it("repeats a thought only after every published one was sent", async () => {
    await registerInstallation();

    await collectSendTimes(DUE_AT, DUE_AT + 3 * DAY_MS, DAY_MS);

    expect(getSentIds()).toEqual(["newer", "older", "newer", "older"]);
  });

  it("sends a backdated thought before it repeats another", async () => {
    await registerInstallation();
    await collectSendTimes(DUE_AT, DUE_AT + DAY_MS, DAY_MS);
    await writeDocuments("thoughts", [buildPublishedThought({ id: "backdated", publishedAt: 1 })]);

    await runScheduler(DUE_AT + 2 * DAY_MS);

    expect(getSentIds().at(-1)).toBe("backdated");
  });

  it("does not repeat a thought after the subscriber's uid changes", async () => {
    const { token } = await registerInstallation();
    await runScheduler(DUE_AT);
    const purchase = { store: "apple", purchaseId: "purchase", subscription: buildSubscription() };
    await grantPurchase({ uid: "anonymous", isAnonymous: true }, purchase, DUE_AT + HOUR_MS);
    await registerInstallation({ uid: "anonymous", now: DUE_AT + HOUR_MS, token });

    await runScheduler(DUE_AT + DAY_MS);

    expect(getSentIds()).toEqual(["newer", "older"]);
  });

  it("sends the same thought to two installations of a user", async () => {
    await registerInstallation();
    await registerInstallation({ installationId: "tablet" });

    await runScheduler(DUE_AT);

    expect(getSentIds()).toEqual(["newer", "newer"]);
  });
});

describe("recipients", () => {
  it("sends nothing to a free user", async () => {
    await registerInstallation({ uid: "free" });

    await runScheduler(DUE_AT);

    expect(send).not.toHaveBeenCalled();
  });

  it.each(["expired", "refunded"])("sends nothing if the store returns %s", async (lapseReason) => {
    await registerInstallation();
    verifier.fetchSubscription.mockResolvedValue(buildSubscription({ lapseReason }));

    await runScheduler(DUE_AT);

    expect(send).not.toHaveBeenCalled();
  });

  it("sends nothing to an account whose deletion has started", async () => {
    await registerInstallation();
    await firestore.doc(`deletionMarkers/${UID}`).set({ completedAt: null });

    await runScheduler(DUE_AT);

    expect(send).not.toHaveBeenCalled();
  });

  it("deletes the installation of an invalid token", async () => {
    await registerInstallation();
    send.mockResolvedValue("invalid_token");

    await runScheduler(DUE_AT);

    expect(await firestore.collectionGroup("installations").get()).toHaveProperty("size", 0);
  });

  it("keeps an installation that registered a new token during the send", async () => {
    await registerInstallation();
    send.mockImplementation(async () => {
      await registerInstallation({ now: DUE_AT });
      return "invalid_token";
    });

    await runScheduler(DUE_AT);

    expect(await firestore.collectionGroup("installations").get()).toHaveProperty("size", 1);
  });
});
