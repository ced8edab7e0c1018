import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";

import { TABLE_NAMES } from "contracts/rows";

const DOCUMENT_PATHS = [
  "users/owner",
  ...TABLE_NAMES.map((table) => `users/owner/rows/${table}_id`),
  "users/owner/installations/phone",
  "users/owner/pushHistory/thoughts",
  "entitlements/owner",
  "deletionMarkers/owner",
  "thoughts/thought",
  "prayerSessions/session",
  "undeclaredCollection/document",
];

let environment;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    // A separate project, so that these documents are invisible to the other suites.
    projectId: "demo-doorpost-rules",
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(DOCUMENT_PATHS.map((path) => firestore.doc(path).set({ uid: "owner" })));
  });
});

afterAll(() => environment.cleanup());

describe.each([
  ["a signed-out caller", () => environment.unauthenticatedContext()],
  ["another user", () => environment.authenticatedContext("other")],
  ["the owner", () => environment.authenticatedContext("owner")],
])("%s", (_, createContext) => {
  it.each(DOCUMENT_PATHS)("can neither read nor write %s", async (path) => {
    const firestore = createContext().firestore();
    const document = firestore.doc(path);

    const outcomes = await Promise.allSettled([
      document.get(),
      document.parent.get(),
      firestore.collectionGroup(document.parent.id).get(),
      document.parent.add({ uid: "owner" }),
      document.update({ premium: true }),
      document.delete(),
    ]);

    const errorCodes = new Set(outcomes.map((outcome) => outcome.reason?.code));
    expect(errorCodes).toEqual(new Set(["permission-denied"]));
  });
});
