import { DAY_MS } from "contracts/timeZones";
import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { startApp } from "src/app/startApp";
import { localDataCleared } from "src/redux/launch/launchSlice";
import { launchHeadlessApp, runAndSettle } from "test/support/app/headlessApp";
import { buildReminder } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";

async function launchWithReminder() {
  const phone = await createTestPhone({ reminders: [buildReminder()] });
  const runtime = await launchHeadlessApp(phone);
  return { phone, ...runtime, getPending: () => phone.reminderScheduler.state.get().pending };
}

it("moves a 09:00 reminder to the new time zone", async () => {
  const { phone, getPending } = await launchWithReminder();

  await runAndSettle(() => phone.clock.state.set({ timeZone: "Europe/London" }));

  expect(getPending()[0].fireAt).toBe(Date.parse("2027-01-11T09:00Z"));
});

it("schedules a reminder that a pull or an import writes", async () => {
  const { store, getPending } = await launchWithReminder();
  const rows = [buildReminder({ type: "prayer", time: "13:00", dirty: false })];

  await runAndSettle(() =>
    store.dispatch((_dispatch, _getState, { database }) =>
      database.tables.reminders.update(rows, (_storedRow, row) => row),
    ),
  );

  expect(getPending()[0].type).toBe("prayer");
});

it("extends the plan after a delivery in a process that renders no frame", async () => {
  const { phone, stopListeners, getPending } = await launchWithReminder();
  const lastFireAt = getPending().at(-1).fireAt;
  stopListeners();
  phone.clock.skipTime(DAY_MS);

  startApp(phone);
  await runAndSettle(() => phone.reminderScheduler.deliverNext());

  expect(getPending().at(-1).fireAt).toBe(lastFireAt + DAY_MS);
});

it("keeps the scheduled notifications while the table cannot be read", async () => {
  const { phone, stopListeners, getPending } = await launchWithReminder();
  const expectedNotifications = getPending();
  stopListeners();
  phone.storage.shouldFailRead = (key) => key.includes("reminders");

  await launchHeadlessApp(phone);
  await runAndSettle(() => phone.appLifecycle.showApp(LAUNCHER));
  await runAndSettle(() => phone.appLifecycle.showApp(DOORPOST));

  expect(getPending()).toEqual(expectedNotifications);
});

it("cancels every notification when local data is cleared", async () => {
  const { store, getPending } = await launchWithReminder();

  await runAndSettle(() => store.dispatch(localDataCleared()));

  expect(getPending()).toEqual([]);
});
