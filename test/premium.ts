import { type Entitlement, NO_ENTITLEMENT } from "contracts/entitlement";
import { MONTHLY_PRODUCT_ID } from "contracts/storeProducts";
import { DAY_MS, MINUTE_MS } from "contracts/timeZones";
import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { ENTITLEMENT_DOCUMENT } from "src/redux/entitlement/entitlementSlice";
import { launchApp, perform } from "test/renderApp";
import { createTestPhone, type TestPhone, type TestPhoneOptions } from "test/testPhone";

/** Returns a monthly Google Play subscription that renews in 30 days. */
export function buildEntitlement(fields: Partial<Entitlement> = {}): Entitlement {
  return {
    ...NO_ENTITLEMENT,
    premium: true,
    source: "store",
    store: "google",
    productId: MONTHLY_PRODUCT_ID,
    expiresAt: Date.now() + 30 * DAY_MS,
    willRenew: true,
    ...fields,
  };
}

/**
 * Call before the launch. Caches `entitlement` for the current user, or for a new anonymous one,
 * and makes the server answer with it.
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
export async function changeEntitlement(phone: TestPhone, entitlement: Entitlement) {
  phone.backend.setHandler("getEntitlement", () => entitlement);
  await perform(() => phone.auth.signInAnonymously());
  await perform(() => phone.appLifecycle.showApp(LAUNCHER));
  await perform(() => phone.clock.skipTime(15 * MINUTE_MS));
  await perform(() => phone.appLifecycle.showApp(DOORPOST));
}

export async function activatePremium(phone: TestPhone) {
  await changeEntitlement(phone, buildEntitlement());
}

export async function lapsePremium(phone: TestPhone) {
  const lapse = { premium: false, willRenew: false, lapseReason: "expired" } as const;
  await changeEntitlement(phone, buildEntitlement({ ...lapse, expiresAt: Date.now() }));
}
