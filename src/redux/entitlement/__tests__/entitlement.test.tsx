import { NO_ENTITLEMENT } from "contracts/entitlement";
import { MONTHLY_PRODUCT_ID } from "contracts/storeProducts";
import { DAY_MS, MINUTE_MS } from "contracts/timeZones";
import { selectIsEntitlementLoaded } from "src/redux/entitlement/entitlementSlice";
import { refreshEntitlement } from "src/redux/entitlement/entitlementThunks";
import { purchasePremium } from "src/redux/entitlement/purchaseThunks";
import { BackendError } from "src/services/backend/BackendClient";
import { StoreBillingError } from "src/services/storeBilling/StoreBilling";
import { advanceTimeBy, performAction } from "test/support/app/renderApp";
import { buildEntitlement } from "test/support/builders/buildEntitlement";
import { launchEntitlementStore } from "test/support/steps/entitlementSteps";
import { backgroundAndResumeApp } from "test/support/steps/phoneSteps";
import { cacheEntitlement } from "test/support/steps/premiumSteps";
import { createStorePhone } from "test/support/steps/purchaseSteps";

async function createSubscriberPhone() {
  const phone = await createStorePhone();
  phone.storeBilling.addSubscription(MONTHLY_PRODUCT_ID);
  return phone;
}

const signIn = ({ auth }, idToken = "user@example.com") =>
  performAction(() => auth.signIn({ provider: "google", idToken }));

/** Delays the next response of `handler`, and returns the function that sends it. */
function deferResponse(handler) {
  let resolveResponse;
  handler.mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  return (response) => performAction(() => resolveResponse(response));
}

describe("a free, signed-out user", () => {
  it("gets no anonymous user", async () => {
    const phone = await createStorePhone();

    await launchEntitlementStore(phone);
    await backgroundAndResumeApp(phone, DAY_MS);

    expect(await phone.auth.getCurrentUser()).toBeNull();
  });

  it("sends no entitlement request", async () => {
    const phone = await createStorePhone();

    await launchEntitlementStore(phone);
    await backgroundAndResumeApp(phone, DAY_MS);

    expect(phone.server.getEntitlement).not.toHaveBeenCalled();
    expect(phone.server.verifyPurchase).not.toHaveBeenCalled();
  });
});

