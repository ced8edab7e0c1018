import { Dimensions, type TextProps } from "react-native";

import type { ObservableState } from "dev/fakes/observableState";

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = '[data-testid="app"] :is([dir="auto"], input, textarea)';
const SCALED_TEXT_RULE = `[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}`;

/** react-native-web drops the scaling props, so they are read from the component above `element`. */
function getMaxScale(element: HTMLElement): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber")) ?? "";
  let fiber = (Reflect.get(element, fiberKey) as Fiber | undefined)?.return;
  while (fiber && !("stateNode" in fiber && fiber.stateNode instanceof HTMLElement)) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

function scaleTexts(textScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) {
    delete element.dataset.scaled;
  }
  if (textScale === 1) {
    return;
  }
  // All reads precede all writes, so that the browser computes the styles once.
  const texts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: Math.min(textScale, getMaxScale(element)) };
  });
  for (const { element, fontSize, lineHeight, scale } of texts) {
    element.style.setProperty("--font-size", `calc(${fontSize} * ${scale})`);
    element.style.setProperty("--line-height", `calc(${lineHeight} * ${scale})`);
    element.dataset.scaled = "";
  }
}

/** Applies `textScale` as a phone applies its text size: to each text and to `fontScale`. */
export function simulateTextScale(display: ObservableState<{ textScale: number }>): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(SCALED_TEXT_RULE);
  document.adoptedStyleSheets.push(styleSheet);

  function updateTexts(): void {
    scaleTexts(display.get().textScale);
  }

  function updateFontScale(): void {
    Dimensions.get("window").fontScale = display.get().textScale;
  }

  // This listener precedes those of `useWindowDimensions`, which then read the changed object.
  Dimensions.addEventListener("change", updateFontScale);
  updateFontScale();
  new MutationObserver(updateTexts).observe(document.body, { childList: true, subtree: true });
  display.subscribe(() => {
    visualViewport?.dispatchEvent(new Event("resize"));
    requestAnimationFrame(updateTexts);
  });
}
