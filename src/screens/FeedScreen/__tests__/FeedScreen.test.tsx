import { fireEvent, screen } from "@testing-library/react-native";

import { compareThoughts } from "contracts/library";
import { launchApp, performAction, press, restartApp } from "test/support/app/renderApp";
import { buildThought, buildThoughts } from "test/support/builders/thoughts";
import { createTestPhone } from "test/support/phone/testPhone";
import { delayNextResponse } from "test/support/phone/thoughtServer";
import {
  getFeedList,
  getFeedTitles,
  openFeed,
  pullToRefresh,
  renderAppWithThoughts,
  renderFeed,
  scrollToFeedEnd,
} from "test/support/steps/feedSteps";
import { goOffline, goOnline } from "test/support/steps/phoneSteps";
import starterThoughts from "src/generated/starterThoughts.json";

const REFLECTION = buildThought();
const STORY = buildThought({ id: "harvest", type: "story", title: "Harvest" });
const STARTER_COUNT = starterThoughts.thoughts.length + starterThoughts.lockedThoughts.length;

describe("the list", () => {
  it("replaces the starter set with what the server lists", async () => {
    await renderFeed([REFLECTION, STORY]);

    expect(getFeedTitles()).toEqual(["Morning", "Harvest"]);
  });

  it("shows an excerpt without Markdown syntax", async () => {
    await renderFeed([buildThought({ body: "Be **still**.\n\n> And know." })]);

    expect(screen.getByText("Be still. And know.")).toBeVisible();
  });

  it("drops a withdrawn thought on pull to refresh", async () => {
    const { server } = await renderFeed([REFLECTION, STORY]);

    server.thoughts = [STORY];
    await pullToRefresh();

    expect(getFeedTitles()).toEqual(["Harvest"]);
  });

  it("mounts a bounded number of cards", async () => {
    const { phone } = await renderAppWithThoughts([]);
    await goOffline(phone);
    await openFeed();

    expect(screen.getAllByText(/^(Quote|Story|Reflection|Sermon)( · \d+ min)?$/)).toHaveLength(10);
  });
});

describe("the filter", () => {
  it("lists only the selected type", async () => {
    await renderFeed([REFLECTION, STORY]);

    await press("Stories", "radio");

    expect(getFeedTitles()).toEqual(["Harvest"]);
  });

  it("filters the cache while offline", async () => {
    const { phone } = await renderFeed([REFLECTION, STORY]);
    await goOffline(phone);

    await press("Stories", "radio");

    expect(getFeedTitles()).toEqual(["Harvest"]);
  });

  it("discards the response for the previous filter", async () => {
    const { server } = await renderFeed([...buildThoughts(25, { type: "story" }), REFLECTION]);
    const deliverResponse = delayNextResponse(server);
    await press("Stories", "radio");
    await press("Reflections", "radio");

    await deliverResponse();

    expect(screen.getByText("That’s everything for now")).toBeVisible();
  });

  it("shows an empty state for a type without thoughts", async () => {
    await renderFeed([REFLECTION]);

    await press("Quotes", "radio");

    expect(screen.getByText("Nothing here yet")).toBeVisible();
  });
});

describe("paging", () => {
  it("skips and repeats nothing over equal publishedAt values", async () => {
    const thoughts = buildThoughts(45, { publishedAt: 1000 })
      .map((thought, index) => ({ ...thought, premium: index % 3 === 0 }))
      .sort(compareThoughts);
    await renderFeed(thoughts);

    await scrollToFeedEnd();
    await scrollToFeedEnd();

    expect(getFeedTitles()).toEqual(thoughts.map(({ title }) => title));
  });

  it("loads one page each time the end is reached", async () => {
    await renderFeed(buildThoughts(70));

    await scrollToFeedEnd();

    expect(getFeedTitles()).toHaveLength(40);
  });

  it("loads the next page if the end was reached during a refresh", async () => {
    const { server } = await renderFeed(buildThoughts(25));
    const deliverResponse = delayNextResponse(server);
    await pullToRefresh();
    await scrollToFeedEnd();

    await deliverResponse();

    expect(getFeedTitles()).toHaveLength(25);
  });

  it("continues after a failed page on Retry", async () => {
    const { server } = await renderFeed(buildThoughts(25));
    server.isReachable = false;
    await scrollToFeedEnd();

    server.isReachable = true;
    await press("Retry");

    expect(getFeedTitles()).toHaveLength(25);
  });

  it("reloads through the last visible thought after reconnecting", async () => {
    const thoughts = buildThoughts(70);
    const { phone } = await renderFeed(thoughts);
    await scrollToFeedEnd();
    const viewableItems = [{ item: thoughts[30] }];
    await performAction(() => fireEvent(getFeedList(), "viewableItemsChanged", { viewableItems }));

    await goOffline(phone);
    await goOnline(phone);

    expect(getFeedTitles()).toHaveLength(40);
  });
});

describe("without the server", () => {
  it("shows the starter set on a first launch offline", async () => {
    const phone = await createTestPhone();
    phone.networkStatus.state.set({ isOnline: false });
    await launchApp(phone);

    await openFeed();

    expect(getFeedTitles()).toHaveLength(STARTER_COUNT);
  });

  it("shows the Offline badge while the phone is offline", async () => {
    const { phone } = await renderFeed([REFLECTION]);
    expect(screen.queryByText("Offline")).toBeNull();

    await goOffline(phone);

    expect(screen.getByText("Offline")).toBeVisible();
  });

  it("shows the cache and the badge if the server is unreachable while online", async () => {
    const { phone, server } = await renderFeed([REFLECTION]);
    server.isReachable = false;

    await restartApp(phone);
    await openFeed();

    expect(getFeedTitles()).toEqual(["Morning"]);
    expect(screen.getByText("Offline")).toBeVisible();
  });

  it("keeps the whole cache listed until the refresh after reconnecting has answered", async () => {
    const { phone, server } = await renderFeed(buildThoughts(30));
    await scrollToFeedEnd();
    await restartApp(phone);
    await openFeed();
    await goOffline(phone);

    delayNextResponse(server);
    await goOnline(phone);

    expect(getFeedTitles()).toHaveLength(30);
  });

  it("keeps the newest 200 thoughts and an older saved one across a restart", async () => {
    const thoughts = buildThoughts(220);
    const { phone, server } = await renderFeed([thoughts[219]]);
    await press("Save Thought 219");
    server.thoughts = thoughts;
    await pullToRefresh();
    for (let pageIndex = 1; pageIndex < 11; pageIndex += 1) {
      await scrollToFeedEnd();
    }

    await goOffline(phone);
    await restartApp(phone);
    await openFeed();

    const expectedThoughts = [...thoughts.slice(0, 200), thoughts[219]];
    expect(getFeedTitles()).toEqual(expectedThoughts.map(({ title }) => title));
  });

  it("overwrites nothing if the cache cannot be read", async () => {
    const { phone, server } = await renderFeed([REFLECTION]);
    phone.storage.shouldFailRead = (key) => key.includes(":thought:");
    server.thoughts = [STORY];

    await restartApp(phone);
    await openFeed();

    phone.storage.shouldFailRead = () => false;
    expect(await phone.database.thoughtCache.readAll()).toEqual([REFLECTION]);
  });
});
