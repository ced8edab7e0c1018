import { randomUUID } from "node:crypto";

import { ALL_WEEKDAYS } from "contracts/fields";

export function buildRegistration(overrides) {
  return {
    installationId: "phone",
    platform: "ios",
    token: randomUUID(),
    timeZone: "UTC",
    reminders: [{ time: "08:00", days: ALL_WEEKDAYS }],
    ...overrides,
  };
}
