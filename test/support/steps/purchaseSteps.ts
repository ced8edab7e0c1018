import { NO_ENTITLEMENT } from "contracts/entitlement";
import { launchApp, press } from "test/support/app/renderApp";
import { buildEntitlement } from "test/support/builders/buildEntitlement";
import {
  createTestPhone,
  type TestPhone,
  type TestPhoneOptions,
} from "test/support/phone/testPhone";

/** Returns a phone whose server grants every purchase. `server` holds the two handlers as mocks. */
export async function createStorePhone(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  const entitlementsByUid = new Map();
  const getUid = async () => (await phone.auth.getCurrentUser())?.uid;
  const server = {
    getEntitlement: jest.fn(async () => entitlementsByUid.get(await getUid()) ?? NO_ENTITLEMENT),
    verifyPurchase: jest.fn(async ({ store, productId }) => {
      const entitlement = buildEntitlement({ store, productId });
      entitlementsByUid.set(await getUid(), entitlement);
      return entitlement;
    }),
  };
  phone.backend.setHandler("getEntitlement", server.getEntitlement);
  phone.backend.setHandler("verifyPurchase", server.verifyPurchase);
  return { ...phone, server };
}

export async function openSubscription(phone: TestPhone) {
  await launchApp(phone);
  await press(/^Settings/);
  await press(/^Premium/);
}

export async function openPaywall(phone: TestPhone) {
  await openSubscription(phone);
  await press("See plans");
}
