import { screen } from "@testing-library/react-native";

import { NO_ENTITLEMENT } from "contracts/entitlement";
import { performAction, press, restartApp } from "test/support/app/renderApp";
import { buildEntitlement } from "test/support/builders/buildEntitlement";
import { buildSavedThought } from "test/support/builders/rows";
import { buildThought } from "test/support/builders/thoughts";
import { delayNextResponse } from "test/support/phone/thoughtServer";
import {
  openFeed,
  openSaved,
  pullToRefresh,
  renderAppWithThoughts,
  renderFeed,
} from "test/support/steps/feedSteps";
import { goOffline, isTextStored } from "test/support/steps/phoneSteps";
import { activatePremium, lapsePremium } from "test/support/steps/premiumSteps";

const THOUGHT = buildThought({ premium: true, body: "For subscribers only." });
const LOCKED_CARD = "Morning, Reflection, locked";

function renderSubscriberFeed() {
  const savedThoughts = [buildSavedThought({ id: THOUGHT.id, title: THOUGHT.title })];
  return renderFeed([THOUGHT], { tier: "premium", savedThoughts });
}

describe("without premium", () => {
  it("opens the Paywall from a locked card", async () => {
    await renderFeed([THOUGHT]);

    await press(LOCKED_CARD);

    expect(screen.getByText("Doorpost Premium")).toBeVisible();
  });

  it("opens the locked thought once premium is granted on the Paywall", async () => {
    const { phone } = await renderFeed([THOUGHT]);
    await press(LOCKED_CARD);

    await activatePremium(phone);

    expect(screen.getByLabelText("Morning").props.srcDoc).toContain(THOUGHT.body);
  });

  it("opens the locked thought after a purchase that follows a sign-out", async () => {
    const { phone } = await renderFeed([THOUGHT]);
    phone.backend.setHandler("getEntitlement", () => NO_ENTITLEMENT);
    await performAction(() =>
      phone.auth.signIn({ provider: "google", idToken: "user@example.com" }),
    );
    await performAction(() => phone.auth.signOut());
    let resolveVerification;
    const verification = new Promise((resolve) => (resolveVerification = resolve));
    phone.backend.setHandler("verifyPurchase", () => verification);
    phone.backend.setHandler("getEntitlement", () => verification);
    await press(LOCKED_CARD);

    await press(/^Subscribe for/);
    await performAction(() => resolveVerification(buildEntitlement()));

    expect(screen.getByLabelText("Morning").props.srcDoc).toContain(THOUGHT.body);
  });

  it("stays in the feed if premium is granted after the Paywall was closed", async () => {
    const { phone } = await renderFeed([THOUGHT]);
    await press(LOCKED_CARD);
    await press("Close");

    await activatePremium(phone);

    expect(screen.getByText(THOUGHT.body)).toBeVisible();
  });
});

describe("with premium", () => {
  it("keeps premium bodies across a restart offline", async () => {
    const { phone } = await renderSubscriberFeed();
    await goOffline(phone);

    await restartApp(phone);
    await openFeed();

    expect(screen.getByText(THOUGHT.body)).toBeVisible();
  });

  it("detects a refund from a page with a locked thought", async () => {
    const { phone } = await renderSubscriberFeed();
    const refund = buildEntitlement({ premium: false, lapseReason: "refunded" });
    phone.backend.setHandler("getEntitlement", () => refund);

    await pullToRefresh();

    expect(screen.getByRole("button", { name: LOCKED_CARD })).toBeVisible();
  });

  it("detects a refund from a pushed thought that is locked", async () => {
    const { phone } = await renderAppWithThoughts([THOUGHT], { tier: "premium" });
    const refund = buildEntitlement({ premium: false, lapseReason: "refunded" });
    phone.backend.setHandler("getEntitlement", () => refund);

    await performAction(() => phone.pushChannel.emitMessage({ thoughtId: THOUGHT.id }));

    expect(screen.getByText("This thought is in the full library")).toBeVisible();
  });

  it("discards a response that was requested for the previous uid", async () => {
    const { phone, server } = await renderSubscriberFeed();
    const deliverResponse = delayNextResponse(server);
    await pullToRefresh();
    server.isReachable = false;
    await performAction(() => phone.auth.signOut());
    phone.storage.writtenEntries = [];

    await deliverResponse();

    expect(JSON.stringify(phone.storage.writtenEntries)).not.toContain(THOUGHT.body);
  });
});

describe("after a lapse", () => {
  it("deletes cached premium bodies, also if the library is unreachable", async () => {
    const { phone, server } = await renderSubscriberFeed();
    expect(isTextStored(phone, THOUGHT.body)).toBe(true);
    server.isReachable = false;

    await lapsePremium(phone);

    expect(isTextStored(phone, THOUGHT.body)).toBe(false);
  });

  it("repeats a failed deletion at the next launch", async () => {
    const { phone } = await renderSubscriberFeed();
    phone.storage.shouldFailWrite = (key) => key.includes(":thought:");
    await lapsePremium(phone);
    phone.storage.shouldFailWrite = () => false;

    await restartApp(phone);

    expect(isTextStored(phone, THOUGHT.body)).toBe(false);
  });

  it("shows only the title of a saved premium thought", async () => {
    const { phone } = await renderSubscriberFeed();
    await openSaved();

    await lapsePremium(phone);

    expect(screen.getByRole("button", { name: LOCKED_CARD })).toBeVisible();
    expect(screen.queryByText(THOUGHT.body)).toBeNull();
  });

  it("restores a saved premium thought on renewal", async () => {
    const { phone } = await renderSubscriberFeed();
    await openSaved();
    await lapsePremium(phone);

    await activatePremium(phone);

    expect(screen.getByText(THOUGHT.body)).toBeVisible();
  });
});
