import { processDueDocuments } from "functions/src/processDueDocuments";
import { firestore } from "test/emulator/support/isolatedFirestore";
import { writeDocuments } from "test/emulator/support/writeDocuments";

const DOCUMENT_COUNT = 201;
const collection = firestore.collection("tasks");

beforeEach(() =>
  writeDocuments(
    "tasks",
    Array.from({ length: DOCUMENT_COUNT }, (_, index) => ({ id: `task-${index}`, dueAt: 1 })),
  ),
);

describe("processDueDocuments", () => {
  it("processes every page while the documents are rescheduled", async () => {
    await processDueDocuments(collection, "dueAt", 1, ({ ref }) => ref.update({ dueAt: 2 }));

    expect(await collection.where("dueAt", "==", 2).get()).toHaveProperty("size", DOCUMENT_COUNT);
  });

  it("processes each document once and then rejects if one failed", async () => {
    const processDocument = jest
      .fn()
      .mockResolvedValue()
      .mockRejectedValueOnce(new Error("timeout"));

    const result = processDueDocuments(collection, "dueAt", 1, processDocument);

    await expect(result).rejects.toThrow("timeout");
    expect(processDocument).toHaveBeenCalledTimes(DOCUMENT_COUNT);
  });
});
