import { screen } from "@testing-library/react-native";

import { MONTHLY_PRODUCT_ID } from "contracts/storeProducts";
import { DAY_MS } from "contracts/timeZones";
import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { performAction, press } from "test/support/app/renderApp";
import { buildEntitlement } from "test/support/builders/buildEntitlement";
import { cacheEntitlement } from "test/support/steps/premiumSteps";
import { createStorePhone, openSubscription } from "test/support/steps/purchaseSteps";

async function renderSubscription(fields?) {
  const phone = await createStorePhone();
  await cacheEntitlement(phone, buildEntitlement(fields));
  await openSubscription(phone);
  return phone;
}

it("offers the plans to a free user", async () => {
  await openSubscription(await createStorePhone());

  expect(screen.getByText("You’re on the free plan")).toBeVisible();
  expect(screen.getByRole("button", { name: "See plans" })).toBeEnabled();
  expect(screen.queryByRole("button", { name: "Manage subscription" })).toBeNull();
});

it("shows the plan and the renewal date in the phone's time zone", async () => {
  await renderSubscription({ expiresAt: Date.parse("2027-02-10T02:00:00Z") });

  expect(screen.getByText("Monthly plan")).toBeVisible();
  expect(screen.getByText("Renews on February 9, 2027.")).toBeVisible();
});

it("shows the end of the grace period while the renewal is unconfirmed", async () => {
  await renderSubscription({ expiresAt: Date.now() - DAY_MS, storeUnreachable: true });

  expect(screen.getByText(/Premium stays on until January 12, 2027/)).toBeVisible();
});

it.each([
  ["expired", "Premium has ended", "See plans"],
  ["refunded", "Premium was refunded", "See plans"],
  ["suspended", "Premium is on hold", "Manage subscription"],
])("shows the lapse reason %s as “%s” with %s", async (lapseReason, title, buttonName) => {
  await renderSubscription({ premium: false, lapseReason });

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByRole("button", { name: buttonName })).toBeEnabled();
});

it("opens the store's subscription management", async () => {
  const { storeBilling } = await renderSubscription();
  const openManagement = jest.spyOn(storeBilling, "openSubscriptionManagement");

  await press("Manage subscription");

  expect(openManagement).toHaveBeenCalledTimes(1);
});

it("shows an error if the subscription management cannot be opened", async () => {
  const { storeBilling } = await renderSubscription();
  jest.spyOn(storeBilling, "openSubscriptionManagement").mockRejectedValue(new Error("Injected"));

  await press("Manage subscription");

  expect(screen.getByRole("alert")).toHaveTextContent(/in your account in Google Play/);
});

it("shows a cancellation on return from the store", async () => {
  const { appLifecycle, backend } = await renderSubscription();
  await performAction(() => appLifecycle.showApp(LAUNCHER));
  backend.setHandler("getEntitlement", () => buildEntitlement({ willRenew: false }));

  await performAction(() => appLifecycle.showApp(DOORPOST));

  expect(screen.getByText("Ends on February 9, 2027 and won’t renew.")).toBeVisible();
});

it("does not open this store for a subscription of the other store", async () => {
  await renderSubscription({ store: "apple" });

  expect(screen.getByText(/subscribed through another app store/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Manage subscription" })).toBeNull();
});

it("confirms a restored subscription", async () => {
  const phone = await createStorePhone();
  await openSubscription(phone);
  phone.storeBilling.addSubscription(MONTHLY_PRODUCT_ID);

  await press("Restore purchases");

  expect(screen.getByText("Your subscription is restored.")).toBeVisible();
});

it("does not report an empty restore if the account could not be checked", async () => {
  const { backend } = await renderSubscription({ premium: false, lapseReason: "expired" });
  backend.setHandler("getEntitlement", undefined);

  await press("Restore purchases");

  expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t check your account/);
});
