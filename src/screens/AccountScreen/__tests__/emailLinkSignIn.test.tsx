import { screen } from "@testing-library/react-native";

import {
  advanceTimeBy,
  launchApp,
  performAction,
  press,
  renderApp,
  typeText,
} from "test/support/app/renderApp";
import {
  delayAuthRequests,
  EMAIL,
  openAccount,
  openLatestLink,
  renderLockedApp,
  renderWithRequestedLink,
  requestLink,
} from "test/support/steps/accountSteps";
import { isTextStored } from "test/support/steps/phoneSteps";

async function openLinkFromAnotherDevice(phone) {
  await phone.auth.sendEmailLink(EMAIL);
  await openLatestLink(phone);
}

describe("opening a link", () => {
  it("signs in from another screen", async () => {
    const phone = await renderWithRequestedLink();
    await press("Back");

    await openLatestLink(phone);

    expect(screen.getByText("You’re signed in")).toBeOnTheScreen();
  });

  it("signs in on a cold start", async () => {
    const phone = await renderWithRequestedLink();
    screen.unmount();
    phone.links.deliverUrl(phone.auth.sentLinks[0].link);

    await launchApp(phone);

    expect(screen.getByText("You’re signed in")).toBeOnTheScreen();
  });

  it("ignores a used launch URL that the system repeats", async () => {
    const phone = await renderWithRequestedLink();
    await openLatestLink(phone);
    screen.unmount();
    phone.links.deliverUrl(phone.auth.sentLinks[0].link);

    await launchApp(phone);

    expect(screen.queryByRole("heading", { name: "Account" })).toBeNull();
  });

  it("removes the address from storage once the link is used", async () => {
    const phone = await renderWithRequestedLink();

    await openLatestLink(phone);

    expect(isTextStored(phone, `"${EMAIL}"`)).toBe(false);
  });

  it("replaces an anonymous user", async () => {
    const phone = await renderWithRequestedLink();
    await performAction(() => phone.auth.signInAnonymously());

    await openLatestLink(phone);

    expect(await phone.auth.getCurrentUser()).toMatchObject({ email: EMAIL });
  });

  it("asks for the address if another device requested the link", async () => {
    const phone = await renderApp();
    await openLinkFromAnotherDevice(phone);

    await typeText("Email address", EMAIL);
    await press("Sign in");

    expect(screen.getByText("You’re signed in")).toBeOnTheScreen();
  });

  it("asks for the address if the link was sent to another one", async () => {
    const phone = await renderWithRequestedLink();
    await phone.auth.sendEmailLink("second@example.com");

    await openLatestLink(phone);

    expect(screen.getByText("This link was sent to a different address.")).toBeOnTheScreen();
    expect(await phone.auth.getCurrentUser()).toBeNull();
  });

  it("returns to onboarding after a link that arrived during it", async () => {
    const phone = await renderApp({ settings: { hasCompletedOnboarding: false } });
    await openLinkFromAnotherDevice(phone);
    await typeText("Email address", EMAIL);
    await press("Sign in");

    await press("Back");

    expect(screen.getByText("A moment with God before the scroll")).toBeOnTheScreen();
    expect(await phone.auth.getCurrentUser()).toMatchObject({ email: EMAIL });
  });

  it("does not let the onboarding page below it consume Android’s Back", async () => {
    const phone = await renderApp({ settings: { hasCompletedOnboarding: false } });
    await press("Continue");

    await openLinkFromAnotherDevice(phone);

    expect(phone.appLifecycle.pressBack()).toBe(false);
  });

  it("replaces an expired link with one that works", async () => {
    const phone = await renderWithRequestedLink();
    phone.auth.setErrorCode("invalid-link");
    await openLatestLink(phone);
    phone.auth.setErrorCode(null);

    await press("Send a new link");
    await openLatestLink(phone);

    expect(screen.getByText("You’re signed in")).toBeOnTheScreen();
  });

  it("does not switch accounts while signed in", async () => {
    const phone = await renderWithRequestedLink();
    await openLatestLink(phone);
    await phone.auth.sendEmailLink("second@example.com");

    await openLatestLink(phone);

    expect(screen.getByText(/already signed in/)).toBeOnTheScreen();
    expect(await phone.auth.getCurrentUser()).toMatchObject({ email: EMAIL });
  });

  it("ignores a URL that is not a sign-in link", async () => {
    const phone = await renderApp();

    await performAction(() => phone.links.deliverUrl("doorpost://gate"));

    expect(screen.queryByRole("heading", { name: "Account" })).toBeNull();
  });
});

describe("a slow sign-in", () => {
  it("shows a spinner until 15 seconds have elapsed", async () => {
    const phone = await renderWithRequestedLink();
    delayAuthRequests(phone, "signIn", 60_000);
    await openLatestLink(phone);

    await advanceTimeBy(14_999);

    expect(screen.getByRole("button", { name: "Signing in…" })).toBeBusy();
  });

  it("can be retried after the timeout", async () => {
    const phone = await renderWithRequestedLink();
    const signIn = delayAuthRequests(phone, "signIn", 60_000);
    await openLatestLink(phone);
    await advanceTimeBy(15_000);
    signIn.mockRestore();

    await press("Retry");

    expect(screen.getByText("You’re signed in")).toBeOnTheScreen();
  });

  it("replaces the timeout error when it completes", async () => {
    const phone = await renderWithRequestedLink();
    delayAuthRequests(phone, "signIn", 20_000);
    await openLatestLink(phone);

    await advanceTimeBy(20_000);

    expect(screen.getByText("You’re signed in")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });
});

describe("with a locked journal", () => {
  async function openLinkWithoutUnlocking() {
    const phone = await renderLockedApp();
    await openAccount();
    await requestLink();
    await openLatestLink(phone);
    return phone;
  }

  it("stays signed out if the owner does not unlock it", async () => {
    const phone = await openLinkWithoutUnlocking();

    expect(await phone.auth.getCurrentUser()).toBeNull();
  });

  it("finishes with the same link once the owner unlocks it", async () => {
    const phone = await openLinkWithoutUnlocking();
    phone.systemUi.showPrompt.mockResolvedValue(true);

    await press("Finish signing in");

    expect(screen.getByText("You’re signed in")).toBeOnTheScreen();
  });
});
