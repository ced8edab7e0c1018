import type { PlannedNotification, TriggerKind } from "src/domain/reminders/reminderPlan";
import type { LocalReminderType } from "src/domain/reminders/reminderRules";
import type { Unsubscribe } from "src/services/Unsubscribe";

export interface ReminderScheduler {
  getTriggerKind(): TriggerKind;
  /**
   * Makes `notifications` the only pending reminders. One whose `fireAt` has passed stays if it is
   * still pending and is not created otherwise. Calls take effect in the order in which they are made.
   */
  applyPlan(notifications: PlannedNotification[]): Promise<void>;
  /** `handler` runs after a delivery; on Android also while the app has no React tree. */
  setDeliveryHandler(handler: () => Promise<void>): void;
  /** Reports each tap once, including one made before the call, as at a cold start. */
  addTapListener(listener: (type: LocalReminderType) => void): Unsubscribe;
}
