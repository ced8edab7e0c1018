import { ENTRY_SENTENCES } from "dev/sampleData/sampleTexts";
import { setUpBrowser } from "test/e2e/support/setUpBrowser";

const openPhone = setUpBrowser();

it("restores the apps and the journal from an export after all local data was deleted", async () => {
  const { page, showsText, tap, tapInPanel } = await openPhone();
  await tapInPanel("Load a few weeks");
  await tap("Settings", "tab");
  await tap(/^Your data/);
  const [download] = await Promise.all([page.waitForEvent("download"), tap(/^Export/)]);

  await tap("Delete all local data");
  await tap("Delete everything");
  await tap("Skip");
  await tap("Settings", "tab");
  await tap(/^Your data/);
  await tap(/^Import/);
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap("Choose a file")]);
  await chooser.setFiles(await download.path());
  await tap("Add to this phone");
  await tap("Done");
  await tap("Back");

  expect(await showsText("3 apps")).toBe(true);
  await tap("Journal", "tab");
  expect(await showsText(new RegExp(ENTRY_SENTENCES.join("|")))).toBe(true);
});
