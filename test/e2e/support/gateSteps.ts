import type { Simulator } from "test/e2e/support/browser";

/** Completes onboarding on Android, grants every permission and guards `labels`. Ends on Home. */
export async function guardApps({ tap }: Simulator, labels = ["Instagram"]) {
  await tap("Continue");
  await tap("Allow usage access");
  await tap("Allow");
  await tap("Allow display over apps");
  await tap("Allow");
  await tap("Continue");
  await tap("Allow notifications");
  await tap("Allow");
  await tap("Choose apps");
  for (const label of labels) {
    await tap(label, "checkbox");
  }
  await tap(/^Done/);
  await tap("Save");
}
