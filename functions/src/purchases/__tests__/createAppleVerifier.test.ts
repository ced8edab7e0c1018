import { generateKeyPairSync, sign, X509Certificate } from "node:crypto";
import { rootCertificates } from "node:tls";

import {
  APIError,
  AppStoreServerAPIClient,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";

import { YEARLY_PRODUCT_ID } from "contracts/storeProducts";
import { DAY_MS } from "contracts/timeZones";
import { createAppleVerifier } from "functions/src/purchases/createAppleVerifier";

// The library's own signature, bundle id and environment checks run. Only its certificate chain
// check and its HTTP request are mocked, so any parsable certificate can fill the chain.
const certificate = new X509Certificate(rootCertificates[0]).raw;
const createKeyPair = () => generateKeyPairSync("ec", { namedCurve: "P-256" });
const trustedKeys = createKeyPair();
const verifyChain = jest.spyOn(SignedDataVerifier.prototype, "verifyCertificateChain");
const makeRequest = jest.spyOn(AppStoreServerAPIClient.prototype, "makeFetchRequest");

const FUTURE = Date.now() + 30 * DAY_MS;
const PAST = Date.now() - DAY_MS;
const PURCHASE_ID = "Production:1000";

const verifier = createAppleVerifier({
  bundleId: "app.doorpost",
  appAppleId: 1,
  issuerId: "issuer",
  keyId: "key",
  privateKey: createKeyPair().privateKey.export({ type: "pkcs8", format: "pem" }),
  rootCertificates: [certificate],
});

function signPayload(payload, key = trustedKeys.privateKey) {
  const header = {
    alg: "ES256",
    x5c: Array.from({ length: 3 }, () => certificate.toString("base64")),
  };
  const input = [header, payload]
    .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
    .join(".");
  const signature = sign("sha256", Buffer.from(input), { key, dsaEncoding: "ieee-p1363" });
  return `${input}.${signature.toString("base64url")}`;
}

function buildTransaction(overrides) {
  return {
    bundleId: "app.doorpost",
    environment: "Production",
    originalTransactionId: "1000",
    productId: YEARLY_PRODUCT_ID,
    expiresDate: FUTURE,
    ...overrides,
  };
}

function buildStatusItem({ status = Status.ACTIVE, transaction, renewal }) {
  const payload = buildTransaction(transaction);
  return {
    status,
    originalTransactionId: payload.originalTransactionId,
    signedTransactionInfo: signPayload(payload),
    signedRenewalInfo: signPayload({
      environment: payload.environment,
      autoRenewStatus: 1,
      ...renewal,
    }),
  };
}

function mockStatuses(...items) {
  const lastTransactions = items.map((item) => buildStatusItem(item));
  makeRequest.mockResolvedValue(Response.json({ data: [{ lastTransactions }] }));
}

beforeEach(() => {
  verifyChain.mockResolvedValue(trustedKeys.publicKey);
  makeRequest.mockClear().mockRejectedValue(new Error("connect ETIMEDOUT"));
});

describe("getPurchaseId", () => {
  it.each(["Production", "Sandbox"])("accepts a %s transaction", async (environment) => {
    const token = signPayload(buildTransaction({ environment }));

    expect(await verifier.getPurchaseId(token)).toBe(`${environment}:1000`);
  });

  it.each([
    ["the Xcode environment", signPayload(buildTransaction({ environment: "Xcode" }))],
    [
      "the LocalTesting environment",
      signPayload(buildTransaction({ environment: "LocalTesting" })),
    ],
    ["another bundle id", signPayload(buildTransaction({ bundleId: "app.other" }))],
    ["another signing key", signPayload(buildTransaction(), createKeyPair().privateKey)],
    ["no JWS structure", "text"],
  ])("returns null for a token with %s", async (_description, token) => {
    expect(await verifier.getPurchaseId(token)).toBeNull();
  });

  it("rejects if the certificate revocation check is unreachable", async () => {
    const error = new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
    verifyChain.mockRejectedValue(error);

    await expect(verifier.getPurchaseId(signPayload(buildTransaction()))).rejects.toBe(error);
  });
});

describe("fetchSubscription", () => {
  it("returns the product and expiry of an active subscription", async () => {
    mockStatuses({});

    expect(await verifier.fetchSubscription(PURCHASE_ID)).toMatchObject({
      productId: YEARLY_PRODUCT_ID,
      expiresAt: FUTURE,
      willRenew: true,
      lapseReason: null,
    });
  });

  it("extends expiresAt to the end of the billing grace period", async () => {
    mockStatuses({
      status: Status.BILLING_GRACE_PERIOD,
      transaction: { expiresDate: PAST },
      renewal: { gracePeriodExpiresDate: FUTURE },
    });

    expect(await verifier.fetchSubscription(PURCHASE_ID)).toMatchObject({
      expiresAt: FUTURE,
      lapseReason: null,
    });
  });

  it.each([
    ["expired", { status: Status.EXPIRED }],
    ["expired", { transaction: { expiresDate: PAST } }],
    ["suspended", { status: Status.BILLING_RETRY }],
    ["refunded", { status: Status.REVOKED }],
    ["refunded", { transaction: { revocationDate: PAST } }],
  ])("returns lapseReason %s for %j", async (lapseReason, item) => {
    mockStatuses(item);

    expect(await verifier.fetchSubscription(PURCHASE_ID)).toMatchObject({ lapseReason });
  });

  it("ignores the status of another originalTransactionId", async () => {
    mockStatuses({ transaction: { originalTransactionId: "2000" } }, { status: Status.EXPIRED });

    expect(await verifier.fetchSubscription(PURCHASE_ID)).toMatchObject({ lapseReason: "expired" });
  });

  it("requests a sandbox purchase from the sandbox API only", async () => {
    mockStatuses({ transaction: { environment: "Sandbox" } });

    await verifier.fetchSubscription("Sandbox:1000");

    expect(makeRequest.mock.contexts.map((api) => api.urlBase)).toEqual([
      expect.stringContaining("sandbox"),
    ]);
  });

  it("returns null for another product", async () => {
    mockStatuses({ transaction: { productId: "other.product" } });

    expect(await verifier.fetchSubscription(PURCHASE_ID)).toBeNull();
  });

  it("returns null for an unknown transaction", async () => {
    const body = { errorCode: APIError.TRANSACTION_ID_NOT_FOUND };
    makeRequest.mockResolvedValue(Response.json(body, { status: 404 }));

    expect(await verifier.fetchSubscription(PURCHASE_ID)).toBeNull();
  });

  it.each([
    [401, undefined],
    [404, APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE],
    [429, APIError.RATE_LIMIT_EXCEEDED],
    [500, APIError.GENERAL_INTERNAL],
  ])("rejects on status %i with errorCode %s", async (status, errorCode) => {
    makeRequest.mockResolvedValue(Response.json({ errorCode }, { status }));

    await expect(verifier.fetchSubscription(PURCHASE_ID)).rejects.toHaveProperty(
      "httpStatusCode",
      status,
    );
  });
});
