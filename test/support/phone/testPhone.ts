import type { Row, TableName } from "contracts/rows";
import { createFakeAuthClient } from "dev/fakes/fakeAuthClient";
import { createFakeBackendClient } from "dev/fakes/fakeBackendClient";
import { fakeComponents } from "dev/fakes/fakeComponents";
import { createFakeFiles } from "dev/fakes/fakeFiles";
import { DEFAULT_SETTINGS, type Settings } from "src/domain/settings";
import { SETTINGS_DOCUMENT } from "src/redux/settings/settingsThunks";
import { createDatabase } from "src/services/database/Database";
import { TEST_INSTALLATION_ID } from "test/support/builders/rows";
import { createHeadlessPhone } from "test/support/phone/headlessPhone";
import { createMemoryStorage } from "test/support/phone/memoryStorage";

export type TestPhoneOptions = { [Table in TableName]?: Row<Table>[] } & {
  platform?: "android" | "ios";
  /** The state of every permission. The default is `granted`. */
  permissions?: "granted" | "denied" | "undetermined";
  /** `hasCompletedOnboarding` defaults to true. */
  settings?: Partial<Settings>;
  installationId?: string;
};

let uuidCount = 0;

function createUuid() {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, "0")}`;
}

/** Returns a phone in New York whose storage holds the given rows and settings. */
export async function createTestPhone(options: TestPhoneOptions = {}) {
  const {
    platform = "android",
    permissions = "granted",
    settings,
    installationId = TEST_INSTALLATION_ID,
    ...rowsByTable
  } = options;
  const testServices = {
    files: createFakeFiles(),
    logger: { logError: jest.fn() },
    storage: createMemoryStorage(),
    systemUi: { showPrompt: jest.fn(async () => true), pickApps: jest.fn(async () => null) },
  };
  const auth = createFakeAuthClient();
  const backend = createFakeBackendClient();
  const phone = createHeadlessPhone({
    ...testServices,
    authClient: auth,
    backendClient: backend,
    components: { ...fakeComponents },
    createIdToken: (email) => email,
    createUuid,
  });
  phone.identifiers.getInstallationId = async () => installationId;
  phone.notificationPermission.state.set({ permission: permissions });
  phone.gateGuard.state.set({
    platform,
    permissions: { screenTime: permissions, usageAccess: permissions, overlay: permissions },
  });

  // A second connection to the storage, for arranging and inspecting it without the app's state.
  const database = createDatabase(phone.storage, phone.clock, {
    onRowsChanged: jest.fn(),
    onInvalidValue: jest.fn(),
  });
  await database.documents.write(SETTINGS_DOCUMENT, {
    ...DEFAULT_SETTINGS,
    hasCompletedOnboarding: true,
    ...settings,
  });
  for (const [table, rows] of Object.entries(rowsByTable)) {
    await database.tables[table].update(rows, (_storedRow, row) => row);
  }

  async function readStoredRows(table: TableName) {
    const rows = [];
    await database.tables[table].readAll((batch) => rows.push(...batch));
    return rows;
  }

  return { ...phone, ...testServices, auth, backend, database, readStoredRows };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
