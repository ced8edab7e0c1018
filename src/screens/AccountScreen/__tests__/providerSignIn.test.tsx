import { screen } from "@testing-library/react-native";

import { advanceTimeBy, press, renderApp } from "test/support/app/renderApp";
import { EMAIL, openAccount, renderLockedApp } from "test/support/steps/accountSteps";

async function renderSignInOptions() {
  const phone = await renderApp({ platform: "ios" });
  await openAccount();
  return phone;
}

describe.each(["Apple", "Google"])("Continue with %s", (providerName) => {
  const buttonName = `Continue with ${providerName}`;

  it("signs in", async () => {
    const phone = await renderSignInOptions();

    await press(buttonName);

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
    expect(await phone.auth.getCurrentUser()).toMatchObject({
      providers: [providerName.toLowerCase()],
    });
  });

  it("shows no error if the sheet is cancelled", async () => {
    const phone = await renderSignInOptions();
    phone.systemUi.showPrompt.mockResolvedValue(false);

    await press(buttonName);

    expect(screen.queryByRole("alert")).toBeNull();
    expect(screen.getByRole("button", { name: buttonName })).toBeOnTheScreen();
  });

  it("does not open the sheet while the journal stays locked", async () => {
    const phone = await renderLockedApp({ platform: "ios" });
    await openAccount();

    await press(buttonName);

    expect(phone.systemUi.showPrompt.mock.calls).toMatchObject([
      [{ message: "Unlock your journal" }],
    ]);
  });
});

it("offers no Apple button on Android", async () => {
  await renderApp({ platform: "android" });

  await openAccount();

  expect(screen.queryByRole("button", { name: "Continue with Apple" })).toBeNull();
});

it("does not count the time in the sheet toward the timeout", async () => {
  const phone = await renderSignInOptions();
  phone.systemUi.showPrompt.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve(true), 60_000)),
  );
  await press("Continue with Google");

  await advanceTimeBy(30_000);

  expect(screen.queryByRole("alert")).toBeNull();
});

it("shows a permanent error without Retry", async () => {
  const phone = await renderSignInOptions();
  phone.auth.setErrorCode("provider-conflict");

  await press("Continue with Google");

  expect(screen.getByRole("alert")).toHaveTextContent(/already has an account/);
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});
