import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
} from "firebase-admin/firestore";

/** Deleting an account removes this document and all of its subcollections. */
export function getUserDocument(uid: string): DocumentReference {
  return getFirestore().collection("users").doc(uid);
}

export function getEntitlementCollection(): CollectionReference {
  return getFirestore().collection("entitlements");
}

/** One document per recently deleted account, with the uid as its id. */
export function getDeletionMarkerCollection(): CollectionReference {
  return getFirestore().collection("deletionMarkers");
}
