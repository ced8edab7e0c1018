import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";
import { launchHeadlessApp } from "test/support/app/headlessApp";

/** Starts the store and its listeners without screens. */
export async function launchEntitlementStore(phone) {
  const { store } = await launchHeadlessApp(phone);
  return { ...store, hasPremium: () => selectHasPremium(store.getState()) };
}
