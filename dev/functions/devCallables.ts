import { onCall } from "firebase-functions/https";
import * as v from "valibot";

import {
  fakeSubscriptionSchema,
  listFakePushesRequestSchema,
} from "dev/functions/devCallableSchemas";
import { getFakeVerifier, saveFakeSubscription } from "dev/functions/fakePurchaseVerifier";
import { fakePushSender, readFakePushes } from "dev/functions/fakePushSender";
import { sendDueReminders } from "functions/src/push/sendDueReminders";

export const setFakeSubscription = onCall(({ data }) =>
  saveFakeSubscription(v.parse(fakeSubscriptionSchema, data)),
);

export const listFakePushes = onCall(({ data }) =>
  readFakePushes(v.parse(listFakePushesRequestSchema, data).token),
);

/** One run of sendThoughtReminders. The emulator does not fire scheduled functions. */
export const runThoughtReminders = onCall(() =>
  sendDueReminders(getFakeVerifier, fakePushSender, Date.now()),
);
