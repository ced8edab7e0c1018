import type { GlobalOptions } from "firebase-functions/options";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import type { GetPurchaseVerifier } from "functions/src/purchases/PurchaseVerifier";
import type { PushSender } from "functions/src/push/PushSender";
import { sendDueReminders } from "functions/src/push/sendDueReminders";

export function createSendThoughtReminders(
  getVerifier: GetPurchaseVerifier,
  pushSender: PushSender,
  options?: Pick<GlobalOptions, "secrets">,
): ScheduleFunction {
  return onSchedule({ schedule: "every 1 minutes", timeoutSeconds: 540, ...options }, () =>
    sendDueReminders(getVerifier, pushSender, Date.now()),
  );
}
