import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { listRepositoryFiles } from "test/native/repositoryFiles";

const TEST_RUNNER_PATH = "test/native/TestRunner.kt";
const COMPILE_TIMEOUT_MS = 300_000;

// The version that React Native's Gradle plugin compiles with.
const KOTLIN_LANGUAGE_VERSION = "2.1";

const kotlinPaths = listRepositoryFiles("*.kt");

// A module keeps its Android-free sources and their tests in directories named `core`.
const corePaths = kotlinPaths.filter((filePath) => filePath.includes("/core/"));

function runCommand(command: string, commandArguments: string[]) {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    encoding: "utf8",
  });
  if (error) {
    throw new Error(`Cannot run ${command}; see docs/gate.md`, { cause: error });
  }
  if (status !== 0) {
    throw new Error(`${command} exited with status ${String(status)}:\n${stdout}${stderr}`);
  }
  return stdout;
}

describe("ktlint", () => {
  it(
    "accepts every Kotlin file",
    () => {
      expect(() => runCommand("ktlint", kotlinPaths)).not.toThrow();
    },
    COMPILE_TIMEOUT_MS,
  );
});

describe("Android-free Kotlin", () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "doorpost-kotlin-"));
  const classDirectory = path.join(outputDirectory, "classes");
  let resultLines: string[] = [];

  beforeAll(() => {
    const homeOutput = runCommand("kotlin", ["-e", 'System.getProperty("kotlin.home")']);
    const testLibraryPath = path.join(homeOutput.trim(), "lib", "kotlin-test.jar");
    runCommand("kotlinc", [
      ...corePaths,
      TEST_RUNNER_PATH,
      "-Werror",
      "-language-version",
      KOTLIN_LANGUAGE_VERSION,
      "-classpath",
      testLibraryPath,
      "-d",
      classDirectory,
    ]);
    resultLines = runCommand("kotlin", [
      `-Djava.io.tmpdir=${outputDirectory}`,
      "-classpath",
      [classDirectory, testLibraryPath].join(path.delimiter),
      "TestRunnerKt",
      classDirectory,
    ]).split("\n");
  }, COMPILE_TIMEOUT_MS);

  afterAll(() => {
    rmSync(outputDirectory, { recursive: true });
  });

  it.each(
    corePaths
      .filter((filePath) => filePath.endsWith("Test.kt"))
      .map((filePath) => filePath.replaceAll(/^.*\/java\/|\.kt$/g, "").replaceAll("/", ".")),
  )("passes %s", (className) => {
    const classLines = resultLines.filter((line) => line.includes(` ${className}: `));

    expect(classLines).not.toHaveLength(0);
    expect(classLines.filter((line) => !line.startsWith("PASS "))).toEqual([]);
  });
});
