import { ALL_WEEKDAYS } from "contracts/fields";
import { HOUR_MS } from "contracts/timeZones";
import { MAX_INSTALLATION_COUNT, saveInstallation } from "functions/src/push/installations";
import { firestore } from "test/emulator/support/admin";
import { buildRegistration } from "test/emulator/support/buildRegistration";
import {
  createAnonymousClient,
  createSignedInClient,
  createSignedOutClient,
} from "test/emulator/support/clients";
import { buildPublishedThought } from "test/emulator/support/publishedContent";
import { buildPurchase } from "test/emulator/support/purchases";
import { writeDocuments } from "test/emulator/support/writeDocuments";

async function readInstallations({ uid }) {
  const { docs } = await firestore.collection(`users/${uid}/installations`).get();
  return docs.map((snapshot) => snapshot.data());
}

describe("registerInstallation", () => {
  it("replaces the caller's registration of the installation", async () => {
    const client = await createAnonymousClient();
    await client.call("registerInstallation", buildRegistration());
    const registration = buildRegistration({ timeZone: "Asia/Tokyo", reminders: [] });

    await client.call("registerInstallation", registration);

    expect(await readInstallations(client)).toMatchObject([{ ...registration, nextSendAt: null }]);
  });

  it("keeps only the newest registration of a token", async () => {
    const [previousClient, client] = [await createAnonymousClient(), await createSignedInClient()];
    const registration = buildRegistration();
    await previousClient.call("registerInstallation", registration);

    await client.call("registerInstallation", registration);

    expect(await readInstallations(previousClient)).toHaveLength(0);
    expect(await readInstallations(client)).toHaveLength(1);
  });

  it("removes the oldest registration past the limit", async () => {
    const client = await createSignedInClient();

    for (let index = 0; index <= MAX_INSTALLATION_COUNT; index += 1) {
      await saveInstallation(
        client.uid,
        buildRegistration({ installationId: `phone-${index}`, reminders: [] }),
        index,
      );
    }

    const ids = (await readInstallations(client)).map(({ installationId }) => installationId);
    expect(ids).toHaveLength(MAX_INSTALLATION_COUNT);
    expect(ids).not.toContain("phone-0");
  });

  it.each([
    { timeZone: "Mars/Olympus" },
    { token: "a/b" },
    { installationId: "a/b" },
    { uid: "other" },
    { reminders: [{ time: "24:00", days: 1 }] },
    { reminders: [{ time: "08:00", days: 0 }] },
  ])("rejects %j", async (overrides) => {
    const client = await createSignedInClient();

    const response = client.call("registerInstallation", buildRegistration(overrides));

    await expect(response).rejects.toHaveProperty("code", "functions/invalid-argument");
  });

  it("rejects a call without an ID token", async () => {
    const response = createSignedOutClient().call("registerInstallation", buildRegistration());

    await expect(response).rejects.toHaveProperty("code", "functions/unauthenticated");
  });

  it("rejects the ID token of a deleted account", async () => {
    const client = await createSignedInClient();
    await client.call("deleteAccount", { appleAuthorizationCode: null });

    const response = client.call("registerInstallation", buildRegistration());

    await expect(response).rejects.toHaveProperty("details.reason", "account-deleted");
  });
});

describe("unregisterInstallation", () => {
  it("removes the caller's registration and not another user's with the same id", async () => {
    const [client, otherClient] = [await createSignedInClient(), await createSignedInClient()];
    await client.call("registerInstallation", buildRegistration());
    await otherClient.call("registerInstallation", buildRegistration());

    await client.call("unregisterInstallation", { installationId: "phone" });

    expect(await readInstallations(client)).toHaveLength(0);
    expect(await readInstallations(otherClient)).toHaveLength(1);
  });
});

describe("a subscriber with a due reminder", () => {
  const thought = buildPublishedThought();

  beforeAll(() => writeDocuments("thoughts", [thought]));
  afterAll(() => firestore.doc(`thoughts/${thought.id}`).delete());

  async function createNotifiedSubscriber() {
    const client = await createSignedInClient();
    await client.call("verifyPurchase", buildPurchase());
    const time = new Date().toISOString().slice(11, 16);
    const registration = buildRegistration({ reminders: [{ time, days: ALL_WEEKDAYS }] });
    await saveInstallation(client.uid, registration, Date.now() - HOUR_MS);
    const pushes = await client.call("runThoughtReminders", { token: registration.token });
    return { ...client, pushes };
  }

  it("gets one push from the emulator's fake sender", async () => {
    const { pushes } = await createNotifiedSubscriber();

    expect(pushes).toMatchObject([{ data: { thoughtId: expect.any(String) } }]);
  });

  it("has no entitlement, installation or push history after deleteAccount", async () => {
    const { call, uid } = await createNotifiedSubscriber();

    await call("deleteAccount", { appleAuthorizationCode: null });

    expect(await firestore.doc(`users/${uid}`).listCollections()).toEqual([]);
    expect(await firestore.doc(`entitlements/${uid}`).get()).toHaveProperty("exists", false);
  });
});
