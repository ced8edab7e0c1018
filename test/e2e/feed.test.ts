import { fontFamily } from "src/style/typography";
import { setUpBrowser } from "test/e2e/support/setUpBrowser";
import { buildThought } from "test/support/builders/thoughts";

const openPhone = setUpBrowser();

async function openFeed({ phone, tap }) {
  await tap("Skip");
  await phone.getByLabel("Feed", { exact: true }).click();
}

const getDocument = ({ phone }) => phone.frameLocator("iframe");

it("pages through a filter to the end of the list", async () => {
  const simulator = await openPhone();
  const { page, phone, tap } = simulator;
  await openFeed(simulator);
  await tap("Stories", "radio");
  await phone.getByLabel("Latest thoughts").hover();

  const endOfList = phone.getByText("That’s everything for now");
  for (let scrollCount = 0; scrollCount < 60 && !(await endOfList.isVisible()); scrollCount += 1) {
    await page.mouse.wheel(0, 2000);
    await page.waitForTimeout(250);
  }

  expect(await endOfList.isVisible()).toBe(true);
});

it("opens a saved thought from Home after a restart offline", async () => {
  const simulator = await openPhone();
  const { tap, tapInPanel } = simulator;
  await openFeed(simulator);
  await tap("Save Bring my coat");
  await simulator.phone.getByLabel("Unsave Bring my coat").waitFor();

  await tapInPanel("Airplane mode", "switch");
  await simulator.page.reload();
  await tap(/^Bring my coat/);

  expect(await getDocument(simulator).locator("h1").textContent()).toBe("Bring my coat");
});

it("loads Newsreader under the Content Security Policy", async () => {
  const simulator = await openPhone();
  await openFeed(simulator);

  await simulator.tap(/^Bring my coat/);
  await simulator.phone.locator('iframe[srcdoc*="@font-face"]').waitFor();

  const fontCount = await getDocument(simulator)
    .locator("h1")
    .evaluate(
      (heading, family) =>
        heading.ownerDocument.fonts.load(`1em ${family}`).then((fonts) => fonts.length),
      fontFamily.serif,
    );
  expect(fontCount).toBe(1);
});

it("shows HTML and a javascript: link in a body as text", async () => {
  const body = '<b onclick="alert(1)">Bold</b> [Link](javascript:alert(1))';
  const simulator = await openPhone();
  const result = { thoughts: [buildThought({ body })], lockedThoughts: [], nextCursor: null };
  await simulator.page.route("**/listThoughts", (route) => route.fulfill({ json: { result } }));
  await openFeed(simulator);

  await simulator.tap(/^Morning/);

  expect(await getDocument(simulator).locator("h1 + p").textContent()).toBe(body);
});
