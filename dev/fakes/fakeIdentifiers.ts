import type { CreateState } from "dev/fakes/observableState";
import type { Identifiers } from "src/services/identifiers/Identifiers";

export function createFakeIdentifiers(
  createState: CreateState,
  createUuid: () => string,
): Identifiers {
  const state = createState("identifiers", { installationId: createUuid() });
  // Persists the generated id.
  state.set({});
  return { createUuid, getInstallationId: () => Promise.resolve(state.get().installationId) };
}
