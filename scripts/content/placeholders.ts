import { getPassageText } from "scripts/content/scripture";

const PLACEHOLDER_PATTERN = /\{\{([^{}]*)\}\}/g;
const CITATION_PREFIX = "cite ";

function expandPlaceholder(placeholderText: string): string {
  // Word processors insert non-breaking spaces, and an en dash in a range of verses.
  const argument = placeholderText.replaceAll(/\s+/g, " ").replaceAll("–", "-").trim();
  if (!argument.startsWith(CITATION_PREFIX)) {
    return getPassageText(argument, "WEB");
  }
  const reference = argument.slice(CITATION_PREFIX.length);
  // Without the blank lines, Markdown would include the next line in the block quotation.
  return `\n\n> ${getPassageText(reference, "WEB")}\n>\n> ${reference}\n\n`;
}

/**
 * Replaces `{{Psalm 4:8}}` with the WEB text of the passage, and `{{cite Psalm 4:8}}` with a block
 * quotation of that text and its reference. Throws on an invalid reference or an unpaired brace.
 */
export function expandPlaceholders(markdown: string): string {
  const expandedMarkdown = markdown.replaceAll(PLACEHOLDER_PATTERN, (_match, text: string) =>
    expandPlaceholder(text),
  );
  const [malformedText] = /[{}].{0,30}/.exec(expandedMarkdown) ?? [];
  if (malformedText !== undefined) {
    throw new Error(`Expected a placeholder such as {{Psalm 4:8}}, received "${malformedText}"`);
  }
  return expandedMarkdown.replaceAll(/\n{3,}/g, "\n\n").trim();
}
