import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

/** Relative paths of the files that match a Git pathspec and are not ignored. */
export function listRepositoryFiles(pathspec: string): string[] {
  const output = execFileSync(
    "git",
    ["ls-files", "--cached", "--others", "--exclude-standard", "--", pathspec],
    { cwd: REPOSITORY_ROOT, encoding: "utf8" },
  );
  return output
    .split("\n")
    .filter((filePath) => filePath !== "" && existsSync(path.join(REPOSITORY_ROOT, filePath)));
}

export function readRepositoryFile(filePath: string): string {
  return readFileSync(path.join(REPOSITORY_ROOT, filePath), "utf8");
}
