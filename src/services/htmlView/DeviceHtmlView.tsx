import type { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { type ReactElement, useEffect, useReducer, useState } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import { buildHtmlDocument, loadFontFaces } from "src/services/htmlView/htmlDocument";
import type { HtmlViewProps } from "src/services/htmlView/HtmlView";
import { consoleLogger } from "src/services/logger/consoleLogger";

/** The URL under which iOS asks whether it may load the document itself. */
const DOCUMENT_URL = "about:blank";

// The default background is white until the document has been painted.
const styles = StyleSheet.create({ webView: { backgroundColor: "transparent" } });

async function readBase64(asset: Asset): Promise<string> {
  const { localUri, uri } = await asset.downloadAsync();
  return new File(localUri ?? uri).base64();
}

/** Returns null while loading, and no rules after a failure, so that the text still shows. */
function useFontFaces(): string | null {
  const [fontFaces, setFontFaces] = useState<string | null>(null);

  useEffect(() => {
    loadFontFaces(readBase64).then(setFontFaces, (error: unknown) => {
      consoleLogger.logError(error);
      setFontFaces("");
    });
  }, []);

  return fontFaces;
}

export function DeviceHtmlView(props: HtmlViewProps): ReactElement | null {
  const fontFaces = useFontFaces();
  // The system may end the web process in the background, which leaves the view blank.
  const [mountCount, remount] = useReducer((count: number) => count + 1, 0);

  function handleLoadRequest({ url }: { url: string }): boolean {
    if (url === DOCUMENT_URL) {
      return true;
    }
    props.onLinkPress(url);
    return false;
  }

  // Android loads a link anyway if `handleLoadRequest` has not answered within 250 ms.
  function restoreDocument({ url }: { url: string }): void {
    if (url.startsWith("https:")) {
      remount();
    }
  }

  if (fontFaces === null) {
    return null;
  }
  return (
    <WebView
      key={mountCount}
      aria-label={props.label}
      source={{ html: buildHtmlDocument(props, fontFaces) }}
      javaScriptEnabled={false}
      // The library passes a URL outside the whitelist to Linking without asking the handler.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onNavigationStateChange={restoreDocument}
      allowsLinkPreview={false}
      dataDetectorTypes={["none"]}
      // Android would otherwise apply the system text size on top of the style sheet's.
      textZoom={100}
      decelerationRate={0.998}
      onContentProcessDidTerminate={remount}
      onRenderProcessGone={remount}
      style={styles.webView}
    />
  );
}
