import {
  openAccount,
  openEmailLink,
  requestEmailLink,
  signIn,
} from "test/e2e/support/accountSteps";
import type { Simulator } from "test/e2e/support/browser";
import type { Flow } from "test/screenshots/Scene";
import {
  fillField,
  restartWith,
  tapInPanel,
  toggleInPanel,
  waitForText,
} from "test/screenshots/steps";

const EMAIL = "a.rather.long.address.for.one.line@example.com";

const SUBSCRIBER_EMAIL = "subscriber@example.com";

function openExpiredLink({ page }: Simulator) {
  return page.evaluate(() =>
    globalThis.phone.links.deliverUrl(`${location.origin}/?mode=signIn&apiKey=key&oobCode=expired`),
  );
}

/** Ends the session as Firebase does for a revoked user, without the app's sign-out. */
function endSession({ page }: Simulator) {
  return page.evaluate(() => globalThis.phone.authClient.signOut());
}

/** Answers the next deletion as the server does when the sign-in is not recent. */
function requireRecentSignIn({ page }: Simulator) {
  const error = { status: "FAILED_PRECONDITION", details: { reason: "recent-sign-in-required" } };
  return page.route(
    "**/deleteAccount",
    (route) => route.fulfill({ status: 400, json: { error } }),
    { times: 1 },
  );
}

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
  [
    [
      "account-expired-link",
      "Skip",
      openAccount,
      (simulator) => requestEmailLink(simulator, SUBSCRIBER_EMAIL),
      openExpiredLink,
      waitForText("That link no longer works"),
    ],
    [
      "account-signed-out-notice",
      "Sign in another way",
      "Back",
      (simulator) => signIn(simulator, SUBSCRIBER_EMAIL),
      openAccount,
      endSession,
      waitForText(/You’ve been signed out/),
    ],
    [
      "account-delete-subscriber",
      "Back",
      (simulator) => signIn(simulator, SUBSCRIBER_EMAIL),
      tapInPanel("Active"),
      openAccount,
      "Delete account",
      waitForText(/doesn’t cancel your subscription/),
    ],
    [
      "account-reauthentication",
      requireRecentSignIn,
      "Delete my account",
      "Delete account, keep data",
      waitForText("Confirm it’s you"),
    ],
    ["account-reauthentication-link-sent", "Email me a link", waitForText("Check your email")],
    [
      "account-deleted-notice",
      (simulator) => openEmailLink(simulator, SUBSCRIBER_EMAIL),
      "Delete account, keep data",
      waitForText(/has been deleted/),
    ],
  ],
];
