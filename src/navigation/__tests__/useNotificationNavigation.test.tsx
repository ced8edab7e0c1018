import { screen } from "@testing-library/react-native";

import { launchApp, performAction, press, renderApp } from "test/support/app/renderApp";
import { buildReminder } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";

async function deliverReminder(type) {
  const phone = await renderApp({ reminders: [buildReminder({ type })] });
  await performAction(() => phone.reminderScheduler.deliverNext());
  return phone;
}

it("opens Home from a screen above the tabs for a verse reminder", async () => {
  const phone = await deliverReminder("verse");
  await press("Settings");
  await press(/^Reminders/);

  await performAction(() => phone.reminderScheduler.tapDisplayed());

  expect(screen.getByText("Good afternoon")).toBeVisible();
});

it("opens the Prayer tab from a cold start for a prayer reminder", async () => {
  const phone = await deliverReminder("prayer");
  screen.unmount();

  phone.reminderScheduler.tapDisplayed();
  await launchApp(phone);

  expect(screen.getByRole("heading", { name: "Prayer" })).toBeVisible();
});

it("requests the thought of a push from a cold start", async () => {
  const phone = await createTestPhone();
  const getThought = jest.fn(() => ({ status: "not_found" }));
  phone.backend.setHandler("getThought", getThought);

  phone.pushChannel.emitMessage({ thoughtId: "pushed-thought" });
  await launchApp(phone);

  expect(getThought).toHaveBeenCalledWith({ id: "pushed-thought" });
});
