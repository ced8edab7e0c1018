import { onSchedule } from "firebase-functions/scheduler";

import { resumeInterruptedDeletions } from "functions/src/account/accountDeletion";
import { removeExpiredMarkers } from "functions/src/account/deletionMarkers";
import { purgeDeletedRows } from "functions/src/sync/purgeDeletedRows";

export const purgeDeletedData = onSchedule(
  { schedule: "every day 03:00", timeoutSeconds: 540 },
  async () => {
    const now = Date.now();
    await resumeInterruptedDeletions(now);
    await removeExpiredMarkers(now);
    await purgeDeletedRows(now);
  },
);
