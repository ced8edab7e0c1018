import { fireEvent, screen } from "@testing-library/react-native";

import type { Thought } from "contracts/content";
import { launchApp, performAction, press } from "test/support/app/renderApp";
import { createTestPhone, type TestPhoneOptions } from "test/support/phone/testPhone";
import { serveThoughts } from "test/support/phone/thoughtServer";
import { cacheEntitlement } from "test/support/steps/premiumSteps";

interface LibraryOptions extends TestPhoneOptions {
  tier?: "free" | "premium";
}

/** Starts the app on Home, with a server that has published `thoughts`. */
export async function renderAppWithThoughts(
  thoughts: Thought[],
  { tier = "free", ...options }: LibraryOptions = {},
) {
  const phone = await createTestPhone(options);
  const server = serveThoughts(phone, thoughts);
  if (tier === "premium") {
    await cacheEntitlement(phone);
  }
  await launchApp(phone);
  return { phone, server };
}

export async function openFeed() {
  await performAction(() => fireEvent.press(screen.getByLabelText("Feed")));
}

export async function renderFeed(thoughts: Thought[], options?: LibraryOptions) {
  const library = await renderAppWithThoughts(thoughts, options);
  await openFeed();
  return library;
}

export const openSaved = () => press("Saved", "tab");

export const getFeedList = () => screen.getByLabelText("Latest thoughts");

/** Includes the rows that the list has not mounted. */
export const getFeedTitles = () => getFeedList().props.data.map(({ title }) => title);

export const scrollToFeedEnd = () => performAction(() => fireEvent(getFeedList(), "endReached"));

export const pullToRefresh = () =>
  performAction(() => getFeedList().props.refreshControl.props.onRefresh());
