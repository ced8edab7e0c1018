import {
  type DocumentReference,
  getFirestore,
  type QueryDocumentSnapshot,
} from "firebase-admin/firestore";
import * as v from "valibot";

import { HOUR_MS } from "contracts/timeZones";
import { hasDeletionStartedInTransaction } from "functions/src/account/deletionMarkers";
import { createLazyGetter } from "functions/src/createLazyGetter";
import { queryPublishedThoughts } from "functions/src/library/thoughts";
import { processDueDocuments } from "functions/src/processDueDocuments";
import { isPremiumUser } from "functions/src/purchases/loadEntitlement";
import type { GetPurchaseVerifier } from "functions/src/purchases/PurchaseVerifier";
import {
  deleteInvalidInstallation,
  installationSchema,
  queryAllInstallations,
} from "functions/src/push/installations";
import {
  getPushHistoryDocument,
  readPushHistory,
  selectThought,
  type ThoughtSummariesById,
  thoughtSummarySchema,
} from "functions/src/push/pushHistory";
import type { PushMessage, PushSender } from "functions/src/push/PushSender";
import { getNextOccurrence } from "functions/src/push/reminderSchedule";

const MAX_DELAY_MS = HOUR_MS;
const PUSH_TITLE = "A thought for you, whenever you're ready";

async function loadLibrary(now: number): Promise<ThoughtSummariesById> {
  const { docs } = await queryPublishedThoughts(now).select("id", "title").get();
  return new Map(
    docs.map((snapshot) => [snapshot.id, v.parse(thoughtSummarySchema, snapshot.data())]),
  );
}

/**
 * Advances `nextSendAt` and records the selected thought. Returns the message to send, or null if a
 * concurrent run claimed the reminder, its delay exceeds MAX_DELAY_MS, or `library` is empty.
 */
function claimReminder(
  document: DocumentReference,
  library: ThoughtSummariesById,
  now: number,
): Promise<PushMessage | null> {
  return getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(document);
    const installation = v.parse(v.optional(installationSchema), snapshot.data());
    if (!installation || installation.nextSendAt === null || installation.nextSendAt > now) {
      return null;
    }
    const { uid, platform, token, nextSendAt } = installation;
    if (await hasDeletionStartedInTransaction(transaction, uid)) {
      return null;
    }
    const history = await readPushHistory(transaction, uid);
    transaction.update(document, {
      processedUntil: now,
      nextSendAt: getNextOccurrence(installation, now + 1),
    });

    const dueAt = getNextOccurrence(installation, Math.max(nextSendAt, now - MAX_DELAY_MS));
    if (dueAt === null || dueAt > now) {
      return null;
    }
    const selection = selectThought(library, history, dueAt);
    if (!selection) {
      return null;
    }
    transaction.set(getPushHistoryDocument(uid), selection.history);
    const { id, title } = selection.thought;
    return {
      platform,
      token,
      title: PUSH_TITLE,
      body: title,
      data: { thoughtId: id },
      timeToLiveMs: MAX_DELAY_MS,
    };
  });
}

/** Sends each due reminder at most once: the send is recorded first and is not retried. */
export function sendDueReminders(
  getVerifier: GetPurchaseVerifier,
  pushSender: PushSender,
  now: number,
): Promise<void> {
  const getLibrary = createLazyGetter(() => loadLibrary(now));

  async function sendReminder(snapshot: QueryDocumentSnapshot): Promise<void> {
    const { uid } = v.parse(v.pick(installationSchema, ["uid"]), snapshot.data());
    // Without premium the schedule still advances, so that reminders resume after a renewal.
    const library: ThoughtSummariesById = (await isPremiumUser(getVerifier, { uid }, now))
      ? await getLibrary()
      : new Map();
    const message = await claimReminder(snapshot.ref, library, now);
    if (message && (await pushSender.send(message)) === "invalid_token") {
      await deleteInvalidInstallation(snapshot.ref, message.token);
    }
  }

  return processDueDocuments(queryAllInstallations(), "nextSendAt", now, sendReminder);
}
