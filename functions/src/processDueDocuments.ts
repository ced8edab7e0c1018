import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

const PAGE_SIZE = 100;

/**
 * Calls `processDocument` for each document of `source` whose `dueField` is at most `now`, and reads
 * no other document. A failure does not stop the remaining documents; all are thrown at the end.
 */
export async function processDueDocuments(
  source: Query,
  dueField: string,
  now: number,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  const firstPageQuery = source.where(dueField, "<=", now).orderBy(dueField).limit(PAGE_SIZE);
  const errors: unknown[] = [];
  let query: Query | undefined = firstPageQuery;
  while (query) {
    const { docs }: { docs: QueryDocumentSnapshot[] } = await query.get();
    await Promise.all(
      docs.map((snapshot) =>
        processDocument(snapshot).catch((error: unknown) => errors.push(error)),
      ),
    );
    query = docs.length === PAGE_SIZE ? firstPageQuery.startAfter(docs.at(-1)) : undefined;
  }
  if (errors.length > 0) {
    const message = `${errors.length} documents due by ${dueField} failed, first: ${String(errors[0])}`;
    throw new AggregateError(errors, message);
  }
}
