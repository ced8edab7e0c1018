import { DAY_MS, MINUTE_MS } from "contracts/timeZones";
import { rowSlices } from "src/redux/rows/rowSlices";
import { startSyncListeners } from "src/redux/sync/syncListeners";
import { BackendError } from "src/services/backend/BackendClient";
import { createInMemoryServer } from "test/sync/createInMemoryServer";

const UID = "owner";
const DEVICE_COUNT = 3;

/** Needs Jest's fake timers. */
function advanceTimeBy(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function pickItem(items, index) {
  return items[index % items.length];
}

/** Queues every request and response until a step delivers or drops it. */
function createNetwork(devices) {
  const messages = [];
  for (const { backend } of devices) {
    backend.interceptor = (send) =>
      new Promise((resolve, reject) => {
        const timeOut = () => reject(new BackendError("timeout"));
        messages.push({
          timeOut,
          async deliver() {
            const response = await send();
            messages.push({ timeOut, deliver: () => resolve(response) });
          },
        });
      });
  }
  return {
    messages,
    takeMessage: (index) => messages.splice(index % messages.length, 1)[0],
  };
}

/** Each step receives a device and a random non-negative integer. */
function createSteps(server, network, expectedTexts) {
  let textCount = 0;

  /** `write` replaces or deletes the text of `entry`, which the user has on screen. */
  async function writeText(entry, write) {
    textCount += 1;
    const text = `text ${textCount}`;
    const [{ status }] = await Promise.allSettled([write(text)]);
    if (status === "fulfilled") {
      expectedTexts.delete(entry?.body);
    }
    return status === "fulfilled" ? text : null;
  }

  async function saveText(entry, write) {
    const text = await writeText(entry, write);
    if (text) {
      expectedTexts.add(text);
    }
  }

  return {
    create: (device) => saveText(undefined, (text) => device.saveEntry(`e${textCount}`, text)),
    edit(device, index) {
      const entry = pickItem(device.getEntries(), index);
      return entry && saveText(entry, (text) => device.editEntry(entry.id, text));
    },
    delete(device, index) {
      const entry = pickItem(device.getEntries(), index);
      return entry && writeText(entry, () => device.deleteEntry(entry.id));
    },
    startSync: (device) => void device.sync(),
    deliverMessage: (_device, index) => network.takeMessage(index)?.deliver(),
    async deliverAllMessages() {
      while (network.messages.length > 0) {
        await network.takeMessage(0).deliver();
        await advanceTimeBy(0);
      }
    },
    dropMessage: (_device, index) => network.takeMessage(index)?.timeOut(),
    // The message stays in the network, so a request can reach the server after its retry.
    timeOutMessage: (_device, index) => pickItem(network.messages, index)?.timeOut(),
    restart: (device) => device.restart(startSyncListeners),
    failWritesAfter(device, index) {
      let remainingWriteCount = index % 4;
      device.storage.shouldFailWrite = () => remainingWriteCount-- <= 0;
    },
    skewClock: (device, index) =>
      device.clock.state.set({ offsetMs: ((index % 5) - 2) * 60 * MINUTE_MS }),
    signOut: (device) => device.switchAccount(null),
    signIn: (device) => device.switchAccount(UID),
    wait: (_device, index) => advanceTimeBy((index % 40) * 1000),
    skipMonth() {
      jest.setSystemTime(Date.now() + 31 * DAY_MS);
      server.getStore(UID).purgeDeletedRows(Date.now());
    },
  };
}

export const STEP_WEIGHTS = {
  create: 2,
  edit: 12,
  delete: 2,
  startSync: 8,
  deliverMessage: 14,
  deliverAllMessages: 4,
  dropMessage: 3,
  timeOutMessage: 3,
  restart: 3,
  failWritesAfter: 1,
  skewClock: 2,
  signOut: 1,
  signIn: 3,
  wait: 3,
  skipMonth: 1,
};

function sortById(rows) {
  return [...rows].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/**
 * Runs `steps` on three devices that share one entry, then removes the faults and syncs them.
 * `expectedTexts` are the saved texts that no device has edited or deleted.
 */
export async function simulateDevices(steps) {
  const server = createInMemoryServer();
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => server.createDevice(UID)),
  );
  await devices[0].saveEntry("shared", "text 0");
  for (const device of devices) {
    await device.sync();
    device.startTriggers();
  }
  const expectedTexts = new Set(["text 0"]);
  const stepsByName = createSteps(server, createNetwork(devices), expectedTexts);

  for (const { name, deviceIndex, index } of steps) {
    await stepsByName[name](pickItem(devices, deviceIndex), index);
    await advanceTimeBy(0);
  }

  await stepsByName.deliverAllMessages();
  for (const device of devices) {
    device.backend.interceptor = (send) => send();
    device.storage.shouldFailWrite = () => false;
    device.switchAccount(UID);
  }
  // The first round uploads every change, and the second distributes them.
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
  for (const device of devices) {
    device.stop();
  }

  const serverRows = server.getStore(UID).getRecords();
  return {
    expectedTexts: [...expectedTexts],
    serverEntries: sortById(serverRows.flatMap(({ row }) => (row?.deleted === false ? row : []))),
    deviceEntries: devices.map((device) => sortById(device.getEntries())),
    dirtyEntries: devices
      .flatMap((device) => device.select(rowSlices.journalEntries.selectAllIncludingDeleted))
      .filter(({ dirty }) => dirty),
  };
}
