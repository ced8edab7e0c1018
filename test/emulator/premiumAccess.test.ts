import { randomUUID } from "node:crypto";

import { DAY_MS, MINUTE_MS } from "contracts/timeZones";
import { firestore } from "test/emulator/support/admin";
import {
  createAnonymousClient,
  createSignedInClient,
  createSignedOutClient,
} from "test/emulator/support/clients";
import {
  buildPublishedSession,
  buildPublishedThought,
} from "test/emulator/support/publishedContent";
import { buildPurchase } from "test/emulator/support/purchases";
import { writeDocuments } from "test/emulator/support/writeDocuments";

const PREMIUM_TEXT = "Text for subscribers only";
const thought = buildPublishedThought({ premium: true, body: PREMIUM_TEXT });
const session = buildPublishedSession({
  id: `0-${randomUUID()}`,
  premium: true,
  steps: [{ text: PREMIUM_TEXT, seconds: 120 }],
});

// Other test files share these collections, so each request addresses this file's documents.
const CONTENT_REQUESTS = [
  ["listThoughts", { cursor: { publishedAt: thought.publishedAt + 1, id: "0" }, type: null }],
  ["getThought", { id: thought.id }],
  ["listPrayerSessions", { cursor: null }],
];

/** Submits an active purchase that expires at `expiresAt`, then sets the store's `status`. */
async function createSubscriber({
  createClient = createSignedInClient,
  status = "active",
  expiresAt,
}) {
  const client = await createClient();
  const purchase = buildPurchase();
  const { purchaseToken } = purchase;
  await client.call("setFakeSubscription", { purchaseToken, status: "active", expiresAt });
  await client.call("verifyPurchase", purchase);
  await client.call("setFakeSubscription", { purchaseToken, status, expiresAt });
  return client;
}

async function createDeletedSubscriber() {
  const client = await createSubscriber({});
  await client.call("deleteAccount", { appleAuthorizationCode: null });
  return client;
}

const CALLERS_WITHOUT_PREMIUM = [
  ["a signed-out caller", createSignedOutClient],
  ["a free account", () => createSignedInClient()],
  ["a free anonymous user", createAnonymousClient],
  ["a lapsed subscriber", () => createSubscriber({ status: "expired", expiresAt: Date.now() - 1 })],
  ["a refunded subscriber", () => createSubscriber({ status: "refunded" })],
  ["a suspended subscriber", () => createSubscriber({ status: "suspended" })],
  [
    "a subscriber past the grace period",
    () => createSubscriber({ status: "unreachable", expiresAt: Date.now() - 3 * DAY_MS }),
  ],
  ["a deleted subscriber", createDeletedSubscriber],
];

const CALLERS_WITH_PREMIUM = [
  ["a subscriber", () => createSubscriber({})],
  ["an anonymous subscriber", () => createSubscriber({ createClient: createAnonymousClient })],
  [
    "a subscriber within the grace period",
    () => createSubscriber({ status: "unreachable", expiresAt: Date.now() - MINUTE_MS }),
  ],
];

describe.each(CONTENT_REQUESTS)("%s", (name, request) => {
  beforeAll(async () => {
    await writeDocuments("thoughts", [thought]);
    await writeDocuments("prayerSessions", [session]);
  });

  afterAll(async () => {
    await firestore.doc(`thoughts/${thought.id}`).delete();
    await firestore.doc(`prayerSessions/${session.id}`).delete();
  });

  it.each(CALLERS_WITHOUT_PREMIUM)(
    "returns the id without the premium text to %s",
    async (_description, createClient) => {
      const client = await createClient();

      const response = JSON.stringify(await client.call(name, request));

      expect(response).toMatch(new RegExp(`${thought.id}|${session.id}`));
      expect(response).not.toContain(PREMIUM_TEXT);
    },
  );

  it.each(CALLERS_WITH_PREMIUM)(
    "returns the premium text to %s",
    async (_description, createClient) => {
      const client = await createClient();

      expect(JSON.stringify(await client.call(name, request))).toContain(PREMIUM_TEXT);
    },
  );

  it("rejects a request that claims premium", async () => {
    const response = createSignedOutClient().call(name, { ...request, premium: true });

    await expect(response).rejects.toHaveProperty("code", "functions/invalid-argument");
  });
});
