import {
  compareThoughts,
  MAX_THOUGHT_PAGE_SIZE,
  PRAYER_SESSION_PAGE_SIZE,
} from "contracts/library";
import { HOUR_MS } from "contracts/timeZones";
import { createGetThought } from "functions/src/getThought";
import { createListPrayerSessions } from "functions/src/listPrayerSessions";
import { createListThoughts } from "functions/src/listThoughts";
import { firestore } from "test/emulator/support/isolatedFirestore";
import {
  buildPublishedSession,
  buildPublishedThought,
} from "test/emulator/support/publishedContent";
import { createMockVerifier } from "test/emulator/support/purchases";
import { writeDocuments } from "test/emulator/support/writeDocuments";

const getVerifier = () => createMockVerifier();

function listThoughts(request) {
  return createListThoughts(getVerifier).run({ data: { cursor: null, type: null, ...request } });
}

function getThought(id) {
  return createGetThought(getVerifier).run({ data: { id } });
}

function getIds(items) {
  return items.map(({ id }) => id);
}

async function listAllIds(request) {
  const ids = [];
  let cursor = null;
  do {
    const page = await listThoughts({ ...request, cursor });
    ids.push(...getIds([...page.thoughts, ...page.lockedThoughts].sort(compareThoughts)));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

describe("listThoughts", () => {
  const thoughts = Array.from({ length: 24 }, (_, index) =>
    buildPublishedThought({
      id: `${["a", "B", "a-", "a_", "1"][index % 5]}${index}`,
      type: index % 2 === 0 ? "quote" : "story",
      premium: index % 3 === 0,
      publishedAt: index < 20 ? 1000 : 2000,
    }),
  ).sort(compareThoughts);

  it.each([1, 5, 24])(
    "skips and repeats nothing over equal publishedAt with pageSize %i",
    async (pageSize) => {
      await writeDocuments("thoughts", thoughts);

      expect(await listAllIds({ pageSize })).toEqual(getIds(thoughts));
    },
  );

  it("filters every page by type", async () => {
    await writeDocuments("thoughts", thoughts);

    const ids = await listAllIds({ type: "story", pageSize: 5 });

    expect(ids).toEqual(getIds(thoughts.filter(({ type }) => type === "story")));
  });

  it("returns no nextCursor with a full last page", async () => {
    await writeDocuments("thoughts", thoughts);

    expect(await listThoughts({ pageSize: thoughts.length })).toHaveProperty("nextCursor", null);
  });

  it("continues after a cursor whose thought was withdrawn", async () => {
    await writeDocuments(
      "thoughts",
      ["c", "b", "a"].map((id) => buildPublishedThought({ id })),
    );
    const { nextCursor } = await listThoughts({ pageSize: 1 });
    await firestore.doc("thoughts/c").delete();

    const page = await listThoughts({ cursor: nextCursor });

    expect(getIds(page.thoughts)).toEqual(["b", "a"]);
  });

  it("hides a future thought, also from a later cursor", async () => {
    const publishedAt = Date.now() + HOUR_MS;
    await writeDocuments("thoughts", [buildPublishedThought({ publishedAt })]);

    const page = await listThoughts({ cursor: { publishedAt: publishedAt + 1, id: "a" } });

    expect(page).toEqual({ thoughts: [], lockedThoughts: [], nextCursor: null });
  });

  it.each([0, MAX_THOUGHT_PAGE_SIZE + 1])("rejects pageSize %i", async (pageSize) => {
    await expect(listThoughts({ pageSize })).rejects.toHaveProperty("code", "invalid-argument");
  });
});

describe("getThought", () => {
  it("returns a free thought to a signed-out caller", async () => {
    const thought = buildPublishedThought();
    await writeDocuments("thoughts", [thought]);

    expect(await getThought(thought.id)).toEqual({ status: "available", thought });
  });

  it("returns not_found for a future thought", async () => {
    const thought = buildPublishedThought({ publishedAt: Date.now() + HOUR_MS });
    await writeDocuments("thoughts", [thought]);

    expect(await getThought(thought.id)).toEqual({ status: "not_found" });
  });

  it("returns not_found for an unknown id", async () => {
    expect(await getThought("unknown")).toEqual({ status: "not_found" });
  });
});

describe("listPrayerSessions", () => {
  it("returns the sessions past the page size on the next page", async () => {
    const sessions = Array.from({ length: PRAYER_SESSION_PAGE_SIZE + 1 }, () =>
      buildPublishedSession(),
    );
    await writeDocuments("prayerSessions", sessions);
    const listPrayerSessions = createListPrayerSessions(getVerifier);

    const first = await listPrayerSessions.run({ data: { cursor: null } });
    const second = await listPrayerSessions.run({ data: { cursor: first.nextCursor } });

    expect(getIds([...first.sessions, ...second.sessions])).toEqual(getIds(sessions).sort());
    expect(second.nextCursor).toBeNull();
  });
});
