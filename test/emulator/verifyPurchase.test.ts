import { NO_ENTITLEMENT } from "contracts/entitlement";
import { MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from "contracts/storeProducts";
import { DAY_MS } from "contracts/timeZones";
import {
  createAnonymousClient,
  createSignedInClient,
  createSignedOutClient,
} from "test/emulator/support/clients";
import { buildPurchase } from "test/emulator/support/purchases";

async function createPurchase(storeResponse, overrides) {
  const purchase = buildPurchase(overrides);
  const { purchaseToken } = purchase;
  await createSignedOutClient().call("setFakeSubscription", { purchaseToken, ...storeResponse });
  return purchase;
}

async function getPremiumFlags(clients) {
  const entitlements = await Promise.all(
    clients.map((client) => client.call("getEntitlement", null)),
  );
  return entitlements.map(({ premium }) => premium);
}

async function submitInOrder(clients, purchase) {
  for (const client of clients) {
    await client.call("verifyPurchase", purchase);
  }
}

describe("verifyPurchase", () => {
  it("grants the entitlement to every device of the account", async () => {
    const client = await createSignedInClient();
    const entitlement = await client.call("verifyPurchase", buildPurchase());

    const otherDevice = await createSignedInClient(client.email);

    expect(entitlement).toMatchObject({ premium: true, source: "store", store: "apple" });
    expect(await otherDevice.call("getEntitlement", null)).toEqual(entitlement);
  });

  it("takes productId from the store, not from the request", async () => {
    const client = await createSignedInClient();

    const entitlement = await client.call(
      "verifyPurchase",
      buildPurchase({ productId: YEARLY_PRODUCT_ID }),
    );

    expect(entitlement.productId).toBe(MONTHLY_PRODUCT_ID);
  });

  it("rejects a call without an ID token", async () => {
    const response = createSignedOutClient().call("verifyPurchase", buildPurchase());

    await expect(response).rejects.toHaveProperty("code", "functions/unauthenticated");
  });

  it.each([
    [
      "invalid",
      { code: "functions/failed-precondition", details: { reason: "purchase-rejected" } },
    ],
    ["unreachable", { code: "functions/unavailable" }],
  ])("grants nothing if the store's status is %s", async (status, expectedError) => {
    const client = await createSignedInClient();

    const response = client.call("verifyPurchase", await createPurchase({ status }));

    await expect(response).rejects.toMatchObject(expectedError);
    expect(await client.call("getEntitlement", null)).toEqual(NO_ENTITLEMENT);
  });

  it("returns the lapse reason of a refunded purchase", async () => {
    const client = await createSignedInClient();

    const entitlement = await client.call(
      "verifyPurchase",
      await createPurchase({ status: "refunded" }),
    );

    expect(entitlement).toMatchObject({ premium: false, lapseReason: "refunded" });
  });

  it("moves a purchase to the latest account that submits it", async () => {
    const clients = [await createSignedInClient(), await createSignedInClient()];

    await submitInOrder(clients, buildPurchase());

    expect(await getPremiumFlags(clients)).toEqual([false, true]);
  });

  it("grants one account when two submit a purchase concurrently", async () => {
    const clients = [await createSignedInClient(), await createSignedInClient()];
    const purchase = buildPurchase();

    await Promise.all(clients.map((client) => client.call("verifyPurchase", purchase)));

    expect((await getPremiumFlags(clients)).sort()).toEqual([false, true]);
  });

  it("serves one account and the latest 5 anonymous users", async () => {
    const anonymousClients = await Promise.all(Array.from({ length: 6 }, createAnonymousClient));
    const clients = [await createSignedInClient(), ...anonymousClients];

    await submitInOrder(clients, buildPurchase());

    expect(await getPremiumFlags(clients)).toEqual([true, false, true, true, true, true, true]);
  });

  it("keeps an active entitlement when an expired purchase is submitted", async () => {
    const client = await createSignedInClient();
    const entitlement = await client.call("verifyPurchase", buildPurchase());

    const expiredPurchase = await createPurchase({ status: "expired" });

    expect(await client.call("verifyPurchase", expiredPurchase)).toEqual(entitlement);
  });

  it("keeps the later expiry of active purchases from two stores", async () => {
    const client = await createSignedInClient();
    const entitlement = await client.call("verifyPurchase", buildPurchase());

    const shorterPurchase = await createPurchase(
      { status: "active", expiresAt: Date.now() + DAY_MS },
      { store: "google" },
    );

    expect(await client.call("verifyPurchase", shorterPurchase)).toEqual(entitlement);
  });

  it("rejects the ID token of a deleted account", async () => {
    const client = await createSignedInClient();
    await client.call("deleteAccount", { appleAuthorizationCode: null });

    const response = client.call("verifyPurchase", buildPurchase());

    await expect(response).rejects.toHaveProperty("details.reason", "account-deleted");
  });
});

describe("getEntitlement", () => {
  it("returns no entitlement to a signed-out caller", async () => {
    expect(await createSignedOutClient().call("getEntitlement", null)).toEqual(NO_ENTITLEMENT);
  });
});
