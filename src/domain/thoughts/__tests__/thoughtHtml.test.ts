import { buildThoughtHtml } from "src/domain/thoughts/thoughtHtml";
import { buildThought } from "test/support/builders/thoughts";

const MARKUP = '<img src="x" onerror="alert(1)">';

it.each(["body", "title", "source"])("escapes HTML in the %s", (field) => {
  expect(buildThoughtHtml(buildThought({ [field]: MARKUP }))).not.toContain("<img");
});

it("keeps HTML and Markdown in a quote as text", () => {
  const html = buildThoughtHtml(buildThought({ type: "quote", body: "*a* <b>" }));

  expect(html).toContain("<p>*a* &lt;b&gt;</p>");
});

it.each([
  "[a](javascript:alert(1))",
  "[a](JaVaScRiPt:alert(1))",
  "[a](&#106;avascript:alert(1))",
  "<javascript:alert(1)>",
  "[a][b]\n\n[b]: javascript:alert(1)",
  "[a](data:text/html,b)",
  "[a](http://example.com)",
  "[a](//example.com)",
])("creates no link for %j", (body) => {
  expect(buildThoughtHtml(buildThought({ body }))).not.toContain("<a");
});

it("creates a link for an https URL", () => {
  const html = buildThoughtHtml(buildThought({ body: "[a](https://example.com)" }));

  expect(html).toContain('<a href="https://example.com">a</a>');
});

it("embeds no image", () => {
  const html = buildThoughtHtml(buildThought({ body: "![a](https://example.com/a.png)" }));

  expect(html).not.toContain("<img");
});
