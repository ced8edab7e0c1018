import { screen } from "@testing-library/react-native";

import { MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from "contracts/storeProducts";
import { MINUTE_MS } from "contracts/timeZones";
import { BackendError } from "src/services/backend/BackendClient";
import { StoreBillingError } from "src/services/storeBilling/StoreBilling";
import { advanceTimeBy, performAction, press } from "test/support/app/renderApp";
import { buildEntitlement } from "test/support/builders/buildEntitlement";
import { cacheEntitlement } from "test/support/steps/premiumSteps";
import { createStorePhone, openPaywall, openSubscription } from "test/support/steps/purchaseSteps";

const HEADING = "Open the whole library";
const UNVERIFIED_NOTICE = /Your purchase is safe with Google Play/;

async function renderPaywall(options?) {
  const phone = await createStorePhone(options);
  await openPaywall(phone);
  return phone;
}

describe("plans", () => {
  it("shows the store's monthly and yearly prices", async () => {
    await renderPaywall();

    expect(screen.getByRole("radio", { name: "Monthly, $4.99 a month" })).not.toBeChecked();
    expect(screen.getByRole("radio", { name: "Yearly, $39.99 a year, Save 33%" })).toBeChecked();
  });

  it("states the renewal terms of the selected plan", async () => {
    await renderPaywall();

    await press(/^Monthly/, "radio");

    expect(screen.getByText(/Renews automatically at \$4\.99 a month unless/)).toBeVisible();
  });

  it("names only the App Store on iOS", async () => {
    await renderPaywall({ platform: "ios" });

    expect(screen.getByText(/Billed by the App Store/)).toBeVisible();
    expect(screen.queryByText(/Google Play/)).toBeNull();
  });

  it("selects the monthly plan if the store sells no other", async () => {
    const phone = await createStorePhone();
    const [monthlyProduct] = await phone.storeBilling.listProducts();
    jest.spyOn(phone.storeBilling, "listProducts").mockResolvedValue([monthlyProduct]);

    await openPaywall(phone);

    expect(screen.getByRole("button", { name: "Subscribe for $4.99 a month" })).toBeEnabled();
  });

  it("can be closed while the prices load", async () => {
    const phone = await createStorePhone();
    jest.spyOn(phone.storeBilling, "listProducts").mockReturnValue(new Promise(jest.fn()));
    await openPaywall(phone);
    expect(screen.getByText(/Getting prices/)).toBeVisible();

    await press("Close");

    expect(screen.queryByText(HEADING)).toBeNull();
  });

  it("loads the prices on Try again after the store was unreachable", async () => {
    const phone = await createStorePhone();
    phone.storeBilling.state.set({ isReachable: false });
    await openPaywall(phone);
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t reach Google Play/);

    phone.storeBilling.state.set({ isReachable: true });
    await press("Try again");

    expect(screen.getByRole("radio", { name: /^Yearly/ })).toBeVisible();
  });

  it("tells a lapsed subscriber that premium has ended", async () => {
    const phone = await createStorePhone();
    await cacheEntitlement(phone, buildEntitlement({ premium: false, lapseReason: "expired" }));

    await openPaywall(phone);

    expect(screen.getByText(/^Premium has ended\. Your saved thoughts/)).toBeVisible();
  });
});

it.each([
  ["Terms", /^Terms/],
  ["Privacy", /^Privacy/],
])("opens the page of the %s link", async (linkName, expectedHeading) => {
  await renderPaywall();

  await press(linkName);

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeVisible();
});

it("returns to the Subscription screen if the subscription is suspended", async () => {
  const phone = await createStorePhone();
  await cacheEntitlement(phone, buildEntitlement({ premium: false, lapseReason: "expired" }));
  await openSubscription(phone);
  const entitlement = buildEntitlement({ premium: false, lapseReason: "suspended" });
  phone.backend.setHandler("getEntitlement", () => entitlement);
  await press("See plans");

  await press("View subscription");

  expect(screen.getByRole("button", { name: "Manage subscription" })).toBeVisible();
});

