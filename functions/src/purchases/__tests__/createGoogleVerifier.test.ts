import { MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from "contracts/storeProducts";
import { DAY_MS } from "contracts/timeZones";
import { createGoogleVerifier } from "functions/src/purchases/createGoogleVerifier";

const mockGet = jest.fn();
const mockAcknowledge = jest.fn();

jest.mock("@googleapis/androidpublisher", () => ({
  auth: { GoogleAuth: jest.fn() },
  androidpublisher: () => ({
    purchases: {
      subscriptionsv2: { get: mockGet },
      subscriptions: { acknowledge: mockAcknowledge },
    },
  }),
}));

const FUTURE = Date.now() + 30 * DAY_MS;
const PAST = Date.now() - DAY_MS;
const verifier = createGoogleVerifier("app.doorpost");

function buildLineItem(expiresAt, productId = MONTHLY_PRODUCT_ID) {
  return { productId, expiryTime: new Date(expiresAt).toISOString() };
}

function buildRequestError(status, data) {
  return Object.assign(new Error("Request failed"), { status, response: { status, data } });
}

function fetchWithResponse(overrides) {
  const data = {
    subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
    lineItems: [buildLineItem(FUTURE)],
    ...overrides,
  };
  mockGet.mockResolvedValue({ data });
  return verifier.fetchSubscription("token");
}

describe("fetchSubscription", () => {
  it("requests the token under the app's package name", async () => {
    await fetchWithResponse();

    expect(mockGet).toHaveBeenLastCalledWith({ packageName: "app.doorpost", token: "token" });
  });

  it("maps the fields of a new purchase", async () => {
    const subscription = await fetchWithResponse({
      acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
      linkedPurchaseToken: "previous-token",
      lineItems: [{ ...buildLineItem(FUTURE), autoRenewingPlan: { autoRenewEnabled: true } }],
    });

    expect(subscription).toEqual({
      productId: MONTHLY_PRODUCT_ID,
      expiresAt: FUTURE,
      willRenew: true,
      lapseReason: null,
      needsAcknowledgement: true,
      replacedPurchaseId: "previous-token",
    });
  });

  it.each([
    ["IN_GRACE_PERIOD", null, FUTURE],
    ["CANCELED", null, FUTURE],
    ["CANCELED", "expired", PAST],
    ["EXPIRED", "expired", FUTURE],
    ["PENDING_PURCHASE_CANCELED", "expired", FUTURE],
    ["ON_HOLD", "suspended", PAST],
    ["PAUSED", "suspended", PAST],
    ["PENDING", "suspended", FUTURE],
  ])("maps state %s to lapseReason %s", async (state, lapseReason, expiresAt) => {
    const subscription = await fetchWithResponse({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [buildLineItem(expiresAt)],
    });

    expect(subscription).toMatchObject({ lapseReason });
  });

  it("treats an unexpired purchase that was replaced as expired", async () => {
    const subscription = await fetchWithResponse({
      subscriptionState: "SUBSCRIPTION_STATE_CANCELED",
      canceledStateContext: { replacementCancellation: {} },
    });

    expect(subscription).toMatchObject({ lapseReason: "expired" });
  });

  it("uses the line item with the latest expiryTime", async () => {
    const subscription = await fetchWithResponse({
      lineItems: [buildLineItem(PAST), buildLineItem(FUTURE, YEARLY_PRODUCT_ID)],
    });

    expect(subscription).toMatchObject({ productId: YEARLY_PRODUCT_ID, expiresAt: FUTURE });
  });

  it.each([
    ["another product", buildLineItem(FUTURE, "other.product")],
    ["no expiryTime", { productId: MONTHLY_PRODUCT_ID }],
  ])("returns null for a line item with %s", async (_description, lineItem) => {
    expect(await fetchWithResponse({ lineItems: [lineItem] })).toBeNull();
  });

  it.each([400, 404, 410])("returns null on status %i", async (status) => {
    mockGet.mockRejectedValue(buildRequestError(status, { error: { code: status } }));

    expect(await verifier.fetchSubscription("token")).toBeNull();
  });

  it.each([401, 403, 429, 503])("rejects on status %s", async (status) => {
    mockGet.mockRejectedValue(buildRequestError(status, { error: { code: status } }));

    await expect(verifier.fetchSubscription("token")).rejects.toThrow("Request failed");
  });

  it("rejects on status 400 from the request for an access token", async () => {
    mockGet.mockRejectedValue(buildRequestError(400, { error: "invalid_grant" }));

    await expect(verifier.fetchSubscription("token")).rejects.toThrow("Request failed");
  });
});

describe("acknowledgePurchase", () => {
  it("acknowledges the token with its product id", async () => {
    await verifier.acknowledgePurchase("token", MONTHLY_PRODUCT_ID);

    expect(mockAcknowledge).toHaveBeenCalledWith({
      packageName: "app.doorpost",
      subscriptionId: MONTHLY_PRODUCT_ID,
      token: "token",
    });
  });
});
