import { openAccount, openEmailLink, requestEmailLink } from "test/e2e/support/accountSteps";
import type { Flow } from "test/screenshots/Scene";
import { fillField, restartWith, toggleInPanel, waitForText } from "test/screenshots/steps";

const EMAIL = "a.rather.long.address.for.one.line@example.com";

export const accountFlows: Flow[] = [
  [
    ["account-signed-out", "Skip", openAccount],
    ["account-invalid-email", fillField("Email address", "name@"), "Email me a link"],
    [
      "account-offline",
      toggleInPanel("Airplane mode"),
      fillField("Email address", EMAIL),
      "Email me a link",
    ],
    [
      "account-check-email",
      toggleInPanel("Airplane mode"),
      (simulator) => requestEmailLink(simulator, EMAIL),
    ],
    [
      "account-signed-in",
      (simulator) => openEmailLink(simulator, EMAIL),
      waitForText("You’re signed in"),
    ],
    ["account-delete", "Delete account"],
    ["account-delete-sheet", "Delete my account"],
    ["account-sign-out-sheet", "Cancel", "Back", "Sign out"],
    [
      "account-other-data",
      "Yes, sign out",
      "Continue with Google",
      "Use test login",
      waitForText(/another account/),
    ],
    [
      "account-signed-out-ios",
      "Cancel and sign out",
      waitForText("Email me a link"),
      restartWith("iOS"),
      openAccount,
    ],
  ],
];
