import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Query,
} from "firebase-admin/firestore";
import * as v from "valibot";

import { timestampSchema } from "contracts/fields";
import { type InstallationRegistration, registerInstallationRequestSchema } from "contracts/push";
import { runUserTransaction } from "functions/src/account/runUserTransaction";
import { getUserDocument } from "functions/src/documents";
import { inheritPushHistory } from "functions/src/push/inheritPushHistory";
import { getNextOccurrence } from "functions/src/push/reminderSchedule";

const COLLECTION_ID = "installations";

/** A reinstallation orphans its previous registration, so the oldest ones are deleted. */
export const MAX_INSTALLATION_COUNT = 20;

/** The document `users/{uid}/installations/{installationId}`. */
export const installationSchema = v.object({
  ...registerInstallationRequestSchema.entries,
  uid: v.string(),
  registeredAt: timestampSchema,
  /** Every occurrence up to this instant was sent or skipped. */
  processedUntil: timestampSchema,
  nextSendAt: v.nullable(timestampSchema),
});
type Installation = v.InferOutput<typeof installationSchema>;

export function getInstallationCollection(uid: string): CollectionReference {
  return getUserDocument(uid).collection(COLLECTION_ID);
}

export function queryAllInstallations(): Query {
  return getFirestore().collectionGroup(COLLECTION_ID);
}

function getNextSendAt(
  registration: InstallationRegistration,
  previous: Installation | undefined,
  now: number,
): number | null {
  // An occurrence that is due but unsent is kept if the new schedule still contains it.
  const pendingAt = previous?.nextSendAt ?? Infinity;
  if (pendingAt <= now && getNextOccurrence(registration, pendingAt) === pendingAt) {
    return pendingAt;
  }
  return getNextOccurrence(registration, Math.max(now, previous?.processedUntil ?? 0) + 1);
}

export function saveInstallation(
  uid: string,
  registration: InstallationRegistration,
  now: number,
): Promise<void> {
  const collection = getInstallationCollection(uid);
  const document = collection.doc(registration.installationId);

  return runUserTransaction(uid, async (transaction) => {
    const ownSnapshots = await transaction.get(collection.orderBy("registeredAt", "desc"));
    const sameTokenSnapshots = await transaction.get(
      queryAllInstallations().where("token", "==", registration.token),
    );
    const previousSnapshot = ownSnapshots.docs.find(({ ref }) => ref.isEqual(document));
    const previous = v.parse(v.optional(installationSchema), previousSnapshot?.data());
    if (!previous) {
      await inheritPushHistory(transaction, uid);
    }

    const obsoleteSnapshots = [
      ...ownSnapshots.docs
        .filter((snapshot) => snapshot !== previousSnapshot)
        .slice(MAX_INSTALLATION_COUNT - 1),
      ...sameTokenSnapshots.docs.filter(({ ref }) => !ref.isEqual(document)),
    ];
    for (const { ref } of obsoleteSnapshots) {
      transaction.delete(ref);
    }
    transaction.set(document, {
      ...registration,
      uid,
      registeredAt: now,
      processedUntil: previous?.processedUntil ?? 0,
      nextSendAt: getNextSendAt(registration, previous, now),
    } satisfies Installation);
  });
}

/** Deletes `document` unless it was registered again with another token. */
export function deleteInvalidInstallation(
  document: DocumentReference,
  token: string,
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(document);
    if (snapshot.get("token") === token) {
      transaction.delete(document);
    }
  });
}
