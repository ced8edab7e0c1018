import { screen } from "@testing-library/react-native";
import { advanceTimeBy, press, renderApp, restartApp, typeText } from "test/support/app/renderApp";
import {
  delayAuthRequests,
  openAccount,
  renderWithRequestedLink,
  requestLink,
} from "test/support/steps/accountSteps";

describe("requesting a link", () => {
  it.each([
    ["", "Enter your email address."],
    ["name", "Enter an address like name@example.com."],
    ["name@example", "Enter an address like name@example.com."],
    [`${"a".repeat(250)}@example.com`, "Enter an address like name@example.com."],
  ])("rejects invalid address %#", async (email, expectedError) => {
    const phone = await renderApp();
    await openAccount();

    await requestLink(email);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(phone.auth.sentLinks).toEqual([]);
  });

  it("trims the address and accepts an apostrophe and a plus sign", async () => {
    const phone = await renderApp();
    await openAccount();

    await requestLink(" o'test+tag@example.com ");

    expect(phone.auth.sentLinks).toMatchObject([{ email: "o'test+tag@example.com" }]);
  });

  it("retries with the typed address after a network failure", async () => {
    const phone = await renderApp();
    await openAccount();
    phone.auth.setErrorCode("unreachable");
    await requestLink();
    phone.auth.setErrorCode(null);

    await press("Retry");

    expect(screen.getByText(/We sent a link to first@example.com/)).toBeOnTheScreen();
  });

  it("does not offer to retry the old address after an edit", async () => {
    const phone = await renderApp();
    await openAccount();
    phone.auth.setErrorCode("unreachable");
    await requestLink();

    await typeText("Email address", "second@example.com");

    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });

  it("times out after 15 seconds", async () => {
    const phone = await renderApp();
    await openAccount();
    delayAuthRequests(phone, "sendEmailLink", 60_000);
    await requestLink();

    await advanceTimeBy(15_000);

    expect(screen.getByText(/taking longer than it should/)).toBeOnTheScreen();
  });

  it("sends the link again", async () => {
    const phone = await renderWithRequestedLink();

    await press("Send it again");

    expect(phone.auth.sentLinks).toHaveLength(2);
    expect(screen.getByText(/A new link is on its way/)).toBeOnTheScreen();
  });

  it("still waits for the link after a restart", async () => {
    const phone = await renderWithRequestedLink();

    await restartApp(phone);
    await openAccount();

    expect(screen.getByText("Check your email")).toBeOnTheScreen();
  });

  it("returns to the form to sign in another way", async () => {
    await renderWithRequestedLink();

    await press("Sign in another way");

    expect(screen.getByLabelText("Email address")).toBeOnTheScreen();
  });
});
