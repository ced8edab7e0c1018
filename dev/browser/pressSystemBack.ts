import { DOORPOST, type FakeAppLifecycle, LAUNCHER } from "dev/fakes/fakeAppLifecycle";

const BACK_BUTTON_SELECTOR = '[data-testid="app"] :is([aria-label="Back"], [aria-label="Close"])';

/**
 * Simulates Android's Back. React Navigation does not handle it in a browser, so a press that no
 * listener consumes activates the screen's own button, or shows the launcher if it has none.
 */
export function pressSystemBack(appLifecycle: FakeAppLifecycle): void {
  if (appLifecycle.state.get().foregroundApp !== DOORPOST) {
    appLifecycle.showApp(LAUNCHER);
    return;
  }
  if (appLifecycle.pressBack()) {
    return;
  }
  const backButton = [...document.querySelectorAll<HTMLElement>(BACK_BUTTON_SELECTOR)].find(
    (button) => button.checkVisibility(),
  );
  if (backButton) {
    backButton.click();
  } else {
    appLifecycle.showApp(LAUNCHER);
  }
}
