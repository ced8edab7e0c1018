import type { PushPlatform, ThoughtPushData } from "contracts/push";
import type { Unsubscribe } from "src/services/Unsubscribe";

/** The operating system's own push transport: APNs or FCM. */
export interface PushChannel {
  /** Resolves with the device token. On iOS it can stay pending while the device is offline. */
  register(): Promise<{ platform: PushPlatform; token: string }>;
  /** Invalidates the token. On Android it rejects while the device is offline. */
  unregister(): Promise<void>;
  /** Reports a new token, and may also report an unchanged one after `register`. */
  onToken(listener: (token: string) => void): Unsubscribe;
  /** Reports each tapped push once, including one tapped before the call, as at a cold start. */
  onMessage(listener: (data: ThoughtPushData) => void): Unsubscribe;
}
