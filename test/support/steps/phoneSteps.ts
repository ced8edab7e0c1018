import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { JOURNAL_LOCK_DOCUMENT } from "src/redux/journalLock/journalLockThunks";
import { performAction } from "test/support/app/renderApp";
import type { TestPhone } from "test/support/phone/testPhone";

/** `appId` is a platform token, DOORPOST, LAUNCHER or APP_SWITCHER. */
export async function switchToApp(phone: TestPhone, appId: string) {
  await performAction(() => phone.appLifecycle.showApp(appId));
}

export async function backgroundAndResumeApp(phone: TestPhone, backgroundDurationMs = 0) {
  await switchToApp(phone, LAUNCHER);
  if (backgroundDurationMs !== 0) {
    await performAction(() => phone.clock.skipTime(backgroundDurationMs));
  }
  await switchToApp(phone, DOORPOST);
}

export async function pressAndroidBack(phone: TestPhone) {
  await performAction(() => phone.appLifecycle.pressBack());
}

export async function goOffline(phone: TestPhone) {
  await performAction(() => phone.networkStatus.state.set({ isOnline: false }));
}

export async function goOnline(phone: TestPhone) {
  await performAction(() => phone.networkStatus.state.set({ isOnline: true }));
}

/** Turns the journal lock on for the next launch. */
export async function storeJournalLock(phone: TestPhone) {
  await phone.database.documents.write(JOURNAL_LOCK_DOCUMENT, { isEnabled: true });
}

export function isTextStored(phone: TestPhone, text: string) {
  return [...phone.storage.values.values()].some((value) => value.includes(text));
}
