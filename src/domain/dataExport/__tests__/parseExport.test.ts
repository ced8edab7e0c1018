import { parseExport } from "src/domain/dataExport/parseExport";
import { buildExport, encodeJson } from "test/support/builders/exportFiles";
import { buildJournalEntry } from "test/support/builders/rows";

const ENTRY = buildJournalEntry({ body: "Café 🙏\r\nשלום" });
const EXPORT = buildExport({ journalEntries: [ENTRY] });
const TEXT = JSON.stringify(EXPORT, null, 2);

it.each([
  ["a byte-order mark", `\uFEFF${TEXT}`],
  ["CRLF", TEXT.replaceAll("\n", "\r\n")],
  ["tab indentation", JSON.stringify(EXPORT, null, "\t")],
])("reads a file with %s", (_description, text) => {
  expect(parseExport(Buffer.from(text)).content.tables).toEqual(EXPORT.tables);
});

it("reports a cut at any byte after the format name as truncated", () => {
  const bytes = Buffer.from(TEXT);
  const causes = new Set();
  for (let length = TEXT.indexOf(","); length < bytes.length; length += 1) {
    causes.add(parseExport(bytes.subarray(0, length)).problem?.cause);
  }

  expect([...causes]).toEqual(["truncated"]);
});

it.each([
  ["an empty file", Buffer.from(""), "notAnExport"],
  ["plain text", Buffer.from("Dear diary"), "notAnExport"],
  ["another app's JSON", encodeJson({ version: 1, entries: [] }), "notAnExport"],
  ["JSON null", encodeJson(null), "notAnExport"],
  ["Latin-1", Buffer.from(TEXT, "latin1"), "notText"],
  ["UTF-16", Buffer.from(`\uFEFF${TEXT}`, "utf16le"), "notText"],
  ["a newer version", encodeJson({ ...EXPORT, version: 2, tables: [] }), "newerVersion"],
])("rejects %s", (_description, bytes, cause) => {
  expect(parseExport(bytes)).toEqual({ isValid: false, problem: { cause } });
});

it("gives the path of an invalid value", () => {
  const file = buildExport({ journalEntries: [ENTRY, buildJournalEntry({ body: "" })] });

  expect(parseExport(encodeJson(file)).problem).toEqual({
    cause: "invalidValue",
    path: "tables.journalEntries.1.body",
  });
});

it("rejects a repeated id", () => {
  const file = buildExport({ journalEntries: [ENTRY, { ...ENTRY, body: "Another text" }] });

  expect(parseExport(encodeJson(file)).problem).toEqual({
    cause: "duplicateId",
    path: "tables.journalEntries.1.id",
  });
});

it("ignores settings that are not exported", () => {
  const file = buildExport({}, { settings: { showsPrayerRequestsAtGate: true } });

  expect(parseExport(encodeJson(file)).content.settings).not.toHaveProperty(
    "showsPrayerRequestsAtGate",
  );
});
