import { requireUser } from "functions/src/authentication";
import { defineCallable } from "functions/src/defineCallable";
import { saveInstallation } from "functions/src/push/installations";

export const registerInstallation = defineCallable(
  "registerInstallation",
  requireUser,
  async (registration, { uid }) => {
    await saveInstallation(uid, registration, Date.now());
    return null;
  },
);
