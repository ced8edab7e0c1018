// Runs the app's store, listeners and Firebase adapters against the emulators, on a fake phone.
import { MONTHLY_PRODUCT_ID } from "contracts/storeProducts";
import { DAY_MS, MINUTE_MS } from "contracts/timeZones";
import { createEmulatorIdToken } from "dev/authEmulator";
import { waitUntil } from "dev/waitUntil";
import { startApp } from "src/app/startApp";
import {
  ENTITLEMENT_DOCUMENT,
  selectEntitlement,
  selectHasPremium,
  selectRefreshStatus,
} from "src/redux/entitlement/entitlementSlice";
import { refreshEntitlement } from "src/redux/entitlement/entitlementThunks";
import { purchasePremium } from "src/redux/entitlement/purchaseThunks";
import { firstFrameRendered } from "src/redux/launch/launchSlice";
import { saveReminder } from "src/redux/reminders/reminderThunks";
import {
  selectIsLibraryLoaded,
  selectReadableThought,
  selectThoughtAvailability,
} from "src/redux/thoughts/thoughtSelectors";
import { fetchThought } from "src/redux/thoughts/thoughtThunks";
import { createFirebaseAuthClient } from "src/services/auth/firebaseAuthClient";
import { createFirebaseBackendClient } from "src/services/backend/firebaseBackendClient";
import { createDatabase } from "src/services/database/Database";
import { firestore } from "test/emulator/support/admin";
import {
  createAnonymousClient,
  createSignedInClient,
  createSignedOutClient,
} from "test/emulator/support/clients";
import { buildPublishedThought } from "test/emulator/support/publishedContent";
import { writeDocuments } from "test/emulator/support/writeDocuments";
import { createUniqueEmail } from "test/support/builders/createUniqueEmail";
import { buildReminder } from "test/support/builders/rows";
import { createHeadlessPhone } from "test/support/phone/headlessPhone";

const thought = buildPublishedThought({ premium: true, body: "Text for subscribers only" });
const runtimes = [];

beforeAll(() => writeDocuments("thoughts", [thought]));
afterEach(() => {
  for (const runtime of runtimes.splice(0)) {
    runtime.stopListeners();
  }
});

async function createPhone(createClient = createSignedOutClient) {
  const client = await createClient();
  const phone = createHeadlessPhone({
    authClient: createFirebaseAuthClient(client.auth, { url: "http://localhost" }),
    backendClient: createFirebaseBackendClient(client.functions),
  });
  return { ...phone, client };
}

async function launchStore(phone) {
  const runtime = startApp(phone);
  runtimes.push(runtime);
  const { dispatch, getState } = runtime.store;
  await runtime.runInBackground(async () => void dispatch(firstFrameRendered()));
  await waitUntil(() => selectIsLibraryLoaded(getState()));
  return runtime.store;
}

async function createSubscriber(createClient?) {
  const phone = await createPhone(createClient);
  const store = await launchStore(phone);
  await store.dispatch(purchasePremium(MONTHLY_PRODUCT_ID));
  return { ...phone, ...store };
}

async function setSubscription({ client, dispatch, storeBilling }, subscription) {
  const { purchaseToken } = storeBilling.state.get().transaction.purchase;
  await client.call("setFakeSubscription", { purchaseToken, ...subscription });
  await dispatch(refreshEntitlement());
}

async function fetchBody({ dispatch, getState }) {
  await dispatch(fetchThought(thought.id));
  return selectReadableThought(getState(), thought.id)?.body;
}

