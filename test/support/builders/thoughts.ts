const PUBLISHED_AT = Date.parse("2027-01-01T00:00:00Z");

export function buildThought(overrides = {}) {
  return {
    id: "morning",
    type: "reflection",
    title: "Morning",
    body: "The day begins quietly.",
    source: "Doorpost",
    premium: false,
    publishedAt: PUBLISHED_AT,
    ...overrides,
  };
}

/** Returns `count` thoughts in feed order, titled "Thought 0" onward. */
export function buildThoughts(count: number, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildThought({
      id: `thought-${index}`,
      title: `Thought ${index}`,
      publishedAt: PUBLISHED_AT - index,
      ...overrides,
    }),
  );
}
