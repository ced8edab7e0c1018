import { parseArgs } from "node:util";

import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { CONTENT_DIRECTORY, readLibrary } from "scripts/content/library";
import { applyPlan, planPublication, summarizePlan } from "scripts/content/publishLibrary";
import { getErrorMessage } from "scripts/getErrorMessage";

const USAGE = "npm run content:publish -- --project <id> [--dry-run] [--content-directory <path>]";

async function publishContent(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      project: { type: "string" },
      // npm consumes a --dry-run that precedes `--`, and sets this variable instead.
      "dry-run": { type: "boolean", default: process.env.npm_config_dry_run === "true" },
      "content-directory": { type: "string", default: CONTENT_DIRECTORY },
    },
  });
  if (!options.project) {
    throw new Error(`--project is required. Usage: ${USAGE}`);
  }
  const library = readLibrary(options["content-directory"]);

  const destination = process.env.FIRESTORE_EMULATOR_HOST ? "the emulator" : "Firestore";
  console.log(`Project: ${options.project} (${destination})`);
  const firestore = getFirestore(initializeApp({ projectId: options.project }));
  const plan = await planPublication(firestore, library);
  for (const { action, document } of plan.filter((step) => step.action !== "unchanged")) {
    console.log(`${action} ${document.path}`);
  }

  if (options["dry-run"]) {
    console.log(`Dry run, nothing written: ${summarizePlan(plan)}`);
    return;
  }
  await applyPlan(firestore, plan);
  console.log(`Published: ${summarizePlan(plan)}`);
}

publishContent().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
