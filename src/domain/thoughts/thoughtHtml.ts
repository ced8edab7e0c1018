import type { Thought } from "contracts/content";
import { escapeHtml, renderMarkdown } from "src/domain/thoughts/thoughtMarkdown";
import { formatThoughtCaption } from "src/domain/thoughts/thoughtTexts";

/** A quote's body is plain text; every other body is Markdown. */
export function buildThoughtHtml(thought: Thought): string {
  const source = escapeHtml(thought.source);
  const content =
    thought.type === "quote"
      ? `<figure><p>${escapeHtml(thought.body)}</p><figcaption>${source}</figcaption></figure>`
      : `${renderMarkdown(thought.body)}<footer>${source}</footer>`;
  const caption = `<p class="caption">${formatThoughtCaption(thought)}</p>`;
  return `${caption}<h1>${escapeHtml(thought.title)}</h1>${content}`;
}
