import * as v from "valibot";

import type { DocumentDefinition } from "src/services/database/documentStore";

/** The uid of the last session. `signOut` removes it, so it outlives only a session that Firebase ended. */
export const SESSION_UID_DOCUMENT: DocumentDefinition<string> = {
  name: "sessionUid",
  schema: v.string(),
};

/** The uid whose deletion the user requested with the choice to erase the local data. */
export const PENDING_ERASE_UID_DOCUMENT: DocumentDefinition<string> = {
  name: "pendingEraseUid",
  schema: v.string(),
};
