import { screen } from "@testing-library/react-native";

import { FakeHtmlView } from "dev/fakes/FakeHtmlView";
import { darkColors } from "src/style/colors";
import { launchApp, performAction, press } from "test/support/app/renderApp";
import { buildSavedThought } from "test/support/builders/rows";
import { buildThought } from "test/support/builders/thoughts";
import { createTestPhone } from "test/support/phone/testPhone";
import { serveThoughts } from "test/support/phone/thoughtServer";
import { renderFeed } from "test/support/steps/feedSteps";
import { goOnline } from "test/support/steps/phoneSteps";
import { activatePremium, lapsePremium } from "test/support/steps/premiumSteps";

const THOUGHT = buildThought();
const PREMIUM_THOUGHT = buildThought({ premium: true });

async function renderDetail(thought, options) {
  const library = await renderFeed([thought], options);
  await press(/^Morning/);
  return library;
}

/** Opens, while offline, a saved thought whose body the phone does not hold. */
async function renderUncachedDetail(publishedThoughts) {
  const savedThoughts = [buildSavedThought({ id: THOUGHT.id, title: THOUGHT.title })];
  const phone = await createTestPhone({ savedThoughts });
  const server = serveThoughts(phone, publishedThoughts);
  phone.networkStatus.state.set({ isOnline: false });
  await launchApp(phone);
  await press(/^Morning/);
  return { phone, server };
}

const getDocumentHtml = () => screen.getByLabelText("Morning").props.srcDoc;
const pressLink = (url) =>
  performAction(() => screen.UNSAFE_getByType(FakeHtmlView).props.onLinkPress(url));

describe("a readable thought", () => {
  it("shows the body as HTML, with its source", async () => {
    await renderDetail(buildThought({ body: "Be **still**." }));

    expect(getDocumentHtml()).toMatch(/Be <strong>still<\/strong>.*<footer>Doorpost</s);
  });

  it("uses the app's theme", async () => {
    await renderDetail(THOUGHT, { settings: { theme: "dark" } });

    expect(getDocumentHtml()).toContain(`background: ${darkColors.background}`);
  });

  it("is stored with its title on Save", async () => {
    const { phone } = await renderDetail(THOUGHT);

    await press("Save");

    expect(await phone.readStoredRows("savedThoughts")).toMatchObject([
      { id: "morning", title: "Morning" },
    ]);
  });

  it("is shared as text", async () => {
    const { phone } = await renderDetail(THOUGHT);

    await press("Share");

    expect(phone.systemUi.showPrompt.mock.lastCall[0].message).toContain(THOUGHT.body);
  });

  it("prefills a journal entry with its title", async () => {
    await renderDetail(THOUGHT);

    await press("Journal about this");

    expect(screen.getByDisplayValue("Morning")).toBeVisible();
  });

  it("opens an https link in the browser", async () => {
    const { phone } = await renderDetail(THOUGHT);

    await pressLink("https://example.com/");

    expect(phone.systemUi.showPrompt.mock.lastCall[0].message).toBe("https://example.com/");
  });

  it.each(["javascript:alert(1)", "http://example.com/", "tel:5550100"])(
    "ignores the link %s",
    async (url) => {
      const { phone } = await renderDetail(THOUGHT);

      await pressLink(url);

      expect(phone.systemUi.showPrompt).not.toHaveBeenCalled();
    },
  );
});

describe("a premium thought", () => {
  it("locks while it is open if premium lapses", async () => {
    const { phone } = await renderDetail(PREMIUM_THOUGHT, { tier: "premium" });

    await lapsePremium(phone);

    expect(screen.getByText("This thought is in the full library")).toBeVisible();
  });

  it("opens from its locked state once premium is granted", async () => {
    const { phone } = await renderUncachedDetail([PREMIUM_THOUGHT]);
    await goOnline(phone);
    await press("See Premium");

    await activatePremium(phone);

    expect(getDocumentHtml()).toContain(PREMIUM_THOUGHT.body);
  });
});

describe("a thought that is not cached", () => {
  it("loads once the phone is back online", async () => {
    const { phone } = await renderUncachedDetail([THOUGHT]);
    expect(screen.getByText("This thought couldn’t be loaded")).toBeVisible();

    await goOnline(phone);

    expect(getDocumentHtml()).toContain(THOUGHT.body);
  });

  it("loads on Try again after the server was unreachable", async () => {
    const { phone, server } = await renderUncachedDetail([THOUGHT]);
    server.isReachable = false;
    await goOnline(phone);

    server.isReachable = true;
    await press("Try again");

    expect(getDocumentHtml()).toContain(THOUGHT.body);
  });

  it("reports that it was withdrawn", async () => {
    const { phone } = await renderUncachedDetail([]);

    await goOnline(phone);

    expect(screen.getByText("This thought is no longer in the library")).toBeVisible();
  });
});
