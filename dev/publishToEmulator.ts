import { setTimeout as sleep } from "node:timers/promises";

import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { EMULATOR_PROJECT_ID } from "dev/connectToEmulators";
import { CONTENT_DIRECTORY, readLibrary } from "scripts/content/library";
import { applyPlan, planPublication, summarizePlan } from "scripts/content/publishLibrary";
import { getErrorMessage } from "scripts/getErrorMessage";

import firebaseConfig from "../firebase.dev.json";

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 500;

async function waitForEmulator(address: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    const isReady = await fetch(`http://${address}`, { signal }).then(
      (response) => response.ok,
      () => false,
    );
    if (isReady) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No Firestore emulator answered at ${address} within ${STARTUP_TIMEOUT_MS} ms`);
}

async function publishToEmulator(): Promise<void> {
  const { host, port } = firebaseConfig.emulators.firestore;
  const address = `${host}:${port}`;
  process.env.FIRESTORE_EMULATOR_HOST = address;
  process.env.METADATA_SERVER_DETECTION = "none";

  const library = readLibrary(CONTENT_DIRECTORY);
  await waitForEmulator(address);
  const firestore = getFirestore(initializeApp({ projectId: EMULATOR_PROJECT_ID }));
  const plan = await planPublication(firestore, library);
  await applyPlan(firestore, plan);
  console.log(`Published to the emulator: ${summarizePlan(plan)}`);
}

publishToEmulator().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
