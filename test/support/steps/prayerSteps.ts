import { getBundledSession } from "src/domain/prayer/prayerSessions";
import { press, renderApp } from "test/support/app/renderApp";
import type { TestPhoneOptions } from "test/support/phone/testPhone";

export const SESSION = getBundledSession("thanks", 2);
export const [FIRST_STEP, SECOND_STEP] = SESSION.steps;

/** Starts SESSION from Home. */
export async function startSession(options?: TestPhoneOptions) {
  const phone = await renderApp(options);
  await press(/^Kind of prayer/);
  await press("Thanksgiving", "radio");
  await press("Pray for 2 minutes");
  return phone;
}
