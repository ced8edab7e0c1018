import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";
import * as v from "valibot";

import type { LapseReason } from "contracts/entitlement";
import { productIdSchema } from "contracts/storeProducts";
import type { PurchaseVerifier, StoreSubscription } from "functions/src/purchases/PurchaseVerifier";

// App Review and TestFlight purchase in the sandbox with a production build. The Xcode and LocalTesting
// environments are excluded, because the library verifies no signature in them.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const ENABLE_REVOCATION_CHECKS = true;

const NOT_FOUND_ERRORS = new Set<number | null>([
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
]);

interface AppleConfig {
  bundleId: string;
  /** The numeric Apple ID of the app in App Store Connect. */
  appAppleId: number;
  issuerId: string;
  keyId: string;
  /** The contents of the In-App Purchase key's .p8 file. */
  privateKey: string;
  /** DER-encoded. */
  rootCertificates: Buffer[];
}

interface EnvironmentClient {
  environment: Environment;
  api: AppStoreServerAPIClient;
  verifier: SignedDataVerifier;
}

/** Returns null if Apple did not sign `signedTransaction` for this app and environment. */
async function decodeClientTransaction(
  verifier: SignedDataVerifier,
  signedTransaction: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(signedTransaction);
  } catch (error) {
    if (
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ) {
      return null;
    }
    throw error;
  }
}

async function fetchLastTransaction(
  api: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await api.getAllSubscriptionStatuses(originalTransactionId);
    return groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (error instanceof APIException && NOT_FOUND_ERRORS.has(error.apiError)) {
      return undefined;
    }
    throw error;
  }
}

function getLapseReason(status: Status, expiresAt: number): LapseReason | null {
  switch (status) {
    case Status.ACTIVE:
    case Status.BILLING_GRACE_PERIOD:
      return Date.now() < expiresAt ? null : "expired";
    case Status.BILLING_RETRY:
      return "suspended";
    case Status.REVOKED:
      return "refunded";
    case Status.EXPIRED:
      return "expired";
  }
}

async function decodeSubscription(
  verifier: SignedDataVerifier,
  { status, signedTransactionInfo = "", signedRenewalInfo = "" }: LastTransactionsItem,
): Promise<StoreSubscription | null> {
  const { productId, expiresDate, revocationDate } =
    await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  if (!v.is(productIdSchema, productId) || expiresDate === undefined) {
    return null;
  }
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  const currentStatus =
    revocationDate === undefined ? v.parse(v.enum(Status), status) : Status.REVOKED;
  const expiresAt = Math.max(expiresDate, renewal.gracePeriodExpiresDate ?? 0);
  return {
    productId,
    expiresAt,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    lapseReason: getLapseReason(currentStatus, expiresAt),
    needsAcknowledgement: false,
    replacedPurchaseId: null,
  };
}

/**
 * The purchase id is `<environment>:<originalTransactionId>`. The environment comes from the signed
 * transaction, because the production API returns 401 for every request until the first release.
 */
export function createAppleVerifier(config: AppleConfig): PurchaseVerifier {
  const { bundleId, appAppleId, issuerId, keyId, privateKey, rootCertificates } = config;
  const clients: EnvironmentClient[] = ENVIRONMENTS.map((environment) => ({
    environment,
    api: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, environment),
    verifier: new SignedDataVerifier(
      rootCertificates,
      ENABLE_REVOCATION_CHECKS,
      environment,
      bundleId,
      appAppleId,
    ),
  }));

  return {
    async getPurchaseId(signedTransaction) {
      for (const { environment, verifier } of clients) {
        const transaction = await decodeClientTransaction(verifier, signedTransaction);
        if (transaction?.originalTransactionId !== undefined) {
          return `${environment}:${transaction.originalTransactionId}`;
        }
      }
      return null;
    },

    async fetchSubscription(purchaseId) {
      const client = clients.find(({ environment }) => purchaseId.startsWith(`${environment}:`));
      if (!client) {
        throw new RangeError(`purchaseId must start with an environment, received "${purchaseId}"`);
      }
      const originalTransactionId = purchaseId.slice(`${client.environment}:`.length);
      const item = await fetchLastTransaction(client.api, originalTransactionId);
      return item ? decodeSubscription(client.verifier, item) : null;
    },
  };
}
