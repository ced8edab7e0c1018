import { FirebaseAuthError, getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import {
  getDeletionMarkerCollection,
  getEntitlementCollection,
  getUserDocument,
} from "functions/src/documents";

async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode("user-not-found"))) {
      throw error;
    }
  }
}

export async function hasAuthUser(uid: string): Promise<boolean> {
  const { users } = await getAuth().getUsers([{ uid }]);
  return users.length > 0;
}

/** Removes the documents and the sign-in record of `uid`. Idempotent. */
export async function deleteUserData(uid: string, now: number): Promise<void> {
  const marker = getDeletionMarkerCollection().doc(uid);
  // The marker comes first, so that no concurrent transaction can write after the removal.
  await marker.set({ completedAt: null });
  await getFirestore().recursiveDelete(getUserDocument(uid));
  await getEntitlementCollection().doc(uid).delete();
  await deleteAuthUser(uid);
  await marker.set({ completedAt: now });
}

export async function resumeInterruptedDeletions(now: number): Promise<void> {
  const markers = await getDeletionMarkerCollection().where("completedAt", "==", null).get();
  for (const marker of markers.docs) {
    await deleteUserData(marker.id, now);
  }
}
