import { execFileSync } from "node:child_process";

import ts from "typescript";

import {
  listRepositoryFiles,
  readRepositoryFile,
  REPOSITORY_ROOT,
} from "test/native/repositoryFiles";

const MODULES = [
  { directory: "gate-guard", moduleName: "GateGuard" },
  { directory: "store-billing", moduleName: "StoreBilling" },
];

const PLATFORMS = [
  { platform: "ios", autolinkingPlatform: "apple", extension: "swift" },
  { platform: "android", autolinkingPlatform: "android", extension: "kt" },
];

/** The members of the class in index.ts, without those whose `@platform` names another platform. */
function readDeclaredExports(directory, platform) {
  const source = readRepositoryFile(`modules/${directory}/index.ts`);
  const moduleClass = ts
    .createSourceFile("index.ts", source, ts.ScriptTarget.Latest, true)
    .statements.find((statement) => ts.isClassDeclaration(statement));
  const eventMap = moduleClass.heritageClauses[0].types[0].typeArguments[0];
  const listNames = (members) =>
    members
      .filter((member) =>
        ts
          .getJSDocTags(member)
          .every((tag) => tag.tagName.text !== "platform" || tag.comment === platform),
      )
      .map((member) => member.name.text)
      .sort();
  return { functions: listNames(moduleClass.members), events: listNames(eventMap.members) };
}

/** The value of a string literal, or of a constant that `source` defines as one. */
function resolveString(source, expression) {
  const literal = expression.startsWith('"')
    ? expression
    : new RegExp(`${expression} = (".*")`).exec(source)[1];
  return JSON.parse(literal);
}

/** The arguments of each call of `component` in an Expo module definition. */
function listDefinedNames(source, component) {
  const calls = source.matchAll(new RegExp(String.raw`^\s*${component}(?:<.*>)?\((.*?)\)`, "gm"));
  return [...calls]
    .flatMap(([, argumentList]) => argumentList.split(", "))
    .map((expression) => resolveString(source, expression))
    .sort();
}

describe.each(PLATFORMS)("$platform modules", ({ platform, autolinkingPlatform, extension }) => {
  let linkedModules;

  beforeAll(() => {
    const output = execFileSync(
      "npx",
      ["--no", "expo-modules-autolinking", "resolve", "--json", "--platform", autolinkingPlatform],
      { cwd: REPOSITORY_ROOT, encoding: "utf8" },
    );
    linkedModules = JSON.parse(output).modules;
  });

  describe.each(MODULES)("$moduleName", ({ directory, moduleName }) => {
    const className = `${moduleName}Module`;
    const readSource = () => {
      const pathspec = `modules/${directory}/${platform}/*${className}.${extension}`;
      return readRepositoryFile(listRepositoryFiles(pathspec)[0]);
    };

    it("has the name that TypeScript requires", () => {
      expect(listDefinedNames(readSource(), "Name")).toEqual([moduleName]);
    });

    it("exports exactly the functions that TypeScript declares", () => {
      expect(listDefinedNames(readSource(), "AsyncFunction")).toEqual(
        readDeclaredExports(directory, platform).functions,
      );
    });

    it("exports exactly the events that TypeScript declares", () => {
      expect(listDefinedNames(readSource(), "Events")).toEqual(
        readDeclaredExports(directory, platform).events,
      );
    });

    it("is autolinked under its class name", () => {
      const kotlinPackage = /^package (\S+)/m.exec(readSource())?.[1];
      const qualifiedName = kotlinPackage ? `${kotlinPackage}.${className}` : className;

      const linkedModule = linkedModules.find(({ packageName }) => packageName === directory);

      expect(JSON.stringify(linkedModule)).toContain(`"${qualifiedName}"`);
    });
  });
});

it("checks every module in modules/", () => {
  expect(listRepositoryFiles("modules/*/expo-module.config.json").sort()).toEqual(
    MODULES.map(({ directory }) => `modules/${directory}/expo-module.config.json`),
  );
});
