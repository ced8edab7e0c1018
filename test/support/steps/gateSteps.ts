import { openSampleApp, renderApp } from "test/support/app/renderApp";
import { buildGuardedApp } from "test/support/builders/rows";
import type { TestPhoneOptions } from "test/support/phone/testPhone";

export const GUARDED_APP_ID = "guarded-app";

/** Guards Instagram with `waitSeconds` and opens it. */
export async function renderGate({
  waitSeconds = 5,
  ...options
}: TestPhoneOptions & { waitSeconds?: number } = {}) {
  const guardedApps = [buildGuardedApp({ id: GUARDED_APP_ID, waitSeconds })];
  const phone = await renderApp({ guardedApps, ...options });
  await openSampleApp(phone);
  return phone;
}
