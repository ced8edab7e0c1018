import { spawnSync } from "node:child_process";
import { rmSync } from "node:fs";
import path from "node:path";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { getActiveItems } from "scripts/content/contentFiles";
import { CONTENT_DIRECTORY, readLibrary } from "scripts/content/library";
import {
  createContentDirectory,
  SESSION_FILE,
  THOUGHT_FILE,
} from "test/support/builders/contentFiles";
// Throws unless the emulator variables are set.
import "test/emulator/support/admin";

// A separate project, because other suites write to the same collections concurrently.
const PROJECT_ID = "demo-doorpost-publishing";
const app = initializeApp({ projectId: PROJECT_ID }, PROJECT_ID);
const firestore = getFirestore(app);

let content;

function runPublishScript(...npmArguments) {
  return spawnSync("npm", ["run", "-s", "content:publish", ...npmArguments], { encoding: "utf8" });
}

function publishTestContent(...options) {
  return runPublishScript(
    "--",
    "--project",
    PROJECT_ID,
    "--content-directory",
    content.path,
    ...options,
  );
}

async function readSnapshots() {
  const collections = await Promise.all(
    ["thoughts", "prayerSessions"].map((name) => firestore.collection(name).get()),
  );
  return collections.flatMap(({ docs }) => docs);
}

async function readPaths() {
  const snapshots = await readSnapshots();
  return snapshots.map(({ ref }) => ref.path);
}

async function readUpdateTimes() {
  const snapshots = await readSnapshots();
  return snapshots.map(({ updateTime }) => updateTime.valueOf());
}

beforeEach(() => {
  content = createContentDirectory();
  content.write("thoughts/morning.md", THOUGHT_FILE);
  content.write("publishedPrayerSessions/evening.yaml", SESSION_FILE);
});

afterEach(async () => {
  content.remove();
  const snapshots = await readSnapshots();
  await Promise.all(snapshots.map(({ ref }) => ref.delete()));
});

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

it("stores exactly the fields of every item in content/", async () => {
  const { thoughts, prayerSessions } = readLibrary(CONTENT_DIRECTORY);
  const items = [...getActiveItems(thoughts), ...getActiveItems(prayerSessions)];

  const { status } = runPublishScript("--", "--project", PROJECT_ID);

  const snapshots = await readSnapshots();
  expect(status).toBe(0);
  expect(Object.fromEntries(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]))).toEqual(
    Object.fromEntries(items.map((item) => [item.id, item])),
  );
});

it("writes nothing on a second run", async () => {
  publishTestContent();
  const updateTimes = await readUpdateTimes();

  const { stdout } = publishTestContent();

  expect(stdout).toContain("create 0, update 0, withdraw 0, unchanged 2");
  expect(await readUpdateTimes()).toEqual(updateTimes);
});

it("updates only the item that changed", async () => {
  publishTestContent();
  content.write("thoughts/morning.md", THOUGHT_FILE.replace("Morning", "Dawn"));

  const { stdout } = publishTestContent();

  const snapshot = await firestore.doc("thoughts/morning").get();
  expect(snapshot.get("title")).toBe("Dawn");
  expect(stdout).toContain("create 0, update 1, withdraw 0, unchanged 1");
});

it("lists the changes of a dry run without writing them", async () => {
  const { stdout } = publishTestContent("--dry-run");

  expect(stdout).toContain("create thoughts/morning\ncreate prayerSessions/evening\n");
  expect(await readPaths()).toEqual([]);
});

it("applies a --dry-run that npm consumes", async () => {
  const { stdout } = runPublishScript("--dry-run", "--", "--project", PROJECT_ID);

  expect(stdout).toContain("Dry run");
  expect(await readPaths()).toEqual([]);
});

it("publishes nothing if one file is invalid", async () => {
  content.write("publishedPrayerSessions/noon.yaml", SESSION_FILE.replace("thanks", "praise"));

  const { status, stderr } = publishTestContent();

  expect(status).toBe(1);
  expect(stderr).toContain("noon.yaml: focus: ");
  expect(await readPaths()).toEqual([]);
});

it("deletes the documents of withdrawn items", async () => {
  publishTestContent();
  content.write("thoughts/morning.md", THOUGHT_FILE.replace("type:", "withdrawn: true\ntype:"));
  content.write("publishedPrayerSessions/evening.yaml", `withdrawn: true\n${SESSION_FILE}`);

  const { stdout } = publishTestContent();

  expect(stdout).toContain("withdraw 2");
  expect(await readPaths()).toEqual([]);
});

it("keeps and reports a document whose file is absent", async () => {
  publishTestContent();
  rmSync(path.join(content.path, "thoughts/morning.md"));

  const { stdout } = publishTestContent();

  expect(stdout).toContain("untracked thoughts/morning");
  expect(await readPaths()).toContain("thoughts/morning");
});

it("requires --project", () => {
  expect(runPublishScript()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("--project is required"),
  });
});

it("rejects a misspelled option before it writes", async () => {
  expect(publishTestContent("--dryrun").status).toBe(1);
  expect(await readPaths()).toEqual([]);
});