describe("the device's purchase", () => {
  it("is verified at launch", async () => {
    const phone = await createSubscriberPhone();

    const { hasPremium } = await launchEntitlementStore(phone);

    expect(hasPremium()).toBe(true);
  });

  it("is finished once the server has verified it", async () => {
    const phone = await createSubscriberPhone();

    await launchEntitlementStore(phone);

    expect(phone.storeBilling.state.get().isFinished).toBe(true);
  });

  it("is finished if the server finds it refunded", async () => {
    const phone = await createSubscriberPhone();
    phone.server.verifyPurchase.mockResolvedValue(
      buildEntitlement({ premium: false, lapseReason: "refunded" }),
    );

    await launchEntitlementStore(phone);

    expect(phone.storeBilling.state.get().isFinished).toBe(true);
  });

  it("stays unfinished until the server has verified it", async () => {
    const phone = await createSubscriberPhone();
    phone.server.verifyPurchase.mockRejectedValue(new BackendError("server-error"));

    await launchEntitlementStore(phone);

    expect(phone.storeBilling.state.get().isFinished).toBe(false);
  });

  it("is verified when the connection returns", async () => {
    const phone = await createSubscriberPhone();
    phone.networkStatus.state.set({ isOnline: false });
    const { hasPremium } = await launchEntitlementStore(phone);

    await performAction(() => phone.networkStatus.state.set({ isOnline: true }));

    expect(hasPremium()).toBe(true);
  });

  it("is retried although the store stops listing transactions", async () => {
    const phone = await createSubscriberPhone();
    phone.backend.setHandler("verifyPurchase", undefined);
    const { hasPremium } = await launchEntitlementStore(phone);
    phone.backend.setHandler("verifyPurchase", phone.server.verifyPurchase);
    jest
      .spyOn(phone.storeBilling, "listTransactions")
      .mockRejectedValue(new StoreBillingError("storeUnreachable", "Injected"));

    await advanceTimeBy(MINUTE_MS);

    expect(hasPremium()).toBe(true);
  });

  it("is verified on foreground if it was made outside the app", async () => {
    const phone = await createStorePhone();
    const { hasPremium } = await launchEntitlementStore(phone);
    phone.storeBilling.addSubscription(MONTHLY_PRODUCT_ID);

    await backgroundAndResumeApp(phone);

    expect(hasPremium()).toBe(true);
  });

  it.each([
    [14, 1],
    [15, 2],
  ])(
    "after %i minutes in the background has been submitted %i times",
    async (minuteCount, expectedCount) => {
      const phone = await createSubscriberPhone();
      await launchEntitlementStore(phone);

      await backgroundAndResumeApp(phone, minuteCount * MINUTE_MS);

      expect(phone.server.verifyPurchase).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("is not overwritten by the response to an earlier request", async () => {
    const phone = await createStorePhone();
    await signIn(phone);
    const { dispatch, hasPremium } = await launchEntitlementStore(phone);
    const respond = deferResponse(phone.server.getEntitlement);
    await performAction(() => void dispatch(refreshEntitlement()));
    await performAction(() => void dispatch(purchasePremium(MONTHLY_PRODUCT_ID)));

    await respond(NO_ENTITLEMENT);

    expect(hasPremium()).toBe(true);
  });
});

describe("a change of uid", () => {
  it("resubmits the device's purchase for the account", async () => {
    const phone = await createSubscriberPhone();
    const { hasPremium } = await launchEntitlementStore(phone);

    await signIn(phone);

    expect(hasPremium()).toBe(true);
  });

  it("resubmits the device's purchase for an anonymous user after sign-out", async () => {
    const phone = await createSubscriberPhone();
    await signIn(phone);
    const { hasPremium } = await launchEntitlementStore(phone);

    await performAction(() => phone.auth.signOut());

    expect(hasPremium()).toBe(true);
    expect(await phone.auth.getCurrentUser()).toMatchObject({ isAnonymous: true });
  });

  it("is not reported as a lapse while the purchase is resubmitted", async () => {
    const phone = await createSubscriberPhone();
    const { getState } = await launchEntitlementStore(phone);
    deferResponse(phone.server.verifyPurchase);

    await signIn(phone);

    expect(selectIsEntitlementLoaded(getState())).toBe(false);
  });

  it("does not carry the cache over, even without the server", async () => {
    const phone = await createStorePhone();
    await cacheEntitlement(phone);
    const { getState, hasPremium } = await launchEntitlementStore(phone);
    phone.backend.setHandler("getEntitlement", undefined);

    await signIn(phone);

    expect(hasPremium()).toBe(false);
    expect(selectIsEntitlementLoaded(getState())).toBe(true);
  });

  it("discards the response for the previous uid", async () => {
    const phone = await createStorePhone();
    await signIn(phone, "first@example.com");
    const respond = deferResponse(phone.server.getEntitlement);
    const { hasPremium } = await launchEntitlementStore(phone);
    await signIn(phone, "second@example.com");

    await respond(buildEntitlement());

    expect(hasPremium()).toBe(false);
    expect(JSON.stringify(phone.storage.writtenEntries)).not.toContain(MONTHLY_PRODUCT_ID);
  });

  it("reads the account's subscription although the device's store is unusable", async () => {
    const phone = await createStorePhone();
    jest
      .spyOn(phone.storeBilling, "listTransactions")
      .mockRejectedValue(new StoreBillingError("notAllowed", "Injected"));
    phone.server.getEntitlement.mockResolvedValue(buildEntitlement({ store: "apple" }));
    const { hasPremium } = await launchEntitlementStore(phone);

    await signIn(phone);

    expect(hasPremium()).toBe(true);
  });
});

it("replaces an unreadable cache with the server's record", async () => {
  const phone = await createStorePhone();
  await cacheEntitlement(phone);
  phone.storage.shouldFailRead = (key) => key.endsWith("entitlement");

  const { hasPremium } = await launchEntitlementStore(phone);

  expect(hasPremium()).toBe(true);
});
