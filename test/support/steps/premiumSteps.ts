import type { Entitlement } from "contracts/entitlement";
import { MINUTE_MS } from "contracts/timeZones";
import { ENTITLEMENT_DOCUMENT } from "src/redux/entitlement/entitlementSlice";
import { launchApp, performAction } from "test/support/app/renderApp";
import { buildEntitlement } from "test/support/builders/buildEntitlement";
import {
  createTestPhone,
  type TestPhone,
  type TestPhoneOptions,
} from "test/support/phone/testPhone";
import { backgroundAndResumeApp } from "test/support/steps/phoneSteps";

/**
 * Call before the launch. Caches `entitlement` for the current user, or for a new anonymous one,
 * and makes the server return it.
 */
export async function cacheEntitlement(phone: TestPhone, entitlement = buildEntitlement()) {
  const { uid } = await phone.auth.signInAnonymously();
  await phone.database.documents.write(ENTITLEMENT_DOCUMENT, { uid, entitlement });
  phone.backend.setHandler("getEntitlement", () => entitlement);
}

export async function renderPremiumApp(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  await cacheEntitlement(phone);
  await launchApp(phone);
  return phone;
}

/** Makes the running app fetch `entitlement`, by returning to it after 15 minutes. */
async function changeEntitlement(phone: TestPhone, entitlement: Entitlement) {
  phone.backend.setHandler("getEntitlement", () => entitlement);
  await performAction(() => phone.auth.signInAnonymously());
  await backgroundAndResumeApp(phone, 15 * MINUTE_MS);
}

export async function activatePremium(phone: TestPhone) {
  await changeEntitlement(phone, buildEntitlement());
}

export async function lapsePremium(phone: TestPhone) {
  const lapse = { premium: false, willRenew: false, lapseReason: "expired" } as const;
  await changeEntitlement(phone, buildEntitlement({ ...lapse, expiresAt: Date.now() }));
}
