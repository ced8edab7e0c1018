import { screen } from "@testing-library/react-native";

import { NO_ENTITLEMENT } from "contracts/entitlement";
import { DAY_MS } from "contracts/timeZones";
import { FAKE_AUTHORIZATION_CODE } from "dev/fakes/fakeIdentityProviders";
import { BackendError } from "src/services/backend/BackendClient";
import { launchApp, press } from "test/support/app/renderApp";
import { buildJournalEntry } from "test/support/builders/rows";
import {
  createSignedInPhone,
  lockJournal,
  openAccount,
  openLatestLink,
} from "test/support/steps/accountSteps";

const KEEP_DATA = "Delete account, keep data";
const ERASE_DATA = "Delete account, erase data";

async function createPhone(provider = "email") {
  const phone = await createSignedInPhone(
    { platform: "ios", journalEntries: [buildJournalEntry()] },
    [provider],
  );
  const handleDeletion = jest.fn(async () => null);
  phone.backend.setHandler("deleteAccount", handleDeletion);
  return Object.assign(phone, { handleDeletion });
}

async function openDeleteAccount(phone) {
  await launchApp(phone);
  await openAccount();
  await press("Delete account");
}

async function requestDeletion(phone, choice = KEEP_DATA) {
  await openDeleteAccount(phone);
  await press("Delete my account");
  await press(choice);
}

async function requestDeletionWithStaleSignIn(provider) {
  const phone = await createPhone(provider);
  phone.handleDeletion.mockRejectedValueOnce(new BackendError("recent-sign-in-required"));
  await requestDeletion(phone);
  return phone;
}

describe("deleting the account", () => {
  it("signs out", async () => {
    const phone = await createPhone();

    await requestDeletion(phone, KEEP_DATA);

    expect(await phone.auth.getCurrentUser()).toBeNull();
  });

  it("keeps the local data", async () => {
    const phone = await createPhone();

    await requestDeletion(phone, KEEP_DATA);

    expect(screen.getByText(/has been deleted. What you wrote is still/)).toBeOnTheScreen();
    expect(await phone.readStoredRows("journalEntries")).toHaveLength(1);
  });

  it("erases the local data", async () => {
    const phone = await createPhone();

    await requestDeletion(phone, ERASE_DATA);

    expect(screen.getByText(/this phone’s data erased/)).toBeOnTheScreen();
    expect(await phone.readStoredRows("journalEntries")).toEqual([]);
  });

  it("reports that the local data could not be erased", async () => {
    const phone = await createPhone();
    phone.storage.shouldFailWrite = (key) => key.includes("journalEntries");

    await requestDeletion(phone, ERASE_DATA);

    expect(screen.getByText(/data couldn’t be erased/)).toBeOnTheScreen();
  });

  it("erases nothing if the server fails", async () => {
    const phone = await createPhone();
    phone.handleDeletion.mockRejectedValueOnce(new BackendError("server-error"));

    await requestDeletion(phone, ERASE_DATA);

    expect(await phone.auth.getCurrentUser()).not.toBeNull();
    expect(await phone.readStoredRows("journalEntries")).toHaveLength(1);
  });

  it("repeats a failed deletion with the same choice", async () => {
    const phone = await createPhone();
    phone.handleDeletion.mockRejectedValueOnce(new BackendError("timeout"));
    await requestDeletion(phone, ERASE_DATA);

    await press("Retry");

    expect(screen.getByText(/this phone’s data erased/)).toBeOnTheScreen();
  });

  it("deletes nothing while the journal stays locked", async () => {
    const phone = await createPhone();
    await lockJournal(phone);

    await requestDeletion(phone);

    expect(phone.handleDeletion).not.toHaveBeenCalled();
  });
});

describe("the subscription warning", () => {
  const activeEntitlement = { premium: true, source: "store", store: "apple", willRenew: true };

  it.each([
    ["an active subscription", activeEntitlement],
    ["a suspended subscription", { source: "store", store: "apple", lapseReason: "suspended" }],
  ])("shows for %s", async (_name, entitlement) => {
    const phone = await createPhone();
    phone.backend.setHandler("getEntitlement", () => ({
      ...NO_ENTITLEMENT,
      ...entitlement,
      expiresAt: Date.now() + DAY_MS,
    }));

    await openDeleteAccount(phone);

    expect(screen.getByText(/doesn’t cancel your subscription/)).toBeOnTheScreen();
  });

  it("is absent without a subscription", async () => {
    await openDeleteAccount(await createPhone());

    expect(screen.queryByText(/doesn’t cancel your subscription/)).toBeNull();
  });
});

describe("with Sign in with Apple", () => {
  it("sends the authorization code for revocation", async () => {
    const phone = await createPhone("apple");

    await requestDeletion(phone);

    expect(phone.handleDeletion).toHaveBeenCalledWith({
      appleAuthorizationCode: FAKE_AUTHORIZATION_CODE,
    });
  });

  it("deletes nothing if the sheet is cancelled", async () => {
    const phone = await createPhone("apple");
    phone.systemUi.showPrompt.mockResolvedValue(false);

    await requestDeletion(phone);

    expect(phone.handleDeletion).not.toHaveBeenCalled();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("does not send the code of another Apple ID", async () => {
    const phone = await createPhone("apple");
    phone.identityProviders.state.set({ email: "second@example.com" });

    await requestDeletion(phone);

    expect(phone.handleDeletion).toHaveBeenCalledWith({ appleAuthorizationCode: null });
  });
});

describe("when the sign-in is not recent", () => {
  it("deletes after a Google reauthentication", async () => {
    await requestDeletionWithStaleSignIn("google");

    await press("Continue with Google");
    await press(KEEP_DATA);

    expect(screen.getByText(/has been deleted/)).toBeOnTheScreen();
  });

  it("rejects another Google account", async () => {
    const phone = await requestDeletionWithStaleSignIn("google");
    phone.identityProviders.state.set({ email: "second@example.com" });

    await press("Continue with Google");

    expect(screen.getByRole("alert")).toHaveTextContent(/different account/);
  });

  it("asks again, and does not delete, when the email link opens", async () => {
    const phone = await requestDeletionWithStaleSignIn("email");
    await press("Email me a link");

    await openLatestLink(phone);

    expect(screen.getByText("Keep your data on this phone?")).toBeOnTheScreen();
    expect(phone.handleDeletion).toHaveBeenCalledTimes(1);
  });

  it("deletes after an email link that starts the app", async () => {
    const phone = await requestDeletionWithStaleSignIn("email");
    await press("Email me a link");
    screen.unmount();
    phone.links.deliverUrl(phone.auth.sentLinks[0].link);
    await launchApp(phone);

    await press(KEEP_DATA);

    expect(screen.getByText(/has been deleted/)).toBeOnTheScreen();
  });

  it("offers a new link after an expired one", async () => {
    const phone = await requestDeletionWithStaleSignIn("email");
    await press("Email me a link");
    phone.auth.setErrorCode("invalid-link");

    await openLatestLink(phone);

    expect(screen.getByRole("alert")).toHaveTextContent(/expired/);
    expect(screen.getByRole("button", { name: "Send it again" })).toBeOnTheScreen();
  });
});
