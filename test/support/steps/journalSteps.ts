import { screen } from "@testing-library/react-native";

import { advanceTimeBy, press, renderApp } from "test/support/app/renderApp";
import type { TestPhone, TestPhoneOptions } from "test/support/phone/testPhone";

export async function openJournalTab() {
  await press("Journal");
}

export async function renderJournal(options?: TestPhoneOptions) {
  const phone = await renderApp(options);
  await openJournalTab();
  return phone;
}

export async function chooseKind(label: string) {
  await press(/^Kind of entry/);
  await press(label, "radio");
}

export function waitForAutosave() {
  return advanceTimeBy(500);
}

export function getEditorBody() {
  return screen.getByLabelText("Entry").props.value;
}

export function getDraftKeys(phone: TestPhone) {
  return [...phone.storage.values.keys()].filter((key) => key.includes("journalDraft:"));
}
