import { createAppStore } from "src/app/createAppStore";
import { startAuthListeners } from "src/redux/auth/authListeners";
import { startDeviceListeners } from "src/redux/device/deviceListeners";
import { launchApp } from "src/redux/launch/launchApp";
import { loadDeferredTables } from "src/redux/rows/loadRows";
import { rowSlices } from "src/redux/rows/rowSlices";
import { deleteRows, patchRows, saveRows } from "src/redux/rows/writeRows";
import { startSyncListeners } from "src/redux/sync/syncListeners";
import { selectPendingRowCount, selectSyncStatus } from "src/redux/sync/syncSlice";
import { syncNow } from "src/redux/sync/syncThunks";
import { buildJournalEntry } from "test/support/builders/rows";
import { createHeadlessPhone } from "test/support/phone/headlessPhone";
import { createMemoryStorage } from "test/support/phone/memoryStorage";

/**
 * The app's real store and database in plain Node, without screens. It syncs only when a test calls
 * `sync`, until `startTriggers` is called. With real timers, the process exits only after `stop`.
 */
export async function createSyncDevice(clients) {
  const phone = createHeadlessPhone(clients);
  let store;
  let subscriptions = [];

  const device = {
    ...phone,
    dispatch: (action) => store.dispatch(action),
    select: (selector) => selector(store.getState()),
    getStatus: () => device.select(selectSyncStatus),
    getPendingCount: () => device.select(selectPendingRowCount),
    getEntries: () => device.select(rowSlices.journalEntries.selectAll),
    getBodies: () =>
      device
        .getEntries()
        .map(({ body }) => body)
        .sort(),
    saveEntry: (id, body) =>
      device.dispatch(saveRows("journalEntries", [buildJournalEntry({ id, body })])),
    editEntry: (id, body) => device.dispatch(patchRows("journalEntries", [id], { body })),
    deleteEntry: (id) => device.dispatch(deleteRows("journalEntries", [id])),
    setOnline: (isOnline) => phone.networkStatus.state.set({ isOnline }),
    sync: () => device.dispatch(syncNow()),
    startTriggers: () => subscriptions.push(...device.dispatch(startSyncListeners())),
    stop() {
      for (const unsubscribe of subscriptions.splice(0)) {
        unsubscribe();
      }
    },
    /** Ends the process, and launches a new one on the same stored values. */
    async restart(...additionalListeners) {
      device.stop();
      // The previous process keeps a copy, so its unfinished writes have no effect.
      const { values } = device.storage;
      device.storage.values = new Map(values);
      device.storage = Object.assign(createMemoryStorage(), { values });
      store = createAppStore({ ...phone, storage: device.storage });
      subscriptions = [startAuthListeners, startDeviceListeners, ...additionalListeners].flatMap(
        (startListeners) => store.dispatch(startListeners()),
      );
      await store.dispatch(launchApp());
      await store.dispatch(loadDeferredTables());
    },
  };
  await device.restart();
  return device;
}
