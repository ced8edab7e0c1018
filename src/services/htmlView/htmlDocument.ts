import { Asset } from "expo-asset";

import type { HtmlViewProps } from "src/services/htmlView/HtmlView";
import { serifFontModules } from "src/style/fonts";

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; base-uri 'none'; form-action 'none'";

/** Returns `@font-face` rules that embed the app's fonts, which a web view cannot otherwise reach. */
export async function loadFontFaces(
  readBase64: (asset: Asset) => Promise<string>,
): Promise<string> {
  const rules = await Promise.all(
    Object.entries(serifFontModules).map(async ([family, fontModule]) => {
      const base64 = await readBase64(Asset.fromModule(fontModule));
      return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`;
    }),
  );
  return rules.join("\n");
}

export function buildHtmlDocument(
  { bodyHtml, styleSheet }: Pick<HtmlViewProps, "bodyHtml" | "styleSheet">,
  fontFaces: string,
): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${styleSheet}</style>
<style>${fontFaces}</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
