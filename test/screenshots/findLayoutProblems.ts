/**
 * Lists clipped text, content past the screen's edge, small controls and controls without an
 * accessible name. It runs in the page, so it can reference nothing outside its own body.
 */
export function findLayoutProblems(app: HTMLElement): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR = `input, textarea, ${["button", "link", "tab", "radio", "checkbox", "switch"].map((role) => `[role="${role}"]`).join(", ")}`;
  const screen = app.getBoundingClientRect();

  function listVisibleElements(selector: string) {
    return [...app.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], [inert]'),
    );
  }

  /** Icons are glyphs in Unicode's private use area. */
  function getName(element: HTMLElement) {
    const name = element.ariaLabel ?? element.textContent.replaceAll(/\p{Co}/gu, "");
    return name.trim().slice(0, 40);
  }

  function listAncestors(element: HTMLElement): HTMLElement[] {
    return element === app ? [] : [element.parentElement, ...listAncestors(element.parentElement)];
  }

  /** An ancestor that scrolls on an axis makes everything inside it reachable on that axis. */
  function isClipped(element: HTMLElement, overflow: string, start: string, end: string) {
    const box = element.getBoundingClientRect();
    for (const ancestor of listAncestors(element)) {
      const overflowValue = getComputedStyle(ancestor)[overflow];
      if (overflowValue === "auto" || overflowValue === "scroll") {
        return false;
      }
      const bounds = ancestor === app ? screen : ancestor.getBoundingClientRect();
      const isOutside =
        box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE;
      if (isOutside && (overflowValue === "hidden" || ancestor === app)) {
        return true;
      }
    }
    return false;
  }

  function hasSplitWord(element: HTMLElement) {
    // An email address has no space to break at.
    const textNodes = [...element.childNodes].filter(
      (node) => node instanceof Text && !node.data.includes("@"),
    );
    return textNodes.some((node) =>
      [...node.data.matchAll(/\b\p{L}{2,20}\b/gu)].some((word) => {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      }),
    );
  }

  function findTextProblem(text: HTMLElement) {
    const hasEllipsis = getComputedStyle(text).textOverflow === "ellipsis";
    if (
      isClipped(text, "overflowX", "left", "right") ||
      (text.scrollWidth > text.clientWidth + TOLERANCE && !hasEllipsis)
    ) {
      return "overflows horizontally";
    }
    if (isClipped(text, "overflowY", "top", "bottom")) {
      return "is clipped";
    }
    return hasSplitWord(text) ? "breaks inside a word" : null;
  }

  function findControlProblem(control: HTMLElement) {
    const { width, height } = control.getBoundingClientRect();
    if (getName(control) === "") {
      return `has no accessible name (${control.role ?? control.tagName})`;
    }
    return Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE
      ? `is ${Math.round(width)}x${Math.round(height)} points`
      : null;
  }

  const findings = [
    ...listVisibleElements('[dir="auto"]:not(input, textarea)').map((text) => ({
      element: text,
      problem: findTextProblem(text),
    })),
    ...listVisibleElements(CONTROL_SELECTOR).map((control) => ({
      element: control,
      problem: findControlProblem(control),
    })),
  ];
  return findings
    .filter(({ problem }) => problem !== null)
    .map(({ element, problem }) => `"${getName(element)}" ${problem}`);
}
