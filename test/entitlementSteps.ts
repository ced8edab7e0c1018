import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { selectHasPremium } from "src/redux/entitlement/entitlementSlice";
import { launchHeadlessApp } from "test/headlessApp";
import { perform } from "test/renderApp";

/** Starts the store and its listeners without screens. */
export async function launchEntitlementStore(phone) {
  const { store } = await launchHeadlessApp(phone);
  return { ...store, hasPremium: () => selectHasPremium(store.getState()) };
}

export async function returnAfterBackground({ appLifecycle, clock }, backgroundDurationMs = 0) {
  await perform(() => appLifecycle.showApp(LAUNCHER));
  await perform(() => clock.skipTime(backgroundDurationMs));
  await perform(() => appLifecycle.showApp(DOORPOST));
}
