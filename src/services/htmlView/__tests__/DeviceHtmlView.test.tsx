import { render, screen } from "@testing-library/react-native";

import { DeviceHtmlView } from "src/services/htmlView/DeviceHtmlView";
import { consoleLogger } from "src/services/logger/consoleLogger";
import { advanceTimeBy, performAction } from "test/support/app/renderApp";

const mockReadBase64 = jest.fn();

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ base64: mockReadBase64 })) }));

const getWebView = () => screen.getByLabelText("Morning");

async function renderView() {
  const onLinkPress = jest.fn();
  render(
    <DeviceHtmlView
      label="Morning"
      bodyHtml="<p>Text</p>"
      styleSheet=""
      onLinkPress={onLinkPress}
    />,
  );
  await advanceTimeBy(0);
  return { onLinkPress, ...getWebView().props };
}

beforeEach(() => {
  mockReadBase64.mockResolvedValue("AAAA");
});

it("disables JavaScript", async () => {
  const { javaScriptEnabled } = await renderView();

  expect(javaScriptEnabled).toBe(false);
});

it("denies remote resources through the Content Security Policy", async () => {
  const { source } = await renderView();

  expect(source.html).toContain("default-src 'none'; style-src 'unsafe-inline'; font-src data:;");
});

it("embeds Newsreader as a data URL", async () => {
  const { source } = await renderView();

  expect(source.html).toContain("Newsreader_400Regular; src: url(data:font/ttf;base64,AAAA)");
});

it("shows the text if a font cannot be read", async () => {
  jest.spyOn(consoleLogger, "logError").mockImplementation();
  mockReadBase64.mockRejectedValue(new Error("Injected read failure"));

  const { source } = await renderView();

  expect(source.html).toContain("<p>Text</p>");
});

it("has no white background before the first paint", async () => {
  await renderView();

  expect(getWebView()).toHaveStyle({ backgroundColor: "transparent" });
});

it("allows the load of its own document", async () => {
  const { onShouldStartLoadWithRequest } = await renderView();

  expect(onShouldStartLoadWithRequest({ url: "about:blank" })).toBe(true);
});

it("reports a link instead of navigating", async () => {
  const { onLinkPress, onShouldStartLoadWithRequest } = await renderView();

  expect(onShouldStartLoadWithRequest({ url: "https://example.com/" })).toBe(false);
  expect(onLinkPress).toHaveBeenCalledWith("https://example.com/");
});

it.each([
  ["https://example.com/", false],
  ["about:blank", true],
])("after a navigation to %s keeps its web view: %s", async (url, isKept) => {
  const { onNavigationStateChange } = await renderView();
  const firstWebView = getWebView();

  await performAction(() => onNavigationStateChange({ url }));

  expect(getWebView() === firstWebView).toBe(isKept);
});

it("mounts a new web view after the web process has ended", async () => {
  const { onContentProcessDidTerminate } = await renderView();
  const firstWebView = getWebView();

  await performAction(onContentProcessDidTerminate);

  expect(getWebView() === firstWebView).toBe(false);
});
