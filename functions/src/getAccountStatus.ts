import { hasAuthUser } from "functions/src/account/accountDeletion";
import { getOptionalUser } from "functions/src/authentication";
import { defineCallable } from "functions/src/defineCallable";

/** Needs no ID token, because the caller has lost its session. A uid is random and grants nothing. */
export const getAccountStatus = defineCallable(
  "getAccountStatus",
  getOptionalUser,
  async ({ uid }) => ({ isDeleted: !(await hasAuthUser(uid)) }),
);
