import { startApp } from "src/app/startApp";
import { syncNow } from "src/redux/sync/syncThunks";
import { buildJournalEntry, buildReminder } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import { buildUser } from "test/sync/createInMemoryServer";

async function createSignedInPhone(options, pulledRows) {
  const phone = await createTestPhone(options);
  phone.auth.setUser(buildUser("owner"));
  phone.backend.setHandler("syncPush", ({ rows }) => ({
    results: rows.map(({ row }) => ({
      status: "accepted",
      serverVersion: 1,
      updatedAt: row.updatedAt,
    })),
  }));
  phone.backend.setHandler("syncPull", () => ({
    rows: pulledRows,
    lastPulledAt: 1,
    hasMore: false,
  }));
  return phone;
}

async function runBackgroundTask(phone) {
  const runtime = startApp(phone);
  await runtime.runInBackground(syncNow());
  await jest.advanceTimersByTimeAsync(0);
  runtime.stopListeners();
}

it("pushes a journal entry without a React tree", async () => {
  const phone = await createSignedInPhone({ journalEntries: [buildJournalEntry()] }, []);

  await runBackgroundTask(phone);

  expect(await phone.readStoredRows("journalEntries")).toMatchObject([{ dirty: false }]);
});

it("schedules a pulled reminder without a React tree", async () => {
  const row = buildReminder({ dirty: false, serverVersion: 1 });
  const phone = await createSignedInPhone({}, [{ table: "reminders", id: row.id, row }]);
  const applyPlan = jest.spyOn(phone.reminderScheduler, "applyPlan");

  await runBackgroundTask(phone);

  expect(applyPlan).toHaveBeenLastCalledWith(
    expect.arrayContaining([expect.objectContaining({ type: row.type })]),
  );
});
