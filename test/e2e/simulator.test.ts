import { setUpBrowser } from "test/e2e/support/setUpBrowser";

const openPhone = setUpBrowser();

it("leaves a screen with the panel's Back", async () => {
  const { showsText, tap, tapInPanel } = await openPhone();
  await tap("Skip");
  await tap(/Weekly review/);

  await tapInPanel("Press Back");

  expect(await showsText("Pray now")).toBe(true);
});
