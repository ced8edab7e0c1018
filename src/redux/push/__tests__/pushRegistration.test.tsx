import * as v from "valibot";

import { ALL_WEEKDAYS } from "contracts/fields";
import { registerInstallationRequestSchema } from "contracts/push";
import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { signOut } from "src/redux/account/signOut";
import { firstFrameRendered } from "src/redux/launch/launchSlice";
import { clearLocalData } from "src/redux/localData/clearLocalData";
import { SIGN_OUT_TIMEOUT_MS, TOKEN_TIMEOUT_MS } from "src/redux/push/pushRegistration";
import { registrationRequested, selectHasRegistrationFailed } from "src/redux/push/pushSlice";
import { patchRows } from "src/redux/rows/writeRows";
import { createSyncDocument, SYNC_DOCUMENT } from "src/redux/sync/syncDocument";
import { mergeIntoCurrentAccount } from "src/redux/sync/syncThunks";
import { BackendError } from "src/services/backend/BackendClient";
import { launchHeadlessApp, runAndSettle } from "test/support/app/headlessApp";
import { buildReminder, TEST_INSTALLATION_ID } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import { cacheEntitlement } from "test/support/steps/premiumSteps";

async function createPhone() {
  const phone = await createTestPhone({
    reminders: [buildReminder({ id: "thought", type: "thought" })],
  });
  const server = { registration: null, registrationCount: 0, isReachable: true };
  phone.backend.setHandler("registerInstallation", (request) => {
    server.registration = v.parse(registerInstallationRequestSchema, request);
    server.registrationCount += 1;
    return null;
  });
  phone.backend.setHandler("unregisterInstallation", () => {
    if (!server.isReachable) {
      throw new BackendError("unreachable");
    }
    server.registration = null;
    return null;
  });
  return { phone, server };
}

async function launchSubscriber() {
  const { phone, server } = await createPhone();
  await cacheEntitlement(phone);
  return { phone, server, ...(await launchHeadlessApp(phone)) };
}

it("registers a subscriber's token, time zone and thought reminders", async () => {
  const { phone, server } = await launchSubscriber();

  expect(server.registration).toEqual({
    installationId: TEST_INSTALLATION_ID,
    platform: "android",
    token: phone.pushChannel.state.get().token,
    timeZone: "America/New_York",
    reminders: [{ time: "09:00", days: ALL_WEEKDAYS }],
  });
});

describe("after a sign-in to a different account", () => {
  async function launchWithRowsOfOtherAccount() {
    const { phone, server } = await createPhone();
    phone.auth.setUser({ uid: "new", isAnonymous: false, email: null, providers: ["email"] });
    await phone.database.documents.write(SYNC_DOCUMENT, createSyncDocument("previous"));
    await cacheEntitlement(phone);
    return { server, ...(await launchHeadlessApp(phone)) };
  }

  it("uploads no reminder before the user has chosen", async () => {
    const { server } = await launchWithRowsOfOtherAccount();

    expect(server.registration).toBeNull();
  });

  it("registers once the user merges", async () => {
    const { server, store } = await launchWithRowsOfOtherAccount();

    await runAndSettle(() => store.dispatch(mergeIntoCurrentAccount()));

    expect(server.registration).toMatchObject({ reminders: [{ time: "09:00" }] });
  });
});

it("requests no token for a free user", async () => {
  const { phone } = await createPhone();
  await phone.auth.signInAnonymously();

  await launchHeadlessApp(phone);

  expect(phone.pushChannel.state.get().isRegistered).toBe(false);
});

it("does not repeat an unchanged registration", async () => {
  const { phone, server } = await launchSubscriber();

  await runAndSettle(() => phone.appLifecycle.showApp(LAUNCHER));
  await runAndSettle(() => phone.appLifecycle.showApp(DOORPOST));

  expect(server.registrationCount).toBe(1);
});

it("registers again at each launch", async () => {
  const { phone, server, stopListeners } = await launchSubscriber();
  stopListeners();

  await launchHeadlessApp(phone);

  expect(server.registrationCount).toBe(2);
});

it("registers a new token", async () => {
  const { phone, server } = await launchSubscriber();

  await runAndSettle(() => phone.pushChannel.state.set({ token: "new-token" }));

  expect(server.registration.token).toBe("new-token");
});

it("registers a new time zone", async () => {
  const { phone, server } = await launchSubscriber();

  await runAndSettle(() => phone.clock.state.set({ timeZone: "Europe/London" }));

  expect(server.registration.timeZone).toBe("Europe/London");
});

it("registers under a new uid", async () => {
  const { phone, server } = await launchSubscriber();

  await runAndSettle(() => phone.auth.signIn({ provider: "google", idToken: "user@example.com" }));

  expect(server.registrationCount).toBe(2);
});

it("unregisters when the last thought reminder is turned off", async () => {
  const { server, store } = await launchSubscriber();

  await runAndSettle(() => store.dispatch(patchRows("reminders", ["thought"], { enabled: false })));

  expect(server.registration).toBeNull();
});

it("registers again after an unregistration whose response was lost", async () => {
  const { phone, server, store } = await launchSubscriber();
  phone.backend.setHandler("unregisterInstallation", () => {
    server.registration = null;
    throw new BackendError("timeout");
  });
  await runAndSettle(() => store.dispatch(patchRows("reminders", ["thought"], { enabled: false })));

  await runAndSettle(() => store.dispatch(patchRows("reminders", ["thought"], { enabled: true })));

  expect(server.registration).not.toBeNull();
});

it("unregisters at the next launch if it failed after local data was cleared", async () => {
  const { phone, server, store, stopListeners } = await launchSubscriber();
  server.isReachable = false;
  await runAndSettle(() => store.dispatch(clearLocalData()));
  await runAndSettle(() => store.dispatch(firstFrameRendered()));
  stopListeners();

  server.isReachable = true;
  await launchHeadlessApp(phone);

  expect(server.registration).toBeNull();
});

it("reports a failure when no token arrives within the timeout", async () => {
  const { phone, store } = await launchSubscriber();
  phone.pushChannel.register = () => new Promise(jest.fn());

  store.dispatch(registrationRequested());
  await jest.advanceTimersByTimeAsync(TOKEN_TIMEOUT_MS);

  expect(selectHasRegistrationFailed(store.getState())).toBe(true);
});

describe("a sign-out", () => {
  it("unregisters the installation", async () => {
    const { server, store } = await launchSubscriber();

    await runAndSettle(() => store.dispatch(signOut()));

    expect(server.registration).toBeNull();
  });

  it("completes when the server does not respond", async () => {
    const { phone, store } = await launchSubscriber();
    phone.backend.setHandler("unregisterInstallation", () => new Promise(jest.fn()));

    void store.dispatch(signOut());
    await jest.advanceTimersByTimeAsync(SIGN_OUT_TIMEOUT_MS);

    expect(await phone.auth.getCurrentUser()).toBeNull();
  });

  it("invalidates the token at the next launch if it could not do so at once", async () => {
    const { phone, store, stopListeners } = await launchSubscriber();
    phone.pushChannel.state.set({ isFailing: true });
    await runAndSettle(() => store.dispatch(signOut()));
    stopListeners();

    phone.pushChannel.state.set({ isFailing: false });
    await launchHeadlessApp(phone);

    expect(phone.pushChannel.state.get().isRegistered).toBe(false);
  });
});
