import { removeUnmatchedQuotationMarks } from "scripts/content/quotationMarks";

describe("removeUnmatchedQuotationMarks", () => {
  it.each([
    ["an opening mark", "“Come in.", "Come in."],
    ["a closing mark", "Come in.”", "Come in."],
    ["nested closing marks", "Come in.’”", "Come in."],
    ["the outer mark around a matched pair", "“He said, ‘Go.’", "He said, ‘Go.’"],
    ["a closing mark that precedes an opening mark", "Go.” He said, “No.", "Go. He said, No."],
    ["an opening mark that precedes a possessive", "‘On eagles’ wings.", "On eagles’ wings."],
  ])("removes %s", (_description, text, expectedText) => {
    expect(removeUnmatchedQuotationMarks(text)).toBe(expectedText);
  });

  it.each([
    ["nested pairs", "“He said, ‘Go.’”"],
    ["a contraction", "Don’t go."],
    ["a plural possessive", "On eagles’ wings."],
    ["a possessive inside a pair", "‘On eagles’ wings.’"],
    ["a quoted word that ends in s", "Say ‘Yes’ or ‘No.’"],
  ])("keeps %s", (_description, text) => {
    expect(removeUnmatchedQuotationMarks(text)).toBe(text);
  });
});
