import { FirebaseMessagingError, getMessaging } from "firebase-admin/messaging";

import { THOUGHT_CHANNEL_ID } from "contracts/push";
import type { PushSender } from "functions/src/push/PushSender";

// messaging/invalid-argument is excluded: FCM also returns it for an invalid payload.
const INVALID_TOKEN_CODES = new Set([
  "messaging/registration-token-not-registered",
  "messaging/invalid-registration-token",
]);

export function createFcmSender(): PushSender {
  return {
    async send({ token, title, body, data, timeToLiveMs }) {
      try {
        await getMessaging().send({
          token,
          notification: { title, body },
          data,
          android: {
            // Doze mode delays messages of normal priority.
            priority: "high",
            ttl: timeToLiveMs,
            notification: { channelId: THOUGHT_CHANNEL_ID },
          },
        });
        return "sent";
      } catch (error) {
        if (error instanceof FirebaseMessagingError && INVALID_TOKEN_CODES.has(error.code)) {
          return "invalid_token";
        }
        throw error;
      }
    },
  };
}
