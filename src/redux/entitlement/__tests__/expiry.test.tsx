import { DAY_MS, HOUR_MS } from "contracts/timeZones";
import { selectEntitlement } from "src/redux/entitlement/entitlementSlice";
import { advanceTimeBy } from "test/support/app/renderApp";
import { buildEntitlement } from "test/support/builders/buildEntitlement";
import { launchEntitlementStore } from "test/support/steps/entitlementSteps";
import { backgroundAndResumeApp } from "test/support/steps/phoneSteps";
import { cacheEntitlement } from "test/support/steps/premiumSteps";
import { createStorePhone } from "test/support/steps/purchaseSteps";

describe("expiry", () => {
  // Between two ticks of the clock state.
  const REMAINING_MS = 90_500;

  async function startWithExpiry(expiresAt) {
    const phone = await createStorePhone();
    await cacheEntitlement(phone, buildEntitlement({ expiresAt }));
    return { ...phone, ...(await launchEntitlementStore(phone)) };
  }

  it("fetches the renewal at expiresAt", async () => {
    const { backend, getState } = await startWithExpiry(Date.now() + REMAINING_MS);
    const renewal = buildEntitlement();
    backend.setHandler("getEntitlement", () => renewal);

    await advanceTimeBy(REMAINING_MS);

    expect(selectEntitlement(getState())).toEqual(renewal);
  });

  it("ends access at expiresAt if the store reports it as expired", async () => {
    const { backend, hasPremium } = await startWithExpiry(Date.now() + REMAINING_MS);
    backend.setHandler("getEntitlement", () =>
      buildEntitlement({ premium: false, lapseReason: "expired" }),
    );

    await advanceTimeBy(REMAINING_MS);

    expect(hasPremium()).toBe(false);
  });

  it("trusts the cache until expiresAt plus 3 days, and not a millisecond longer", async () => {
    const { backend, hasPremium } = await startWithExpiry(Date.now() + REMAINING_MS - 3 * DAY_MS);
    backend.setHandler("getEntitlement", undefined);

    await advanceTimeBy(REMAINING_MS - 1);
    expect(hasPremium()).toBe(true);

    await advanceTimeBy(1);
    expect(hasPremium()).toBe(false);
  });

  it("ends access on return if the grace period ended in the background", async () => {
    const phone = await startWithExpiry(Date.now() + HOUR_MS);
    phone.backend.setHandler("getEntitlement", undefined);

    await backgroundAndResumeApp(phone, HOUR_MS + 3 * DAY_MS);

    expect(phone.hasPremium()).toBe(false);
  });

  it("trusts the cache at an offline launch", async () => {
    const phone = await createStorePhone();
    await cacheEntitlement(phone, buildEntitlement({ expiresAt: Date.now() - 2 * DAY_MS }));
    phone.networkStatus.state.set({ isOnline: false });

    const { hasPremium } = await launchEntitlementStore(phone);

    expect(hasPremium()).toBe(true);
  });
});
