import type { Metrics } from "react-native-safe-area-context";

interface Size {
  width: number;
  height: number;
}

export type PhoneSize = "standard" | "small";

const MIN_DESKTOP_WIDTH = 760;
const WINDOW_MARGIN = 16;

export function isPhoneSizedWindow({ width }: Size): boolean {
  return width < MIN_DESKTOP_WIDTH;
}

function buildMetrics(size: Size, topInset: number, bottomInset: number): Metrics {
  return {
    frame: { x: 0, y: 0, width: size.width, height: size.height },
    insets: { top: topInset, bottom: bottomInset, left: 0, right: 0 },
  };
}

export function getPhoneMetrics(windowSize: Size, phoneSize: PhoneSize): Metrics {
  if (isPhoneSizedWindow(windowSize)) {
    return buildMetrics(windowSize, 0, 0);
  }
  if (phoneSize === "small") {
    return buildMetrics({ width: 320, height: 568 }, 20, 0);
  }
  const height = Math.min(844, windowSize.height - 2 * WINDOW_MARGIN);
  return buildMetrics({ width: 390, height }, 47, 28);
}