describe("a purchase", () => {
  it("goes back with premium", async () => {
    await renderPaywall();

    await press(/^Subscribe/);

    expect(screen.queryByText(HEADING)).toBeNull();
    expect(screen.getByText("Premium is active")).toBeVisible();
  });

  it.each([
    [/^Monthly/, MONTHLY_PRODUCT_ID],
    [/^Yearly/, YEARLY_PRODUCT_ID],
  ])("submits the plan %s as %s", async (name, productId) => {
    const { server } = await renderPaywall();

    await press(name, "radio");
    await press(/^Subscribe/);

    expect(server.verifyPurchase.mock.calls).toEqual([[expect.objectContaining({ productId })]]);
  });

  it("creates no anonymous user if it is cancelled", async () => {
    const { auth, systemUi } = await renderPaywall();
    systemUi.showPrompt.mockResolvedValue(false);

    await press(/^Subscribe/);

    expect(screen.getByText("Cancelled. Nothing has changed.")).toBeVisible();
    expect(await auth.getCurrentUser()).toBeNull();
  });

  it("is pending until it is approved", async () => {
    const { storeBilling } = await renderPaywall();
    storeBilling.state.set({ needsApproval: true });
    await press(/^Subscribe/);
    expect(screen.getByText(/waiting for approval or payment/)).toBeVisible();

    await performAction(() => storeBilling.approvePurchase());

    expect(screen.getByText("Premium is active")).toBeVisible();
  });

  it.each([
    ["notAllowed", /wasn’t allowed/],
    ["storeUnreachable", /couldn’t reach Google Play/],
    ["productUnavailable", /plan isn’t available/],
    ["failed", /Something went wrong/],
  ])("explains the store error %s", async (code, expectedMessage) => {
    const { storeBilling } = await renderPaywall();
    jest.spyOn(storeBilling, "purchaseProduct").mockRejectedValue(new StoreBillingError(code, ""));

    await press(/^Subscribe/);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  it("offers the store's management if a subscription is already owned", async () => {
    const { storeBilling, systemUi } = await renderPaywall();
    storeBilling.addSubscription(MONTHLY_PRODUCT_ID);

    await press(/^Subscribe/);
    await press("Manage subscription");

    expect(systemUi.showPrompt.mock.calls).toEqual([
      [expect.objectContaining({ title: "Subscriptions" })],
    ]);
  });

  it("grants nothing if the server rejects it", async () => {
    const { server } = await renderPaywall();
    server.verifyPurchase.mockRejectedValue(new BackendError("purchase-rejected"));

    await press(/^Subscribe/);

    expect(screen.getByRole("alert")).toHaveTextContent(/didn’t confirm your purchase/);
  });

  it("succeeds although the cache cannot be written", async () => {
    const { storage } = await renderPaywall();
    storage.shouldFailWrite = (key) => key.endsWith("entitlement");

    await press(/^Subscribe/);

    expect(screen.getByText("Premium is active")).toBeVisible();
  });
});

describe("a paid purchase that is not verified", () => {
  async function renderUnverifiedPurchase() {
    const phone = await renderPaywall();
    phone.backend.setHandler("verifyPurchase", undefined);
    await press(/^Subscribe/);
    phone.backend.setHandler("verifyPurchase", phone.server.verifyPurchase);
    return phone;
  }

  it("is shown as safe, without a second Subscribe", async () => {
    await renderUnverifiedPurchase();

    expect(screen.getByText(UNVERIFIED_NOTICE)).toBeVisible();
    expect(screen.queryByRole("button", { name: /^Subscribe/ })).toBeNull();
  });

  it("is shown as safe if the anonymous sign-in failed", async () => {
    const { auth } = await renderPaywall();
    auth.setErrorCode("unreachable");

    await press(/^Subscribe/);

    expect(screen.getByText(UNVERIFIED_NOTICE)).toBeVisible();
  });

  it("replaces the pending notice after an approval", async () => {
    const { backend, storeBilling } = await renderPaywall();
    storeBilling.state.set({ needsApproval: true });
    await press(/^Subscribe/);
    backend.setHandler("verifyPurchase", undefined);

    await performAction(() => storeBilling.approvePurchase());

    expect(screen.getByText(UNVERIFIED_NOTICE)).toBeVisible();
  });

  it("is verified on Check again", async () => {
    await renderUnverifiedPurchase();

    await press("Check again");

    expect(screen.getByText("Premium is active")).toBeVisible();
  });

  it("is verified within a minute without a tap", async () => {
    await renderUnverifiedPurchase();

    await advanceTimeBy(MINUTE_MS);

    expect(screen.getByText("Premium is active")).toBeVisible();
  });
});

describe("Restore purchases", () => {
  it("goes back with the store account's subscription", async () => {
    const { storeBilling } = await renderPaywall();
    storeBilling.addSubscription(MONTHLY_PRODUCT_ID);

    await press("Restore purchases");

    expect(screen.getByText("Premium is active")).toBeVisible();
  });

  it("creates no anonymous user if there is nothing to restore", async () => {
    const { auth } = await renderPaywall();

    await press("Restore purchases");

    expect(screen.getByText(/found no active subscription/)).toBeVisible();
    expect(await auth.getCurrentUser()).toBeNull();
  });
});
