import type { Page } from "playwright-core";

/** Ignores the CORS preflight, which has the same URL. */
export function waitForCallable(page: Page, callableName: string) {
  return page.waitForResponse(
    (response) =>
      response.url().endsWith(`/${callableName}`) && response.request().method() === "POST",
  );
}
