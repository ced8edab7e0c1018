// The requests and responses of the callables that exist only in the emulator.
import * as v from "valibot";

import { timestampSchema } from "contracts/fields";
import { PUSH_PLATFORMS, thoughtPushDataSchema } from "contracts/push";

export const fakeSubscriptionSchema = v.strictObject({
  purchaseToken: v.string(),
  /** `invalid`: the store has no such token. `unreachable`: every request to it fails. */
  status: v.picklist(["active", "expired", "refunded", "suspended", "invalid", "unreachable"]),
  /** Defaults to one billing period from now, or to now if the status is not `active`. */
  expiresAt: v.nullish(timestampSchema),
  /** Defaults to true for `active`. */
  willRenew: v.nullish(v.boolean()),
});
export type FakeSubscription = v.InferOutput<typeof fakeSubscriptionSchema>;

export const runThoughtRemindersRequestSchema = v.strictObject({ token: v.string() });

export const fakePushSchema = v.object({
  platform: v.picklist(PUSH_PLATFORMS),
  token: v.string(),
  title: v.string(),
  body: v.string(),
  data: thoughtPushDataSchema,
  sentAt: timestampSchema,
});
export type FakePush = v.InferOutput<typeof fakePushSchema>;
