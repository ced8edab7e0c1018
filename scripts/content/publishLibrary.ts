import { isDeepStrictEqual } from "node:util";

import type { CollectionReference, DocumentReference, Firestore } from "firebase-admin/firestore";

import type { ContentEntry } from "scripts/content/contentFiles";
import type { Library } from "scripts/content/library";

/** An `untracked` document has no content file. It is reported and stays published. */
const ACTIONS = ["create", "update", "withdraw", "unchanged", "untracked"] as const;

type PlanStep = { document: DocumentReference } & (
  { action: "create" | "update"; item: object } | { action: "withdraw" | "unchanged" | "untracked" }
);

async function planCollection(
  collection: CollectionReference,
  entries: readonly ContentEntry<{ id: string }>[],
): Promise<PlanStep[]> {
  const { docs } = await collection.get();
  const storedItems = new Map(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  const trackedIds = new Set(entries.map(({ item }) => item.id));

  const trackedSteps = entries.map(({ item, withdrawn }): PlanStep => {
    const document = collection.doc(item.id);
    const storedItem = storedItems.get(item.id);
    if (withdrawn) {
      return { document, action: storedItem ? "withdraw" : "unchanged" };
    }
    if (isDeepStrictEqual(item, storedItem)) {
      return { document, action: "unchanged" };
    }
    return { document, action: storedItem ? "update" : "create", item };
  });
  const untrackedSteps = docs
    .filter(({ id }) => !trackedIds.has(id))
    .map(({ ref }): PlanStep => ({ document: ref, action: "untracked" }));
  return [...trackedSteps, ...untrackedSteps];
}

/** Compares `library` with the stored documents. Writes nothing. */
export async function planPublication(firestore: Firestore, library: Library): Promise<PlanStep[]> {
  const plans = await Promise.all([
    planCollection(firestore.collection("thoughts"), library.thoughts),
    planCollection(firestore.collection("prayerSessions"), library.prayerSessions),
  ]);
  return plans.flat();
}

/** Each write is atomic, but the plan is not. After a failure, a new plan contains the remainder. */
export async function applyPlan(firestore: Firestore, plan: readonly PlanStep[]): Promise<void> {
  const writer = firestore.bulkWriter();
  const writes = plan.flatMap((step) => {
    if ("item" in step) {
      return [writer.set(step.document, step.item)];
    }
    return step.action === "withdraw" ? [writer.delete(step.document)] : [];
  });
  // close() never rejects: a failure is reported only by the promise of its write.
  await Promise.all([...writes, writer.close()]);
}

/** Returns the number of steps per action, such as `create 2, update 0, ...`. */
export function summarizePlan(plan: readonly PlanStep[]): string {
  return ACTIONS.map(
    (action) => `${action} ${plan.filter((step) => step.action === action).length}`,
  ).join(", ");
}
