import { screen } from "@testing-library/react-native";

import { hasPremium } from "contracts/entitlement";
import { DAY_MS } from "contracts/timeZones";
import { lockPremiumSessions } from "src/domain/prayer/publishedSessions";
import {
  advanceTimeBy,
  performAction,
  press,
  renderApp,
  restartApp,
} from "test/support/app/renderApp";
import { goOffline, isTextStored } from "test/support/steps/phoneSteps";
import { activatePremium, lapsePremium, renderPremiumApp } from "test/support/steps/premiumSteps";

const PREMIUM_STEP_TEXT = "A step for subscribers.";

function buildSession(title, { premium = false, text = "A published step." } = {}) {
  const id = title.replaceAll(" ", "-");
  return { id, title, focus: "thanks", minutes: 2, premium, steps: [{ text, seconds: 120 }] };
}

const FREE_SESSION = buildSession("At Noon");
const PREMIUM_SESSION = buildSession("At Night", { premium: true, text: PREMIUM_STEP_TEXT });

function publishSessions(phone, sessions = [FREE_SESSION, PREMIUM_SESSION]) {
  const listSessions = jest.fn(async () => {
    const entitlement = await phone.backend.call("getEntitlement", null).catch(() => null);
    const published = { sessions, lockedSessions: [] };
    const isPremium = entitlement !== null && hasPremium(entitlement, phone.clock.now());
    return { ...(isPremium ? published : lockPremiumSessions(published)), nextCursor: null };
  });
  phone.backend.setHandler("listPrayerSessions", listSessions);
  return listSessions;
}

async function openPrayerTab(phone) {
  publishSessions(phone);
  await press("Prayer");
  return phone;
}

const querySession = (name) => screen.queryByRole("button", { name });

it("lists the sixteen bundled sessions offline", async () => {
  await goOffline(await renderApp());

  await press("Prayer");

  expect(screen.getAllByRole("button", { name: /, \d+ minutes$/ })).toHaveLength(16);
});

describe("published sessions", () => {
  it("play offline after a restart", async () => {
    const phone = await openPrayerTab(await renderApp());
    await goOffline(phone);
    await restartApp(phone);

    await press("Prayer");
    await press("At Noon, 2 minutes");

    expect(screen.getByText("A published step.")).toBeOnTheScreen();
  });

  it("are read from every page", async () => {
    const phone = await renderApp();
    phone.backend.setHandler("listPrayerSessions", ({ cursor }) => ({
      sessions: [buildSession(cursor === null ? "First Page" : "Second Page")],
      lockedSessions: [],
      nextCursor: cursor === null ? "First-Page" : null,
    }));

    await press("Prayer");

    expect(screen.getAllByRole("button", { name: /Page, 2 minutes/ })).toHaveLength(2);
  });

  it("are not requested again on each visit", async () => {
    const listSessions = publishSessions(await renderApp());

    await press("Prayer");
    await press("Home");
    await press("Prayer");

    expect(listSessions).toHaveBeenCalledTimes(1);
  });

  it("disappear once they are withdrawn", async () => {
    const phone = await openPrayerTab(await renderApp());
    publishSessions(phone, []);

    await press("Home");
    await performAction(() => phone.clock.skipTime(DAY_MS));
    await press("Prayer");

    expect(querySession(/^At Noon/)).toBeNull();
  });

  it("can be requested again after a failure", async () => {
    const phone = await renderApp();
    await press("Prayer");

    publishSessions(phone);
    await press("Retry");

    expect(querySession("At Noon, 2 minutes")).toBeOnTheScreen();
  });
});

describe("a premium session", () => {
  it("opens the Paywall for a free user", async () => {
    await openPrayerTab(await renderApp());

    await press("At Night, 2 minutes, Premium");

    expect(screen.getByText("Open the whole library")).toBeOnTheScreen();
  });

  it("plays once the user has premium", async () => {
    const phone = await openPrayerTab(await renderApp());

    await activatePremium(phone);
    await press("At Night, 2 minutes");

    expect(screen.getByText(PREMIUM_STEP_TEXT)).toBeOnTheScreen();
  });

  it("stays cached for a subscriber across an offline restart", async () => {
    const phone = await openPrayerTab(await renderPremiumApp());
    await goOffline(phone);
    await restartApp(phone);

    await press("Prayer");
    await press("At Night, 2 minutes");

    expect(screen.getByText(PREMIUM_STEP_TEXT)).toBeOnTheScreen();
  });

  it("loses its cached steps when premium lapses", async () => {
    const phone = await openPrayerTab(await renderPremiumApp());
    await press("Home");
    expect(isTextStored(phone, PREMIUM_STEP_TEXT)).toBe(true);

    await lapsePremium(phone);

    expect(isTextStored(phone, PREMIUM_STEP_TEXT)).toBe(false);
  });

  it("is not cached if its response arrives after the lapse", async () => {
    const phone = await renderPremiumApp();
    const response = { sessions: [PREMIUM_SESSION], lockedSessions: [], nextCursor: null };
    phone.backend.setHandler(
      "listPrayerSessions",
      () => new Promise((resolve) => setTimeout(() => resolve(response), 5000)),
    );
    await press("Prayer");
    await press("Home");

    await lapsePremium(phone);
    await advanceTimeBy(5000);

    expect(isTextStored(phone, PREMIUM_SESSION.title)).toBe(true);
    expect(isTextStored(phone, PREMIUM_STEP_TEXT)).toBe(false);
  });

  it("tells a subscriber that its steps are not downloaded yet", async () => {
    const phone = await openPrayerTab(await renderApp());
    phone.backend.setHandler("listPrayerSessions", undefined);
    await activatePremium(phone);

    await press("At Night, 2 minutes");

    expect(screen.getByText("This session isn’t on your phone")).toBeOnTheScreen();
  });
});
