import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { EMULATOR_PROJECT_ID, EMULATORS } from "dev/emulatorConfig";
import { waitUntil } from "dev/waitUntil";
import { CONTENT_DIRECTORY, readLibrary } from "scripts/content/library";
import { applyPlan, planPublication, summarizePlan } from "scripts/content/publishLibrary";
import { getErrorMessage } from "scripts/getErrorMessage";

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 500;
const FIRESTORE_ADDRESS = `${EMULATORS.firestore.host}:${EMULATORS.firestore.port}`;

function isFirestoreEmulatorReady(): Promise<boolean> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  return fetch(`http://${FIRESTORE_ADDRESS}`, { signal }).then(
    (response) => response.ok,
    () => false,
  );
}

async function publishToEmulator(): Promise<void> {
  process.env.FIRESTORE_EMULATOR_HOST = FIRESTORE_ADDRESS;
  process.env.METADATA_SERVER_DETECTION = "none";

  const library = readLibrary(CONTENT_DIRECTORY);
  await waitUntil(isFirestoreEmulatorReady, {
    timeoutMs: STARTUP_TIMEOUT_MS,
    intervalMs: POLL_INTERVAL_MS,
  });
  const firestore = getFirestore(initializeApp({ projectId: EMULATOR_PROJECT_ID }));
  const plan = await planPublication(firestore, library);
  await applyPlan(firestore, plan);
  console.log(`Published to the emulator: ${summarizePlan(plan)}`);
}

publishToEmulator().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
