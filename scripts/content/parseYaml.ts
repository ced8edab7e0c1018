import { isScalar, parseDocument, Scalar, visit } from "yaml";

const FREE_TEXT_FIELDS = new Set<unknown>(["title", "source", "text"]);

/** Throws on a syntax error, and on unquoted text that YAML would truncate without an error. */
export function parseYaml(yamlText: string): unknown {
  const document = parseDocument(yamlText);
  const [firstError] = [...document.errors, ...document.warnings];
  if (firstError !== undefined) {
    throw firstError;
  }
  visit(document, {
    Pair(_index, { key, value }) {
      const isFreeText = isScalar(key) && FREE_TEXT_FIELDS.has(key.value);
      if (isFreeText && isScalar(value) && value.type === Scalar.PLAIN && value.comment) {
        throw new Error(
          `${String(key)}: "#${value.comment}" is read as a comment; enclose the value in double quotes`,
        );
      }
    },
  });
  return document.toJS();
}
