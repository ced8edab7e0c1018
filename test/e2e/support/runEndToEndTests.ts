import { spawnSync } from "node:child_process";

import { startDevServer } from "test/e2e/support/devServer";

async function runEndToEndTests() {
  const stopDevServer = await startDevServer();
  const jestArguments = [...process.argv.slice(2), "--runInBand", "--selectProjects", "e2e"];
  process.exitCode = spawnSync("jest", jestArguments, { stdio: "inherit" }).status ?? 1;
  await stopDevServer();
}

void runEndToEndTests();
