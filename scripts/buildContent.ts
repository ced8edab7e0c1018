import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import verseReferences from "content/verseReferences.json";
import { readPrayerSessions } from "scripts/content/prayerSessions";
import { buildVerses } from "scripts/content/verses";

const OUTPUT_DIRECTORY = path.join(__dirname, "../src/generated");

function writeGeneratedFile(fileName: string, rows: readonly object[]): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), JSON.stringify(rows));
}

writeGeneratedFile("verses.json", buildVerses(verseReferences));
writeGeneratedFile(
  "prayerSessions.json",
  readPrayerSessions(path.join(__dirname, "../content/prayerSessions")),
);
