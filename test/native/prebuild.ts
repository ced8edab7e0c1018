import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { REPOSITORY_ROOT } from "test/native/repositoryFiles";

const PREBUILD_INPUTS = [
  "app.config.ts",
  "assets",
  "modules",
  "package.json",
  "plugins",
  "targets",
];

export const PREBUILD_TIMEOUT_MS = 300_000;

/** Runs `expo prebuild` in a temporary copy of the project and returns the copy's directory. */
export function prebuildProjectCopy(platform: string, environment: Record<string, string>): string {
  const projectRoot = mkdtempSync(path.join(tmpdir(), "doorpost-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, "node_modules"), path.join(projectRoot, "node_modules"));
  writeFileSync(path.join(projectRoot, "google-services.json"), "{}");
  const { HOME, PATH } = process.env;
  execFileSync("npx", ["--no", "expo", "prebuild", "--no-install", "--platform", platform], {
    cwd: projectRoot,
    env: { HOME, PATH, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
    stdio: "pipe",
  });
  return projectRoot;
}
