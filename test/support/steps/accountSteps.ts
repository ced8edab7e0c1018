import { pullRows } from "functions/src/sync/pullRows";
import { pushRows } from "functions/src/sync/pushRows";
import type { AuthUser, SignInProvider } from "src/services/auth/AuthClient";
import { launchApp, performAction, press, renderApp, typeText } from "test/support/app/renderApp";
import {
  createTestPhone,
  type TestPhone,
  type TestPhoneOptions,
} from "test/support/phone/testPhone";
import { storeJournalLock } from "test/support/steps/phoneSteps";
import { createInMemoryRowStore } from "test/sync/createInMemoryRowStore";

export const EMAIL = "first@example.com";

function buildUser(providers: SignInProvider[] = ["email"]): AuthUser {
  return { uid: `uid-${EMAIL}`, isAnonymous: false, email: EMAIL, providers };
}

export async function openAccount() {
  await press("Settings");
  await press(/^Account/);
}

export async function requestLink(email = EMAIL) {
  await typeText("Email address", email);
  await press("Email me a link");
}

export async function openLatestLink(phone: TestPhone) {
  await performAction(() => phone.links.deliverUrl(phone.auth.sentLinks.at(-1).link));
}

/** Turns the journal lock on for the next launch, and makes every system prompt fail. */
export async function lockJournal(phone: TestPhone) {
  await storeJournalLock(phone);
  phone.systemUi.showPrompt.mockResolvedValue(false);
}

/** Makes the backend accept every pushed row, and returns the handler of `syncPush`. */
export function acceptSyncRequests(phone: TestPhone) {
  const store = createInMemoryRowStore();
  const handlePush = jest.fn((request) => pushRows(store, request, Date.now()));
  phone.backend.setHandler("syncPush", handlePush);
  phone.backend.setHandler("syncPull", (request) => pullRows(store, request));
  return handlePush;
}

export async function createSignedInPhone(
  options?: TestPhoneOptions,
  providers?: SignInProvider[],
) {
  const phone = await createTestPhone(options);
  phone.auth.setUser(buildUser(providers));
  return phone;
}

export async function renderLockedApp(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  await lockJournal(phone);
  await launchApp(phone);
  return phone;
}

export async function renderWithRequestedLink(options?: TestPhoneOptions) {
  const phone = await renderApp(options);
  await openAccount();
  await requestLink();
  return phone;
}

/** Makes each call of `method` wait for `delayMs`. */
export function delayAuthRequests(
  phone: TestPhone,
  method: "sendEmailLink" | "signIn",
  delayMs: number,
) {
  const sendRequest = phone.auth[method];
  return jest.spyOn(phone.auth, method).mockImplementation(async (argument) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return sendRequest(argument);
  });
}
