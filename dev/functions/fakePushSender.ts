import { type CollectionReference, getFirestore } from "firebase-admin/firestore";
import * as v from "valibot";

import { type FakePush, fakePushSchema } from "dev/functions/devCallableSchemas";
import type { PushSender } from "functions/src/push/PushSender";

function getPushCollection(): CollectionReference {
  return getFirestore().collection("fakePushes");
}

export const fakePushSender: PushSender = {
  async send(message) {
    await getPushCollection().add({ ...message, sentAt: Date.now() });
    return "sent";
  },
};

/** Returns the pushes sent to `token`, oldest first. */
export async function readFakePushes(token: string): Promise<FakePush[]> {
  const { docs } = await getPushCollection().where("token", "==", token).orderBy("sentAt").get();
  return docs.map((snapshot) => v.parse(fakePushSchema, snapshot.data()));
}
