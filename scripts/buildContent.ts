import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import verseReferences from "content/verseReferences.json";
import { CONTENT_DIRECTORY, readLibrary } from "scripts/content/library";
import { readPrayerSessions } from "scripts/content/prayerSessions";
import { buildStarterThoughts } from "scripts/content/starterThoughts";
import { buildVerses } from "scripts/content/verses";

const OUTPUT_DIRECTORY = path.join(__dirname, "../src/generated");

function writeGeneratedFile(fileName: string, content: object): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), JSON.stringify(content));
}

writeGeneratedFile("verses.json", buildVerses(verseReferences));
writeGeneratedFile(
  "prayerSessions.json",
  readPrayerSessions(path.join(CONTENT_DIRECTORY, "prayerSessions")),
);
writeGeneratedFile(
  "starterThoughts.json",
  buildStarterThoughts(readLibrary(CONTENT_DIRECTORY).thoughts, Date.now()),
);
