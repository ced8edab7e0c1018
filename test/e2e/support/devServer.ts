import { spawn } from "node:child_process";
import { once } from "node:events";

import { EMULATOR_PROJECT_ID, EMULATORS } from "dev/emulatorConfig";
import { waitUntil } from "dev/waitUntil";

export const APP_URL = "http://localhost:8081";

const START_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 1000;
const FUNCTIONS_ORIGIN = `http://${EMULATORS.functions.host}:${EMULATORS.functions.port}`;
const LIST_THOUGHTS_URL = `${FUNCTIONS_ORIGIN}/${EMULATOR_PROJECT_ID}/us-central1/listThoughts`;

async function isAppServed() {
  const response = await fetch(APP_URL).catch(() => null);
  return response?.ok === true;
}

/** True once the emulators run and the content has been published to them. */
async function isBackendReady() {
  const response = await fetch(LIST_THOUGHTS_URL, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ data: { cursor: null, type: null } }),
  }).catch(() => null);
  const body = response?.ok ? await response.json() : null;
  return body?.result.thoughts.length > 0;
}

async function isDevServerReady() {
  return (await isAppServed()) && (await isBackendReady());
}

/** Runs `npm run dev` unless it is already running. Resolves with a function that stops it. */
export async function startDevServer() {
  if (await isAppServed()) {
    return async () => undefined;
  }
  const server = spawn("npm", ["run", "dev"], {
    detached: true,
    stdio: "ignore",
    env: { ...process.env, BROWSER: "none", NODE_ENV: "development" },
  });
  const exited = once(server, "exit");

  async function stopDevServer() {
    // A negative id signals the whole process group, as Ctrl-C does.
    process.kill(-server.pid, "SIGINT");
    await exited;
  }

  try {
    await waitUntil(isDevServerReady, {
      timeoutMs: START_TIMEOUT_MS,
      intervalMs: POLL_INTERVAL_MS,
    });
  } catch (error) {
    await stopDevServer();
    throw error;
  }
  return stopDevServer;
}
