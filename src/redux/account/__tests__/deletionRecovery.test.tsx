import { screen } from "@testing-library/react-native";

import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { startApp } from "src/app/startApp";
import { createEditDraft } from "src/domain/journal/journalDrafts";
import { storeJournalDraft } from "src/redux/journal/journalDraftThunks";
import { saveRows } from "src/redux/rows/writeRows";
import { syncNow } from "src/redux/sync/syncThunks";
import { BackendError } from "src/services/backend/BackendClient";
import { launchHeadlessApp, runAndSettle } from "test/support/app/headlessApp";
import { launchApp, performAction, press, restartApp } from "test/support/app/renderApp";
import { buildJournalEntry, buildPrayerRequest } from "test/support/builders/rows";
import {
  acceptSyncRequests,
  createSignedInPhone,
  openAccount,
} from "test/support/steps/accountSteps";

const DATA_KEPT_NOTICE = /has been deleted. What you wrote is still/;
const DATA_ERASED_NOTICE = /this phone’s data erased/;
const SESSION_ENDED_NOTICE = /You’ve been signed out/;

let phone;

function failCalls(names, errorCode) {
  for (const name of names) {
    phone.backend.setHandler(name, () => Promise.reject(new BackendError(errorCode)));
  }
}

/** From now on the server reports the deletion, and the ID token stays valid. */
function deleteAccountOnServer() {
  failCalls(["syncPush", "syncPull"], "account-deleted");
  phone.backend.setHandler("getAccountStatus", () => ({ isDeleted: true }));
}

/** Firebase drops the user of a deleted or disabled account while it restores the session. */
async function restartSignedOut() {
  screen.unmount();
  phone.auth.setUser(null);
  await launchApp(phone);
}

async function returnToForeground() {
  await performAction(() => phone.appLifecycle.showApp(LAUNCHER));
  await performAction(() => phone.appLifecycle.showApp(DOORPOST));
}

beforeEach(async () => {
  phone = await createSignedInPhone({ journalEntries: [buildJournalEntry()] });
  acceptSyncRequests(phone);
  await launchApp(phone);
});

describe("after a deletion request without a response", () => {
  async function requestDeletion(choice) {
    await openAccount();
    await press("Delete account");
    await press("Delete my account");
    failCalls(["deleteAccount", "syncPush", "syncPull"], "timeout");
    await press(choice);
  }

  it("erases the local data when a sync finds the deletion", async () => {
    await requestDeletion("Delete account, erase data");
    deleteAccountOnServer();

    await returnToForeground();

    expect(screen.getByText(DATA_ERASED_NOTICE)).toBeOnTheScreen();
    expect(await phone.readStoredRows("journalEntries")).toEqual([]);
  });

  it("erases the local data when a later launch finds the deletion", async () => {
    await requestDeletion("Delete account, erase data");
    deleteAccountOnServer();

    await restartSignedOut();

    expect(screen.getByText(DATA_ERASED_NOTICE)).toBeOnTheScreen();
    expect(await phone.readStoredRows("journalEntries")).toEqual([]);
  });

  it("keeps the local data if that was the latest choice", async () => {
    await requestDeletion("Delete account, erase data");
    await press("Delete my account");
    await press("Delete account, keep data");
    deleteAccountOnServer();

    await returnToForeground();

    expect(screen.getByText(DATA_KEPT_NOTICE)).toBeOnTheScreen();
  });

  it("keeps the local data if the account has synced since", async () => {
    await requestDeletion("Delete account, erase data");
    acceptSyncRequests(phone);
    await returnToForeground();
    deleteAccountOnServer();

    await returnToForeground();

    expect(screen.getByText(DATA_KEPT_NOTICE)).toBeOnTheScreen();
  });

  it.each([
    ["an entry", saveRows("journalEntries", [buildJournalEntry()])],
    ["a prayer request", saveRows("prayerRequests", [buildPrayerRequest()])],
    ["a draft", storeJournalDraft(createEditDraft(buildJournalEntry(), "UTC"))],
  ])("keeps the local data if the user has written %s since", async (_, writeText) => {
    await requestDeletion("Delete account, erase data");
    screen.unmount();
    const { store, stopListeners } = await launchHeadlessApp(phone);
    await runAndSettle(() => store.dispatch(writeText));
    stopListeners();
    deleteAccountOnServer();

    await launchApp(phone);

    expect(screen.getByText(DATA_KEPT_NOTICE)).toBeOnTheScreen();
  });
});

describe("when Firebase ends the session", () => {
  async function signInToSecondAccount() {
    acceptSyncRequests(phone);
    phone.identityProviders.state.set({ email: "second@example.com" });
    await press("Continue with Google");
  }

  describe("of a deleted account", () => {
    beforeEach(deleteAccountOnServer);

    it("says that the account was deleted", async () => {
      await performAction(() => phone.auth.setUser(null));

      expect(screen.getByText(DATA_KEPT_NOTICE)).toBeOnTheScreen();
    });

    it("uploads the rows to the next account without an account choice", async () => {
      await restartSignedOut();

      await signInToSecondAccount();

      expect(screen.getByText("0 changes")).toBeOnTheScreen();
    });

    it("asks the server again after a network failure", async () => {
      failCalls(["getAccountStatus"], "unreachable");
      await restartSignedOut();
      deleteAccountOnServer();

      await returnToForeground();

      expect(screen.getByText(DATA_KEPT_NOTICE)).toBeOnTheScreen();
    });
  });

  describe("of an account that still exists", () => {
    beforeEach(async () => {
      phone.backend.setHandler("getAccountStatus", () => ({ isDeleted: false }));
      await restartSignedOut();
    });

    it("says that sync has stopped", () => {
      expect(screen.getByText(SESSION_ENDED_NOTICE)).toBeOnTheScreen();
    });

    it("does not repeat the notice at the next launch", async () => {
      await restartApp(phone);

      expect(screen.queryByText(SESSION_ENDED_NOTICE)).toBeNull();
    });

    it("asks before the rows reach another account", async () => {
      await signInToSecondAccount();

      expect(screen.getByText(/data is from another account/)).toBeOnTheScreen();
    });
  });
});

it("sends no uid to the server after the user signs out", async () => {
  const handleStatusRequest = jest.fn();
  phone.backend.setHandler("getAccountStatus", handleStatusRequest);
  await openAccount();
  await press("Sign out");

  await press("Yes, sign out");

  expect(handleStatusRequest).not.toHaveBeenCalled();
});

it("reports at the next launch a deletion that a background sync found", async () => {
  screen.unmount();
  deleteAccountOnServer();
  phone.appLifecycle.showApp(LAUNCHER);
  const runtime = startApp(phone);
  await runAndSettle(() => runtime.runInBackground(syncNow()));
  runtime.stopListeners();

  phone.appLifecycle.showApp(DOORPOST);
  await launchApp(phone);

  expect(screen.getByText(DATA_KEPT_NOTICE)).toBeOnTheScreen();
});
