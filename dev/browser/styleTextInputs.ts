/** As on a phone, a text input has no focus ring and a multiline one grows with its text. */
export function styleTextInputs(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync("input, textarea { outline: none } textarea { field-sizing: content }");
  document.adoptedStyleSheets.push(styleSheet);
}
