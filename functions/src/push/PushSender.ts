import type { PushPlatform, ThoughtPushData } from "contracts/push";

export interface PushMessage {
  platform: PushPlatform;
  token: string;
  title: string;
  body: string;
  data: ThoughtPushData;
  /** How long the transport keeps the message for a device that is offline. */
  timeToLiveMs: number;
}

type SendResult = "sent" | "invalid_token";

export interface PushSender {
  /** Rejects on every failure other than a permanently invalid token. */
  send: (message: PushMessage) => Promise<SendResult>;
}
