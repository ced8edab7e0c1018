import { fireEvent, screen } from "@testing-library/react-native";

import type { Thought } from "contracts/content";
import { compareThoughts, DEFAULT_THOUGHT_PAGE_SIZE, lockThought } from "contracts/library";
import { BackendError } from "src/services/backend/BackendClient";
import { cacheEntitlement } from "test/premium";
import { launchApp, perform, press } from "test/renderApp";
import { createTestPhone, type TestPhone, type TestPhoneOptions } from "test/testPhone";

/** Answers `listThoughts` and `getThought`. The caller's premium follows `getEntitlement`. */
export function serveThoughts(phone: TestPhone, thoughts: Thought[]) {
  const server = {
    thoughts,
    isReachable: true,
    /** Each response is computed at once and delivered when the returned promise resolves. */
    waitForDelivery: () => Promise.resolve(),
  };

  async function respond(createResponse) {
    if (!server.isReachable) {
      throw new BackendError("unreachable");
    }
    const delivery = server.waitForDelivery();
    const entitlement = await phone.backend.call("getEntitlement", null).catch(() => null);
    const response = createResponse(({ premium }) => premium && !entitlement?.premium);
    await delivery;
    return response;
  }

  phone.backend.setHandler("listThoughts", ({ cursor, type }) =>
    respond((isLocked) => {
      const remainingThoughts = server.thoughts
        .filter((thought) => !type || thought.type === type)
        .filter((thought) => !cursor || compareThoughts(thought, cursor) > 0)
        .sort(compareThoughts);
      const page = remainingThoughts.slice(0, DEFAULT_THOUGHT_PAGE_SIZE);
      const { id, publishedAt } = page.at(-1) ?? {};
      return {
        thoughts: page.filter((thought) => !isLocked(thought)),
        lockedThoughts: page
          .filter((thought) => isLocked(thought))
          .map((item) => lockThought(item)),
        nextCursor: remainingThoughts.length > page.length ? { id, publishedAt } : null,
      };
    }),
  );
  phone.backend.setHandler("getThought", ({ id }) =>
    respond((isLocked) => {
      const thought = server.thoughts.find((candidate) => candidate.id === id);
      if (!thought) {
        return { status: "not_found" };
      }
      return isLocked(thought)
        ? { status: "locked", lockedThought: lockThought(thought) }
        : { status: "available", thought };
    }),
  );
  return server;
}

/** Holds back the server's next response, and returns the function that delivers it. */
export function delayNextResponse(server: ReturnType<typeof serveThoughts>) {
  let deliverResponse;
  const delivery = new Promise<void>((resolve) => (deliverResponse = resolve));
  server.waitForDelivery = () => {
    server.waitForDelivery = () => Promise.resolve();
    return delivery;
  };
  return () => perform(deliverResponse);
}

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
  await perform(() => fireEvent.press(screen.getByLabelText("Feed")));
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

export const scrollToFeedEnd = () => perform(() => fireEvent(getFeedList(), "endReached"));

export const pullToRefresh = () =>
  perform(() => getFeedList().props.refreshControl.props.onRefresh());
