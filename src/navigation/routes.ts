import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { GateSchedule } from "contracts/rows";
import type { JournalPrefill } from "src/domain/journal/journalDrafts";

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation reads the root param list from this global interface. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
/* eslint-enable */

export type TabParamList = {
  Home: undefined;
  Feed: undefined;
  Prayer: undefined;
  Journal: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  About: undefined;
  Account: undefined;
  AppsToGuard: undefined;
  DeleteAccount: undefined;
  GateOptions: undefined;
  Import: undefined;
  /** Saving a new entry marks the prayer request `answeredRequestId` as answered. */
  JournalEditor: { entryId: string } | { prefill: JournalPrefill; answeredRequestId?: string };
  Onboarding: undefined;
  Paywall: undefined;
  PrayerList: undefined;
  PrayerRequestEditor: { requestId?: string };
  PrayerSession: { sessionId: string };
  PrivacyPolicy: undefined;
  QuietHoursEditor: {
    schedule?: GateSchedule;
    prefill?: Pick<GateSchedule, "startTime" | "endTime">;
  };
  ReminderEditor: { reminderId: string } | undefined;
  Reminders: undefined;
  Subscription: undefined;
  Terms: undefined;
  ThoughtDetail: { thoughtId: string };
  WeeklyReview: undefined;
  Translation: undefined;
  YourData: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;
