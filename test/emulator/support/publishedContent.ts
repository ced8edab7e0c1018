import { randomUUID } from "node:crypto";

import { buildThought } from "test/support/builders/thoughts";

/** The id is unique, because test files share the collection. */
export function buildPublishedThought(overrides) {
  return buildThought({ id: randomUUID(), publishedAt: 1000, ...overrides });
}

export function buildPublishedSession(overrides) {
  const steps = [{ text: "Step", seconds: 120 }];
  return {
    id: randomUUID(),
    title: "Title",
    focus: "thanks",
    minutes: 2,
    steps,
    premium: false,
    ...overrides,
  };
}
