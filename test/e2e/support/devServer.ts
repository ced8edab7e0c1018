import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";

export const APP_URL = "http://localhost:8081";

const START_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 1000;
const LIST_THOUGHTS_URL = "http://127.0.0.1:5001/demo-doorpost/us-central1/listThoughts";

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

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!((await isAppServed()) && (await isBackendReady()))) {
    if (Date.now() > deadline) {
      await stopDevServer();
      throw new Error(`npm run dev was not ready within ${START_TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return stopDevServer;
}
