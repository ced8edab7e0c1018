import { HttpsError } from "firebase-functions/https";

export function assertExpectedUid(expectedUid: string, callerUid: string): void {
  if (expectedUid !== callerUid) {
    throw new HttpsError("permission-denied", "The ID token does not belong to expectedUid");
  }
}
