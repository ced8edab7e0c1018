import { HttpsError } from "firebase-functions/https";

export function assertExpectedUid(expectedUid: string | undefined, callerUid: string): void {
  if (expectedUid !== undefined && expectedUid !== callerUid) {
    throw new HttpsError("permission-denied", "The ID token does not belong to expectedUid");
  }
}
