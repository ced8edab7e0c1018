import { requireUser } from "functions/src/authentication";
import { defineCallable } from "functions/src/defineCallable";
import { getInstallationCollection } from "functions/src/push/installations";

export const unregisterInstallation = defineCallable(
  "unregisterInstallation",
  requireUser,
  async ({ installationId }, { uid }) => {
    await getInstallationCollection(uid).doc(installationId).delete();
    return null;
  },
);
