import type { Simulator } from "test/e2e/support/browser";

/** Opens the newest link that the Auth emulator issued for `email`. */
export async function openEmailLink({ panel, tapInPanel }: Simulator, email: string) {
  const response = panel.page().waitForResponse(/oobCodes$/);
  await tapInPanel("Check inbox");
  await (await response).finished();
  await tapInPanel(`Open link for ${email.toLowerCase()}`);
}

/** Starts on any tab. */
export async function openAccount({ tap }: Simulator) {
  await tap("Settings", "tab");
  await tap(/^Account/);
}

/** Starts on the sign-in form, and ends on "Check your email". */
export async function requestEmailLink({ phone, tap }: Simulator, email: string) {
  await phone.getByLabel("Email address").fill(email);
  await tap("Email me a link");
  await phone.getByText("Check your email").waitFor();
}

/** Signs in with an email link. Starts on any tab and ends on Home. */
export async function signIn(simulator: Simulator, email: string) {
  await openAccount(simulator);
  await requestEmailLink(simulator, email);
  await openEmailLink(simulator, email);
  await simulator.phone.getByRole("button", { name: "Sign out", exact: true }).waitFor();
  await simulator.tap("Back");
  await simulator.tap("Home", "tab");
}
