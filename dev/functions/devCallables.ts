import { onCall } from "firebase-functions/https";
import * as v from "valibot";

import {
  fakeSubscriptionSchema,
  runThoughtRemindersRequestSchema,
} from "dev/functions/devCallableSchemas";
import { getFakeVerifier, saveFakeSubscription } from "dev/functions/fakePurchaseVerifier";
import { fakePushSender, readFakePushes } from "dev/functions/fakePushSender";
import { installationSchema, queryAllInstallations } from "functions/src/push/installations";
import { sendDueReminders } from "functions/src/push/sendDueReminders";

export const setFakeSubscription = onCall(({ data }) =>
  saveFakeSubscription(v.parse(fakeSubscriptionSchema, data)),
);

/**
 * The emulator does not fire scheduled functions. This runs sendThoughtReminders as of the next
 * reminder of `token`, and returns the pushes that the run sent to that token.
 */
export const runThoughtReminders = onCall(async ({ data }) => {
  const { token } = v.parse(runThoughtRemindersRequestSchema, data);
  const { docs } = await queryAllInstallations().where("token", "==", token).get();
  const nextSendAt = v.parse(v.optional(installationSchema), docs[0]?.data())?.nextSendAt;
  const startedAt = Date.now();
  await sendDueReminders(getFakeVerifier, fakePushSender, nextSendAt ?? startedAt);
  const pushes = await readFakePushes(token);
  return pushes.filter(({ sentAt }) => sentAt >= startedAt);
});