describe.each([
  ["signed out", createSignedOutClient],
  ["signed in", createSignedInClient],
])("a user who is %s", (_state, createClient) => {
  it("can read a locked thought after a purchase", async () => {
    const store = await launchStore(await createPhone(createClient));
    await store.dispatch(fetchThought(thought.id));
    expect(selectThoughtAvailability(store.getState(), thought.id)).toBe("locked");

    await store.dispatch(purchasePremium(MONTHLY_PRODUCT_ID));

    expect(await fetchBody(store)).toBe(thought.body);
  });

  it("can enable a thought reminder after a purchase", async () => {
    const { client, dispatch } = await createSubscriber(createClient);
    const installations = firestore.collection(
      `users/${client.auth.currentUser.uid}/installations`,
    );
    const readInstallations = async () => (await installations.get()).docs.map((doc) => doc.data());

    await dispatch(saveReminder(buildReminder({ type: "thought", time: "07:15" })));
    await waitUntil(async () => (await readInstallations()).length > 0);

    expect(await readInstallations()).toMatchObject([{ reminders: [{ time: "07:15" }] }]);
  });
});

it("moves a signed-out purchase to the account at sign-in", async () => {
  const subscriber = await createSubscriber();
  const idToken = createEmulatorIdToken(createUniqueEmail());

  await subscriber.authClient.signIn({ provider: "google", idToken });
  await waitUntil(() => selectHasPremium(subscriber.getState()));

  expect(await subscriber.client.call("getEntitlement", null)).toMatchObject({ premium: true });
});

it("grants premium to the account on a phone without the purchase", async () => {
  const { client } = await createSubscriber(createSignedInClient);

  const store = await launchStore(await createPhone(() => createSignedInClient(client.email)));
  await waitUntil(() => selectRefreshStatus(store.getState()));

  expect(await fetchBody(store)).toBe(thought.body);
});

it.each(["expired", "refunded"])("allows no grace if the store returns %s", async (status) => {
  const subscriber = await createSubscriber();

  await setSubscription(subscriber, { status });

  expect(selectHasPremium(subscriber.getState())).toBe(false);
});

describe("while the store is unreachable", () => {
  async function createUnconfirmedSubscriber(expiresAt) {
    const subscriber = await createSubscriber();
    await setSubscription(subscriber, { status: "active", expiresAt });
    await setSubscription(subscriber, { status: "unreachable" });
    return subscriber;
  }

  it("keeps access within 3 days of expiresAt", async () => {
    const subscriber = await createUnconfirmedSubscriber(Date.now() - 3 * DAY_MS + 10 * MINUTE_MS);

    expect(selectEntitlement(subscriber.getState()).storeUnreachable).toBe(true);
    expect(await fetchBody(subscriber)).toBe(thought.body);
  });

  it("ends access 3 days after expiresAt", async () => {
    const subscriber = await createUnconfirmedSubscriber(Date.now() - 3 * DAY_MS);

    expect(selectHasPremium(subscriber.getState())).toBe(false);
    expect(await fetchBody(subscriber)).toBeUndefined();
  });
});

describe("a client that edits its cached entitlement", () => {
  async function createEditedPhone() {
    const { getState } = await createSubscriber();
    const phone = await createPhone(createAnonymousClient);
    const cache = { uid: phone.client.uid, entitlement: selectEntitlement(getState()) };
    const database = createDatabase(phone.storage, phone.clock, {});
    await database.documents.write(ENTITLEMENT_DOCUMENT, cache);
    return phone;
  }

  it("gets no premium body while it displays premium", async () => {
    const phone = await createEditedPhone();
    // The refresh starts with this call, so the edited cache stays in effect.
    jest.spyOn(phone.storeBilling, "listTransactions").mockReturnValue(new Promise(jest.fn()));
    const store = await launchStore(phone);

    await store.dispatch(fetchThought(thought.id));

    expect(selectHasPremium(store.getState())).toBe(true);
    expect(JSON.stringify(store.getState())).toContain(thought.id);
    expect(JSON.stringify(store.getState())).not.toContain(thought.body);
  });

  it("loses the edit at the first refresh", async () => {
    const { getState } = await launchStore(await createEditedPhone());

    await waitUntil(() => selectRefreshStatus(getState()));

    expect(selectHasPremium(getState())).toBe(false);
  });
});
