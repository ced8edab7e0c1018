import type { Thought } from "contracts/content";
import {
  compareThoughts,
  DEFAULT_THOUGHT_PAGE_SIZE,
  lockPremiumThoughts,
  lockThought,
} from "contracts/library";
import { BackendError } from "src/services/backend/BackendClient";
import { performAction } from "test/support/app/renderApp";
import type { TestPhone } from "test/support/phone/testPhone";

/** Handles `listThoughts` and `getThought`. The caller's premium follows `getEntitlement`. */
export function serveThoughts(phone: TestPhone, thoughts: Thought[]) {
  const server = {
    thoughts,
    isReachable: true,
    /** Each response is computed immediately and delivered when the returned promise resolves. */
    waitForDelivery: () => Promise.resolve(),
  };

  async function sendResponse(createResponse) {
    if (!server.isReachable) {
      throw new BackendError("unreachable");
    }
    const delivery = server.waitForDelivery();
    const entitlement = await phone.backend.call("getEntitlement", null).catch(() => null);
    const response = createResponse({ isPremium: entitlement?.premium === true });
    await delivery;
    return response;
  }

  phone.backend.setHandler("listThoughts", ({ cursor, type }) =>
    sendResponse(({ isPremium }) => {
      const remainingThoughts = server.thoughts
        .filter((thought) => !type || thought.type === type)
        .filter((thought) => !cursor || compareThoughts(thought, cursor) > 0)
        .sort(compareThoughts);
      const page = remainingThoughts.slice(0, DEFAULT_THOUGHT_PAGE_SIZE);
      const { id, publishedAt } = page.at(-1) ?? {};
      return {
        ...(isPremium ? { thoughts: page, lockedThoughts: [] } : lockPremiumThoughts(page)),
        nextCursor: remainingThoughts.length > page.length ? { id, publishedAt } : null,
      };
    }),
  );
  phone.backend.setHandler("getThought", ({ id }) =>
    sendResponse(({ isPremium }) => {
      const thought = server.thoughts.find((candidate) => candidate.id === id);
      if (!thought) {
        return { status: "not_found" };
      }
      return thought.premium && !isPremium
        ? { status: "locked", lockedThought: lockThought(thought) }
        : { status: "available", thought };
    }),
  );
  return server;
}

/** Delays the server's next response, and returns the function that delivers it. */
export function delayNextResponse(server: ReturnType<typeof serveThoughts>) {
  let deliverResponse;
  const delivery = new Promise<void>((resolve) => (deliverResponse = resolve));
  server.waitForDelivery = () => {
    server.waitForDelivery = () => Promise.resolve();
    return delivery;
  };
  return () => performAction(deliverResponse);
}
