import * as v from "valibot";

import { entitlementSchema } from "contracts/entitlement";
import { createTextSchema, idSchema } from "contracts/fields";
import {
  getThoughtRequestSchema,
  getThoughtResponseSchema,
  listPrayerSessionsRequestSchema,
  listPrayerSessionsResponseSchema,
  listThoughtsRequestSchema,
  listThoughtsResponseSchema,
} from "contracts/library";
import {
  registerInstallationRequestSchema,
  unregisterInstallationRequestSchema,
} from "contracts/push";
import { storePurchaseSchema } from "contracts/storeProducts";
import { syncPullSchemas, syncPushSchemas } from "contracts/sync";

const schemasByName = {
  syncPush: syncPushSchemas,
  syncPull: syncPullSchemas,
  deleteAccount: {
    request: v.strictObject({
      /** An unused code from Sign in with Apple; null if the device cannot obtain one. */
      appleAuthorizationCode: v.nullable(createTextSchema(1, 1024)),
    }),
    response: v.null(),
  },
  getAccountStatus: {
    request: v.strictObject({ uid: idSchema }),
    response: v.object({ isDeleted: v.boolean() }),
  },
  listThoughts: { request: listThoughtsRequestSchema, response: listThoughtsResponseSchema },
  getThought: { request: getThoughtRequestSchema, response: getThoughtResponseSchema },
  listPrayerSessions: {
    request: listPrayerSessionsRequestSchema,
    response: listPrayerSessionsResponseSchema,
  },
  verifyPurchase: { request: storePurchaseSchema, response: entitlementSchema },
  getEntitlement: { request: v.null(), response: entitlementSchema },
  registerInstallation: { request: registerInstallationRequestSchema, response: v.null() },
  unregisterInstallation: { request: unregisterInstallationRequestSchema, response: v.null() },
};

type SchemasByName = typeof schemasByName;

export type CallableName = keyof SchemasByName;
export type CallableRequest<Name extends CallableName> = v.InferOutput<
  SchemasByName[Name]["request"]
>;
export type CallableResponse<Name extends CallableName> = v.InferOutput<
  SchemasByName[Name]["response"]
>;

/** The request and response schemas of every callable function. */
export const callableSchemas: {
  [Name in CallableName]: {
    request: v.GenericSchema<unknown, CallableRequest<Name>>;
    response: v.GenericSchema<unknown, CallableResponse<Name>>;
  };
} = schemasByName;

/** The `details` of a `failed-precondition` error that the app handles specifically. */
export const errorDetailsSchema = v.object({
  reason: v.picklist(["account-deleted", "purchase-rejected", "recent-sign-in-required"]),
});
export type ErrorDetails = v.InferOutput<typeof errorDetailsSchema>;
