import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";
import { launchHeadlessApp } from "test/support/app/headlessApp";
import { performAction } from "test/support/app/renderApp";

/** Starts the store and its listeners without screens. */
export async function launchEntitlementStore(phone) {
  const { store } = await launchHeadlessApp(phone);
  return { ...store, hasPremium: () => selectHasPremium(store.getState()) };
}

export async function returnAfterBackground({ appLifecycle, clock }, backgroundDurationMs = 0) {
  await performAction(() => appLifecycle.showApp(LAUNCHER));
  await performAction(() => clock.skipTime(backgroundDurationMs));
  await performAction(() => appLifecycle.showApp(DOORPOST));
}
