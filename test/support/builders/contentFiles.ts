import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const THOUGHT_FILE = `---
type: reflection
title: Morning
source: Doorpost
premium: false
publishedAt: 2026-05-04
---

First paragraph.

Second paragraph.
`;

export const SESSION_FILE = `title: Evening
focus: thanks
minutes: 2
premium: true
steps:
  - text: Be still.
    scripture: Psalm 46:10
    seconds: 120
`;

/** Creates an empty temporary directory with the layout of content/. */
export function createContentDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "content-"));
  mkdirSync(path.join(directory, "thoughts"));
  mkdirSync(path.join(directory, "publishedPrayerSessions"));
  return {
    path: directory,
    write: (relativePath, data) => writeFileSync(path.join(directory, relativePath), data),
    remove: () => rmSync(directory, { recursive: true }),
  };
}
