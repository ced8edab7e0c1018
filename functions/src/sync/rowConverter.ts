import type { FirestoreDataConverter } from "firebase-admin/firestore";
import * as v from "valibot";

import { serverRowSchema } from "contracts/sync";
import { describeIssue } from "functions/src/describeIssue";
import { recordMetadataSchema, type RowRecord } from "functions/src/sync/RowStore";

const documentSchema = v.looseObject({ row: v.pipe(v.string(), v.parseJson()) });
const recordSchema = v.intersect([serverRowSchema, recordMetadataSchema]);

/** Like `v.parse`, but the error, which is logged, contains no part of `input`. */
function parseWithRedaction<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  documentPath: string,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) {
    throw new Error(`${documentPath}: ${describeIssue(result.issues[0])}`);
  }
  return result.output;
}

/**
 * Stores `row` as JSON. A Firestore string is UTF-8 and cannot hold an unpaired surrogate, which a
 * text that was truncated inside an emoji contains; JSON escapes it.
 */
export const rowConverter: FirestoreDataConverter<RowRecord> = {
  toFirestore: (record: RowRecord) => ({ ...record, row: JSON.stringify(record.row) }),
  fromFirestore(snapshot) {
    const fields = parseWithRedaction(documentSchema, snapshot.data(), snapshot.ref.path);
    return parseWithRedaction(recordSchema, fields, snapshot.ref.path);
  },
};
