import MarkdownIt from "markdown-it";

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

// Raw HTML is escaped by default. Images are off because the HTML view loads no remote resource.
const markdown = new MarkdownIt().disable("image");
markdown.validateLink = isHttpsUrl;

export function escapeHtml(text: string): string {
  return markdown.utils.escapeHtml(text);
}

export function renderMarkdown(markdownText: string): string {
  return markdown.render(markdownText);
}

/** Returns the text of each paragraph, heading and list item, without markup. */
export function getPlainParagraphs(markdownText: string): string[] {
  return markdown
    .parse(markdownText, {})
    .filter(({ type }) => type === "inline")
    .map(({ children }) =>
      (children ?? [])
        .map(({ type, content }) => (type.endsWith("break") ? " " : content))
        .join(""),
    );
}
