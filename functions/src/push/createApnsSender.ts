import { Notification, Provider } from "@parse/node-apn";

import type { PushSender } from "functions/src/push/PushSender";

const INVALID_TOKEN_REASONS = new Set(["BadDeviceToken", "ExpiredToken", "Unregistered"]);

interface ApnsConfig {
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The contents of the key's .p8 file. */
  privateKey: string;
  /** Development builds have sandbox tokens; TestFlight and App Store builds production tokens. */
  environment: "production" | "sandbox";
}

export function createApnsSender(config: ApnsConfig): PushSender {
  const provider = new Provider({
    token: { key: config.privateKey, keyId: config.keyId, teamId: config.teamId },
    production: config.environment === "production",
  });

  return {
    async send({ token, title, body, data, timeToLiveMs }) {
      const notification = new Notification({
        topic: config.bundleId,
        pushType: "alert",
        alert: { title, body },
        sound: "default",
        expiry: Math.floor((Date.now() + timeToLiveMs) / 1000),
        // expo-notifications passes only the top-level `body` key of a remote push to JavaScript.
        payload: { body: data },
      });
      const { failed } = await provider.send(notification, token);
      const [failure] = failed;
      if (!failure) {
        return "sent";
      }
      const reason = failure.response?.reason;
      if (reason !== undefined && INVALID_TOKEN_REASONS.has(reason)) {
        return "invalid_token";
      }
      throw new Error(`APNs request failed: ${reason ?? "no response"}`, { cause: failure.error });
    },
  };
}
