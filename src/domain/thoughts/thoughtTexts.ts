import type { Thought, ThoughtType } from "contracts/content";
import { getPlainParagraphs } from "src/domain/thoughts/thoughtMarkdown";

const WORDS_PER_MINUTE = 200;

/** More than a card shows, and little enough to parse while the list scrolls. */
const EXCERPT_MAX_LENGTH = 400;

export const THOUGHT_TYPE_LABELS: Record<ThoughtType, { singular: string; plural: string }> = {
  quote: { singular: "Quote", plural: "Quotes" },
  story: { singular: "Story", plural: "Stories" },
  reflection: { singular: "Reflection", plural: "Reflections" },
  sermon_excerpt: { singular: "Sermon", plural: "Sermons" },
};

/** Returns "Story · 2 min", or only the type for a quote or without a `body`. */
export function formatThoughtCaption({ type, body }: { type: ThoughtType; body?: string }): string {
  const label = THOUGHT_TYPE_LABELS[type].singular;
  if (type === "quote" || body === undefined) {
    return label;
  }
  return `${label} · ${Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE)} min`;
}

export function getThoughtExcerpt({ body }: Thought): string {
  return getPlainParagraphs(body.slice(0, EXCERPT_MAX_LENGTH)).join(" ");
}

/** Of a premium thought, the text holds only the title and the source. */
export function formatSharedText({ type, title, body, source, premium }: Thought): string {
  const closingLines = [`— ${source}`, "Shared from Doorpost"].join("\n");
  if (premium) {
    return [title, closingLines].join("\n\n");
  }
  const paragraphs = type === "quote" ? [body] : [title, ...getPlainParagraphs(body)];
  return [...paragraphs, closingLines].join("\n\n");
}
