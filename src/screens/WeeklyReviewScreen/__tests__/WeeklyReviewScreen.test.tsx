import { screen } from "@testing-library/react-native";

import { DAY_MS } from "contracts/timeZones";
import { press, renderApp } from "test/support/app/renderApp";
import { buildGateEvent, buildGateSchedule, buildPrayerLog } from "test/support/builders/rows";

const subtractDays = (dayCount) => Date.now() - dayCount * DAY_MS;

async function renderReview(options = {}) {
  const phone = await renderApp(options);
  await press(/Weekly review/);
  return phone;
}

it("describes each day of the chart, beyond the events that the launch loads", async () => {
  await renderReview({
    gateEvents: ["put_down", "put_down", "continued"].map((outcome) =>
      buildGateEvent({ outcome, shownAt: subtractDays(5) }),
    ),
  });

  expect(screen.getByRole("img", { name: "Tuesday: put down 2, continued 1" })).toBeOnTheScreen();
});

it("shows last week beside this week", async () => {
  await renderReview({
    prayerLogs: [
      buildPrayerLog(),
      buildPrayerLog({ startedAt: subtractDays(8), completedSeconds: 600 }),
    ],
  });

  expect(screen.getByLabelText("Minutes prayed: 2 this week, 10 last week")).toBeOnTheScreen();
});

it("turns the peak hours into quiet hours", async () => {
  const phone = await renderReview({
    gateEvents: [1, 2, 3].map((dayCount) => buildGateEvent({ shownAt: subtractDays(dayCount) })),
  });
  await press("Make these quiet hours");

  await press("Save");

  expect(await phone.readStoredRows("gateSchedules")).toMatchObject([
    { startTime: "12:00", endTime: "14:00" },
  ]);
});

it("enables a disabled schedule that has the peak hours", async () => {
  const phone = await renderReview({
    gateEvents: [1, 2, 3].map((dayCount) => buildGateEvent({ shownAt: subtractDays(dayCount) })),
    gateSchedules: [buildGateSchedule({ startTime: "12:00", endTime: "14:00", enabled: false })],
  });
  await press("Make these quiet hours");

  await press("Save");

  expect(await phone.readStoredRows("gateSchedules")).toMatchObject([{ enabled: true }]);
});

it("recognizes peak hours that are inside longer quiet hours", async () => {
  await renderReview({
    gateEvents: [1, 2, 3].map((dayCount) => buildGateEvent({ shownAt: subtractDays(dayCount) })),
    gateSchedules: [buildGateSchedule({ startTime: "09:00", endTime: "17:00" })],
  });

  expect(screen.getByRole("button", { name: "These are quiet hours" })).toBeOnTheScreen();
});

it("shows an empty state without gates and prayers", async () => {
  await renderReview();

  expect(screen.getByRole("heading", { name: "A quiet week so far" })).toBeOnTheScreen();
});

it("shows a read error instead of an empty week", async () => {
  const phone = await renderApp();
  phone.storage.shouldFailRead = () => true;

  await press(/Weekly review/);

  expect(screen.getByRole("heading", { name: "Your week couldn’t be read" })).toBeOnTheScreen();
});
