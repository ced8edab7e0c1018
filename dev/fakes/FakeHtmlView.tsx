import type { Asset } from "expo-asset";
import { type ReactElement, useState } from "react";

import { buildHtmlDocument, loadFontFaces } from "src/services/htmlView/htmlDocument";
import type { HtmlViewProps } from "src/services/htmlView/HtmlView";

async function readBase64({ uri }: Asset): Promise<string> {
  const response = await fetch(uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCodePoint(byte)).join(""));
}

/** The phone's document in an iframe without scripts. Under Jest it never fires `load`. */
export function FakeHtmlView(props: HtmlViewProps): ReactElement {
  const [fontFaces, setFontFaces] = useState("");

  function handleLoad({ contentDocument }: HTMLIFrameElement): void {
    if (fontFaces === "") {
      void loadFontFaces(readBase64).then(setFontFaces);
    }
    for (const link of contentDocument?.querySelectorAll("a") ?? []) {
      link.addEventListener("click", (event) => {
        event.preventDefault();
        props.onLinkPress(link.href);
      });
    }
  }

  return (
    <iframe
      // A new srcDoc in the same iframe would add an entry to the browser's history.
      key={fontFaces.length}
      aria-label={props.label}
      sandbox="allow-same-origin"
      srcDoc={buildHtmlDocument(props, fontFaces)}
      onLoad={({ currentTarget }) => handleLoad(currentTarget)}
      style={{ flex: 1, minHeight: 0, border: 0, opacity: fontFaces === "" ? 0 : 1 }}
    />
  );
}
