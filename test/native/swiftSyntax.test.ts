import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

import { listRepositoryFiles, readRepositoryFile } from "test/native/repositoryFiles";

registerDynamicLanguage({ swift });

/** The parser marks an unexpected token with an ERROR node and a missing one with an empty node. */
function findErrorLines(node) {
  const isError = node.kind() === "ERROR" || (node.isLeaf() && node.text() === "");
  return isError
    ? [node.range().start.line + 1]
    : node.children().flatMap((child) => findErrorLines(child));
}

function findSyntaxErrorLines(source) {
  return findErrorLines(parse("swift", source).root());
}

describe("Swift syntax", () => {
  it.each(listRepositoryFiles("*.swift"))("%s parses", (filePath) => {
    expect(findSyntaxErrorLines(readRepositoryFile(filePath))).toEqual([]);
  });

  it.each(["let = = 1", "func run() { print(1 }", "struct Unclosed { let count: Int"])(
    "reports an error in %s",
    (source) => {
      expect(findSyntaxErrorLines(source)).toContain(1);
    },
  );
});
