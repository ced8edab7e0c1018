import type { Simulator } from "test/e2e/support/browser";

/** Starts on the Prayer tab and ends on the prayer list. */
export async function addRequest({ phone, tap }: Simulator, name: string) {
  await tap(/^Prayer list/);
  await tap("Add a person or need");
  await phone.getByLabel("Person or need", { exact: true }).fill(name);
  await tap("Save");
}
